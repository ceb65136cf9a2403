import { findCatalogMedication } from '@/core/catalog/catalog';
import { addDays, DAYS_PER_WEEK } from '@/core/dates';
import { matchesFrequency } from '@/core/missedDose';
import type { Schedule } from '@/core/schedule';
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

/** Returns the basis of the next date, then the label's schedule and any move or skip. */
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
  return lines;
}
