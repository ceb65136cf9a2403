import { findCatalogMedication } from '@/core/catalog/catalog';
import { addDays, DAY_MS, DAYS_PER_WEEK } from '@/core/dates';
import { matchesFrequency } from '@/core/recurrence';
import type { Schedule } from '@/core/schedule';
import { createTimestamp } from '@/core/timestamp';
import type { AppContext } from '@/features/runtime/appContext';
import type { DateStyle } from '@/i18n/dateFormatter';
import type { Formatter } from '@/i18n/formatter';
import { scheduleText } from '@/i18n/schedule';

type LocaleContext = Pick<AppContext, 'formatter' | 'locale'>;

const text = scheduleText.basis;
const REFERENCE_SUNDAY = '2023-01-01';

export function formatWeekday(formatter: Formatter, weekday: number, style: DateStyle): string {
  return formatter.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** Returns the seven weekdays, starting at `firstWeekday`. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

function describeWeekdays(
  { formatter, locale }: LocaleContext,
  weekdays: readonly number[],
): string {
  const style = weekdays.length === 1 ? 'weekday' : 'shortWeekday';
  return text.weekdays(
    listWeekdays(locale.firstWeekday)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formatWeekday(formatter, weekday, style)),
  );
}

/** A due date has no hour, so the label's minimum gap can end during that date or after it. */
function describeMinimumGap({ formatDate, formatTime }: Formatter, schedule: Schedule): string[] {
  const gapDays = findCatalogMedication(schedule.medication.medicationId)?.minimumGapDays;
  if (!gapDays) return [];
  const end = createTimestamp(new Date(schedule.lastShot.takenAt + gapDays * DAY_MS));
  if (end.localDate < schedule.nextDate) return [];
  const time = formatTime(end.epochMs, end.utcOffsetMinutes);
  return [text.minimumGapEnd(formatDate(end.localDate, 'monthDay'), time)];
}

function describeNightDose({ formatDate, formatTime }: Formatter, schedule: Schedule): string[] {
  const { lastShot, lastDoseDate } = schedule;
  if (lastDoseDate >= lastShot.localDate) return [];
  const time = formatTime(lastShot.takenAt, lastShot.utcOffsetMinutes);
  return [text.nightDose(time, formatDate(lastDoseDate, 'monthDay'))];
}

/** Returns the basis of the next date, then each fact that qualifies it. */
export function describeSchedule(context: LocaleContext, schedule: Schedule): string[] {
  const { recurrence, medication, isMoved, skippedDose } = schedule;
  const lines = [
    recurrence.basis === 'weekdays'
      ? describeWeekdays(context, recurrence.weekdays)
      : text[recurrence.basis](recurrence.intervalDays),
  ];
  const catalogMedication = findCatalogMedication(medication.medicationId);
  if (
    catalogMedication?.hasLabel &&
    !matchesFrequency(recurrence, catalogMedication.frequencyDays)
  ) {
    lines.push(text.label(catalogMedication.frequencyDays));
  }
  if (isMoved) lines.push(text.moved);
  else if (skippedDose) {
    lines.push(text.skipped(context.formatter.formatDate(skippedDose.date, 'monthDay')));
  }
  return [
    ...lines,
    ...describeMinimumGap(context.formatter, schedule),
    ...describeNightDose(context.formatter, schedule),
  ];
}
