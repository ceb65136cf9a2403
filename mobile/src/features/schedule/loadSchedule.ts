import { ALL_DATES } from '@/core/dates';
import { isSameMedication } from '@/core/records/medication';
import { computeSchedule, type Schedule } from '@/core/schedule';
import type { Db } from '@/db/database';
import { findSwitchInstantAfter, listMedicationShots } from '@/db/medicationShotRepository';
import { findProfile } from '@/db/profileRepository';
import { listSkippedDoses } from '@/db/skippedDoseRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

/** Enough for the last five gaps, with a margin for same-day shots and skipped doses. */
const RECENT_SHOT_COUNT = 24;

/**
 * The one source of due dates for Today, the calendar, the forecast, supply and reminders.
 * Returns null until the current medication has a shot since the last switch.
 */
export async function loadSchedule(db: Db): Promise<Schedule | null> {
  const profile = await findProfile(db);
  const medication = profile?.medication;
  if (!profile || !medication) return null;

  const recentShots = await listMedicationShots(db, medication, {
    limit: RECENT_SHOT_COUNT,
    order: 'newest_first',
  });
  const oldestShot = recentShots.at(-1);
  if (!oldestShot) return null;

  const [switchedAt, skippedDoses] = await Promise.all([
    findSwitchInstantAfter(db, oldestShot),
    listSkippedDoses(db, { from: oldestShot.localDate, to: ALL_DATES.to }),
  ]);
  return computeSchedule({
    profile,
    shots: recentShots.filter((shot) => shot.takenAt >= (switchedAt ?? -Infinity)).reverse(),
    skippedDoses: skippedDoses.filter((skippedDose) => isSameMedication(skippedDose, medication)),
  });
}

export const SCHEDULE_QUERY: RecordQuery<Schedule | null> = {
  key: ['schedule'],
  recordKinds: ['profile', 'shots', 'skippedDoses'],
  load: loadSchedule,
};
