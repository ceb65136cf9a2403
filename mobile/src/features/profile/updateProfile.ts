import { profileSchema, type Profile } from '@/core/records/profile';
import { validateRecord } from '@/core/validation';
import type { Db } from '@/db/database';
import { findProfile, upsertProfile } from '@/db/profileRepository';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';

type ProfileUpdate = Partial<Profile> | ((profile: Profile, db: Db) => Promise<Profile> | Profile);

async function runProfileEffects(context: AppContext): Promise<void> {
  await Promise.all([refreshRecords(context, 'profile'), rescheduleReminders(context)]);
}

/** Stores the first profile, which completes onboarding. */
export async function createProfile(context: AppContext, profile: Profile): Promise<void> {
  const validProfile = validateRecord(profileSchema, profile);
  await context.database.write((db) => upsertProfile(db, validProfile));
  await runProfileEffects(context);
}

/** Applies `update`, a set of fields or a function of the stored profile, in one transaction. */
export async function updateProfile(context: AppContext, update: ProfileUpdate): Promise<void> {
  await context.database.write(async (db) => {
    const profile = await findProfile(db);
    if (!profile) throw new Error('updateProfile requires a stored profile');
    const updatedProfile =
      typeof update === 'function' ? await update(profile, db) : { ...profile, ...update };
    await upsertProfile(db, validateRecord(profileSchema, updatedProfile));
  });
  await runProfileEffects(context);
}
