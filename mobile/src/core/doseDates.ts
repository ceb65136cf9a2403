import { addDays, countDaysBetween, toClockTime, type IsoDate } from './dates';
import type { Shot } from './records/shot';

/** A daily dose before this time can count for the previous date. */
const DAY_CUTOFF_TIME = '04:00';

/** Returns the distinct dates for which `shots` count, ascending. */
export function listDoseDates(shots: readonly Shot[], isDaily: boolean): IsoDate[] {
  const dates = new Set<IsoDate>();
  for (const shot of [...shots].sort((first, second) => first.takenAt - second.takenAt)) {
    const previousDate = addDays(shot.localDate, -1);
    const countsForPreviousDate =
      isDaily &&
      toClockTime(shot.takenAt, shot.utcOffsetMinutes) < DAY_CUTOFF_TIME &&
      !dates.has(previousDate);
    dates.add(countsForPreviousDate ? previousDate : shot.localDate);
  }
  return [...dates].sort();
}

/**
 * Returns a series that ends on the last of `sortedDates` and has the same gaps, except those
 * that contain one of `skippedDates`. A skipped dose thus never stretches the predicted interval.
 */
export function removeSkippedGaps(
  sortedDates: readonly IsoDate[],
  skippedDates: readonly IsoDate[],
): IsoDate[] {
  let series = sortedDates.slice(0, 1);
  for (const date of sortedDates.slice(1)) {
    const previousDate = series.at(-1) ?? date;
    const containsSkip = skippedDates.some((skipped) => skipped > previousDate && skipped < date);
    series = containsSkip
      ? series.map((earlierDate) => addDays(earlierDate, countDaysBetween(previousDate, date)))
      : [...series, date];
  }
  return series;
}
