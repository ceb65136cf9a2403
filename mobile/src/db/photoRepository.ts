import { desc, eq } from 'drizzle-orm';

import type { Photo } from '@/core/records/photo';

import type { Db } from './database';
import { photoTable } from './schema/photos';

export async function upsertPhoto(db: Db, photo: Photo): Promise<void> {
  await db
    .insert(photoTable)
    .values(photo)
    .onConflictDoUpdate({ target: photoTable.id, set: photo });
}

/** Returns whether the photo existed. */
export async function deletePhotoById(db: Db, id: string): Promise<boolean> {
  const deletedRows = await db.delete(photoTable).where(eq(photoTable.id, id)).returning();
  return deletedRows.length > 0;
}

export async function findPhotoById(db: Db, id: string): Promise<Photo | null> {
  const [photo] = await db.select().from(photoTable).where(eq(photoTable.id, id));
  return photo ?? null;
}

/** Returns every photo, newest first. */
export function listPhotos(db: Db): Promise<Photo[]> {
  return db.select().from(photoTable).orderBy(desc(photoTable.takenOn), desc(photoTable.createdAt));
}

export async function listPhotoFileNames(db: Db): Promise<string[]> {
  const rows = await db.select({ fileName: photoTable.fileName }).from(photoTable);
  return rows.map(({ fileName }) => fileName);
}
