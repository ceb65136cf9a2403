import { countDaysBetween, DAYS_PER_WEEK, type IsoDate } from './dates';

/** Returns 1 for the seven days that start on `firstDoseDate`. */
export function getTreatmentWeek(firstDoseDate: IsoDate, today: IsoDate): number {
  return Math.floor(Math.max(0, countDaysBetween(firstDoseDate, today)) / DAYS_PER_WEEK) + 1;
}
