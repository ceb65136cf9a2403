import type { Profile } from '@/core/records/profile';

import type { Db } from './database';
import { profileTable, SINGLE_ROW_ID } from './schema/profile';

/** Returns null until onboarding is complete. */
export async function findProfile(db: Db): Promise<Profile | null> {
  const [row] = await db.select().from(profileTable);
  if (!row) return null;
  const { id: _id, ...profile } = row;
  return profile;
}

export async function upsertProfile(db: Db, profile: Profile): Promise<void> {
  await db
    .insert(profileTable)
    .values({ ...profile, id: SINGLE_ROW_ID })
    .onConflictDoUpdate({ target: profileTable.id, set: profile });
}
