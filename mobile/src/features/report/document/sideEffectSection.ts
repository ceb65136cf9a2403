import { getMedicationName } from '@/core/records/medication';
import { MIN_SEVERE_SEVERITY, type SideEffectTally } from '@/core/sideEffectsByDose';
import { getSideEffectName } from '@/i18n/names';
import { reportDocumentText as text } from '@/i18n/report';

import type { DocumentContext } from './documentContext';
import { html, type Markup } from './markup';
import { renderEmptySection, renderSection, renderSwatch } from './parts';

function renderTally({ entryCount, maxSeverity }: SideEffectTally): Markup {
  if (entryCount === 0) return html`<td><small>${text.missingValue}</small></td>`;
  const className = maxSeverity >= MIN_SEVERE_SEVERITY ? 'severe' : '';
  return html`<td>
    <b>${entryCount}</b> <small class="${className}">· ${text.maxSeverity(maxSeverity)}</small>
  </td>`;
}

export function renderSideEffectSection(context: DocumentContext): Markup {
  const { doses, rows } = context.report.sideEffectTable;
  if (rows.length === 0) return renderEmptySection(text.sideEffects, text.noSideEffects);
  const hasOtherColumn = rows.some(({ tallies }) => tallies.at(-1)?.entryCount !== 0);
  return renderSection(
    text.sideEffects,
    text.sideEffectsNote,
    html`<table>
      <tr>
        <th style="width: 20%">${text.columns.sideEffect}</th>
        ${doses.map(
          (dose) =>
            html`<th>
              <div class="truncated">${getMedicationName(dose.medication)}</div>
              ${renderSwatch(context.getDoseColor(dose))}
              <b>${context.formatter.formatDose(dose.doseMg)}</b>
            </th>`,
        )}
        ${hasOtherColumn && html`<th>${text.columns.otherDoses}</th>`}
        <th>${text.columns.total}</th>
      </tr>
      ${rows.map(
        ({ kind, tallies, total }) =>
          html`<tr>
            <td class="truncated">${kind === null ? text.otherKinds : getSideEffectName(kind)}</td>
            ${(hasOtherColumn ? tallies : tallies.slice(0, -1)).map(renderTally)}
            ${renderTally(total)}
          </tr>`,
      )}
    </table>`,
  );
}
