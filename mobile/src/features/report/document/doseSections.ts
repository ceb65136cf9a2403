import { computePeriodChange, type DosePeriod } from '@/core/dosePeriods';
import { reportDocumentText as text } from '@/i18n/report';

import type { DocumentContext } from './documentContext';
import { html, type Markup } from './markup';
import { renderDose, renderEmptySection, renderSection } from './parts';

/** These limits keep each section within its space on the page. */
const MAX_PERIOD_ROW_COUNT = 11;
const MAX_LOGGED_DOSE_COUNT = 30;

function renderPeriodRow(context: DocumentContext, label: Markup | string, period: DosePeriod) {
  const { formatDate, formatNumber, formatWeightChange } = context.formatter;
  const change = computePeriodChange(period, context.report.weights);
  return html`<tr>
    <td>${label}</td>
    <td>${formatDate(period.firstShotDate, 'monthDayYear')}</td>
    <td>${formatDate(period.lastShotDate, 'monthDayYear')}</td>
    <td>${formatNumber(period.shotCount)}</td>
    <td>
      ${change ? formatWeightChange(change.changeKg, context.profile.weightUnit) : text.missingValue}
    </td>
  </tr>`;
}

function renderCombinedRow(context: DocumentContext, periods: readonly DosePeriod[]): Markup {
  const combinedPeriod = periods.reduce((combined, period) => ({
    ...period,
    firstShotDate: combined.firstShotDate,
    shotCount: combined.shotCount + period.shotCount,
  }));
  return renderPeriodRow(context, text.earlierPeriods(periods.length), combinedPeriod);
}

/** Lists each dose period. Beyond the row limit, the oldest ones share a row. */
export function renderDoseHistory(context: DocumentContext): Markup {
  const { periods } = context.report;
  if (periods.length === 0) return renderEmptySection(text.doseHistory, text.noDoses);
  const combinedCount =
    periods.length > MAX_PERIOD_ROW_COUNT ? periods.length - MAX_PERIOD_ROW_COUNT + 1 : 0;
  return renderSection(
    text.doseHistory,
    '',
    html`<table>
      <tr>
        <th style="width: 38%">${text.columns.dose}</th>
        <th>${text.columns.firstDose}</th>
        <th>${text.columns.lastDose}</th>
        <th style="width: 10%">${text.columns.doseCount}</th>
        <th>${text.columns.weightChange}</th>
      </tr>
      ${combinedCount > 0 && renderCombinedRow(context, periods.slice(0, combinedCount))}
      ${periods
        .slice(combinedCount)
        .map((period) => renderPeriodRow(context, renderDose(context, period), period))}
    </table>`,
  );
}

export function renderDoseLog(context: DocumentContext): Markup | null {
  const { shots } = context.report;
  if (shots.length === 0) return null;
  const shownShots = shots.slice(-MAX_LOGGED_DOSE_COUNT);
  return renderSection(
    text.doseLog,
    text.doseLogNote(shownShots.length, shots.length),
    html`<ul class="log">
      ${shownShots.map(
        (shot) =>
          html`<li>
            <time>${context.formatter.formatDate(shot.localDate, 'monthDayYear')}</time>
            ${renderDose(context, { medication: shot, doseMg: shot.doseMg })}
          </li>`,
      )}
    </ul>`,
  );
}
