import { applyInterval, type Profile } from '@/core/records/profile';
import { ValidationError, type FieldErrors } from '@/core/validation';
import type { Db } from '@/db/database';
import { updateProfile } from '@/features/profile/updateProfile';
import type { AppContext } from '@/features/runtime/appContext';

import { loadSchedule } from './loadSchedule';

export type SchedulePattern = Pick<Profile, 'scheduleMode' | 'intervalDays' | 'scheduleWeekdays'>;

export function getPatternErrors({ scheduleMode, scheduleWeekdays }: SchedulePattern): FieldErrors {
  const lacksWeekday = scheduleMode === 'weekdays' && scheduleWeekdays.length === 0;
  return lacksWeekday ? { scheduleWeekdays: 'weekday_required' } : {};
}

/** Returns `profile` with `intervalDays`. A change restarts the history at the last dose. */
export async function changeInterval(
  db: Db,
  profile: Profile,
  intervalDays: number,
): Promise<Profile> {
  if (intervalDays === profile.intervalDays) return profile;
  const historyStartDate = (await loadSchedule(db))?.lastDoseDate ?? null;
  return { ...applyInterval(profile, intervalDays), historyStartDate };
}

export async function saveSchedulePattern(
  context: AppContext,
  pattern: SchedulePattern,
): Promise<void> {
  const fieldErrors = getPatternErrors(pattern);
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);

  const { scheduleMode, scheduleWeekdays, intervalDays } = pattern;
  await updateProfile(context, async (profile, db) =>
    scheduleMode === 'weekdays'
      ? { ...profile, scheduleMode, scheduleWeekdays }
      : { ...(await changeInterval(db, profile, intervalDays)), scheduleMode },
  );
}
