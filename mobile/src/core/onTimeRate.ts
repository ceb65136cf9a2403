import { addDays, countDaysBetween, type IsoDate } from './dates';
import { advancePosition, createPosition } from './recurrence';
import { listDueDates, type Schedule } from './schedule';
import { getShortestWeekdayGap } from './weekdaySchedule';

export interface OnTimeRate {
  onTimeCount: number;
  /** Includes due dates that passed without a dose. */
  dueCount: number;
  /** A dose this many days before or after its due date is on time. */
  toleranceDays: number;
}

/** With a shorter interval, one day of tolerance would reach the adjacent due date's. */
const MIN_INTERVAL_DAYS_FOR_TOLERANCE = 3;

function getToleranceDays({ recurrence }: Schedule): number {
  const intervalDays =
    recurrence.basis === 'weekdays'
      ? getShortestWeekdayGap(recurrence.weekdays)
      : recurrence.intervalDays;
  return intervalDays < MIN_INTERVAL_DAYS_FOR_TOLERANCE ? 0 : 1;
}

/**
 * Judges each of `doseDates`, which ascend, against the date that `schedule`'s recurrence gives
 * after the preceding dose. Returns null with fewer than two dates.
 */
export function computeOnTimeRate(
  schedule: Schedule,
  doseDates: readonly IsoDate[],
): OnTimeRate | null {
  const [firstDate, ...laterDates] = doseDates;
  if (firstDate === undefined || laterDates.length === 0) return null;

  const rate = { onTimeCount: 0, dueCount: 0, toleranceDays: getToleranceDays(schedule) };
  let position = createPosition(schedule.recurrence, firstDate);
  for (const doseDate of laterDates) {
    const dueDates = listDueDates(
      { ...schedule, ...position },
      { from: position.nextDate, to: addDays(doseDate, rate.toleranceDays) },
    );
    const dueDate = dueDates.at(-1);
    rate.dueCount += Math.max(1, dueDates.length);
    if (dueDate && countDaysBetween(dueDate, doseDate) <= rate.toleranceDays) rate.onTimeCount += 1;
    position = advancePosition(schedule.recurrence, position, doseDate);
  }
  return rate;
}
