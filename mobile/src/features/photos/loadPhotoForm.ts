import { DAYS_PER_WEEK, getTrailingRange, type IsoDate } from '@/core/dates';
import type { Photo } from '@/core/records/photo';
import type { Db } from '@/db/database';
import { findPhotoById } from '@/db/photoRepository';
import { findLatestWeight } from '@/db/weightRepository';

export interface PhotoFormData {
  /** Null for a new photo. */
  photo: Photo | null;
  takenOn: IsoDate;
  weightKg: number | null;
}

/** Returns the latest weight logged in the week that ends on `date`. */
export async function findRecentWeightKg(db: Db, date: IsoDate): Promise<number | null> {
  return (await findLatestWeight(db, getTrailingRange(date, DAYS_PER_WEEK)))?.weightKg ?? null;
}

/** Returns null when `id` is given and matches no photo. */
export async function loadPhotoForm(
  db: Db,
  id: string | undefined,
  today: IsoDate,
): Promise<PhotoFormData | null> {
  if (id === undefined) {
    return { photo: null, takenOn: today, weightKg: await findRecentWeightKg(db, today) };
  }
  const photo = await findPhotoById(db, id);
  return photo && { photo, takenOn: photo.takenOn, weightKg: photo.weightKg };
}
