import { addDays, countDaysBetween, DAYS_PER_WEEK, type IsoDate } from './dates';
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

/** Returns the dates due after `position.nextDate` through `lastDate`. */
function listFollowingDueDates(position: Schedule, lastDate: IsoDate): IsoDate[] {
  return listDueDates(position, { from: addDays(position.nextDate, 1), to: lastDate });
}

/**
 * Judges each of `doseDates`, which ascend, against the date that `schedule`'s recurrence gives
 * after the preceding dose. Returns null with fewer than two dates.
 */
export function computeOnTimeRate(
  schedule: Schedule,
  doseDates: readonly IsoDate[],
): OnTimeRate | null {
  const rate = { onTimeCount: 0, dueCount: 0, toleranceDays: getToleranceDays(schedule) };
  for (const [index, doseDate] of doseDates.entries()) {
    const precedingDate = doseDates[index - 1];
    if (precedingDate === undefined) continue;
    const previousDate = doseDates[index - 2] ?? addDays(precedingDate, -DAYS_PER_WEEK);
    const dueDates = listFollowingDueDates(
      { ...schedule, previousDate, nextDate: precedingDate },
      addDays(doseDate, rate.toleranceDays),
    );
    const dueDate = dueDates.at(-1);
    rate.dueCount += Math.max(1, dueDates.length);
    if (dueDate && countDaysBetween(dueDate, doseDate) <= rate.toleranceDays) rate.onTimeCount += 1;
  }
  return rate.dueCount === 0 ? null : rate;
}
