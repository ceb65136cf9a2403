import type { OnTimeRate } from '@/core/onTimeRate';
import { getMedicationName } from '@/core/records/medication';
import type { Recurrence } from '@/core/recurrence';
import { formatWeekday } from '@/features/schedule/describeSchedule';
import type { Formatter } from '@/i18n/formatter';
import { reportDocumentText as text } from '@/i18n/report';

import type { DocumentContext } from './documentContext';
import { html, type Markup } from './markup';

/** Rounds down, so that 100% means every dose. */
export function formatOnTimePercent({ onTimeCount, dueCount }: OnTimeRate): string {
  return `${Math.floor((100 * onTimeCount) / dueCount)}%`;
}

function renderTile(label: string, value: Markup | string, detail: string): Markup {
  return html`<div class="tile">
    <small>${label}</small><strong>${value}</strong><small>${detail}</small>
  </div>`;
}

function renderMedicationTile({ report, profile, formatter }: DocumentContext): Markup {
  const { medication, doseMg } = profile;
  if (!medication || doseMg === null) return renderTile(text.medication, text.noMedication, '');
  const lastDate = report.schedule?.lastShot.localDate;
  return renderTile(
    text.medication,
    html`<span class="dose">
      <span class="truncated">${getMedicationName(medication)}</span>
      <b>${formatter.formatDose(doseMg)}</b>
    </span>`,
    lastDate ? text.lastDose(formatter.formatDate(lastDate, 'monthDayYear')) : '',
  );
}

function renderOnTimeTile(rate: OnTimeRate | null): Markup {
  if (!rate) return renderTile(text.onTime, text.missingValue, text.onTimeUnavailable);
  const detail = text.onTimeCounts(rate.onTimeCount, rate.dueCount);
  return renderTile(text.onTime, formatOnTimePercent(rate), detail);
}

function renderWeightTile({ report, profile, formatter }: DocumentContext): Markup {
  const change = report.weightChange;
  const latestWeight = report.weights.at(-1);
  if (!change || !latestWeight) {
    return renderTile(text.weightChange, text.missingValue, text.weightChangeUnavailable);
  }
  return renderTile(
    text.weightChange,
    formatter.formatWeightChange(change.changeKg, profile.weightUnit),
    text.weightChangeDetail(
      formatter.formatSignedNumber(change.percent),
      formatter.formatWeight(latestWeight.weightKg, profile.weightUnit),
    ),
  );
}

function describeRecurrence(recurrence: Recurrence, formatter: Formatter): string {
  if (recurrence.basis !== 'weekdays') return text.interval(recurrence.intervalDays);
  return [...recurrence.weekdays]
    .sort()
    .map((weekday) => formatWeekday(formatter, weekday, 'shortWeekday'))
    .join(', ');
}

export function renderSummary(context: DocumentContext): Markup {
  const { shots, skippedDoseCount, onTimeRate, schedule } = context.report;
  const onTimeMethod =
    schedule &&
    onTimeRate &&
    text.onTimeMethod(
      getMedicationName(schedule.medication),
      onTimeRate.toleranceDays,
      describeRecurrence(schedule.recurrence, context.formatter),
    );
  const doseCount = context.formatter.formatNumber(shots.length);
  return html`<div class="tiles">
      ${renderMedicationTile(context)}
      ${renderTile(text.doseCount, doseCount, text.skipped(skippedDoseCount))}
      ${renderOnTimeTile(onTimeRate)} ${renderWeightTile(context)}
    </div>
    <p class="note">${onTimeMethod}</p>`;
}
