import { countDaysBetween, type IsoDate } from './dates';
import { getMissedDoseGuidance, isRestartGuidance } from './missedDose';
import { isPause } from './prediction';
import { getPresetIntervalDays } from './records/medication';
import type { Profile } from './records/profile';
import type { Shot } from './records/shot';
import type { Schedule } from './schedule';

export interface DoseHistory {
  schedule: Schedule | null;
  /** Of any medication. It is read only without a `schedule`, as after a switch. */
  newestShot: Shot | null;
}

/**
 * Returns the days from the last dose to `date` if they are a pause or if a label's restart rule
 * applies, and otherwise null.
 */
export function findPauseDays(
  { schedule, newestShot }: DoseHistory,
  profile: Profile,
  date: IsoDate,
): number | null {
  if (schedule) {
    const gapDays = countDaysBetween(schedule.lastDoseDate, date);
    const requiresRestart = isRestartGuidance(getMissedDoseGuidance(schedule, date));
    return requiresRestart || isPause(gapDays, profile.intervalDays) ? gapDays : null;
  }
  if (!newestShot) return null;
  const gapDays = countDaysBetween(newestShot.localDate, date);
  return isPause(gapDays, getPresetIntervalDays(newestShot)) ? gapDays : null;
}
