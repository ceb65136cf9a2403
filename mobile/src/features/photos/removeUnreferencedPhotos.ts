import type { Database } from '@/db/database';
import { listPhotoFileNames } from '@/db/photoRepository';
import type { PhotoStore } from '@/services/photoStore';

/** Deletes each stored file that is neither in a photo row nor in `reservedFileNames`. */
export async function removeUnreferencedPhotos(context: {
  database: Database;
  photoStore: PhotoStore;
}): Promise<void> {
  const { database, photoStore } = context;
  const storedFileNames = await photoStore.listFileNames();
  // No write commits during a read, so a file that is being saved is seen as reserved or as a row.
  const unreferencedFileNames = await database.read(async (db) => {
    const referencedFileNames = new Set(await listPhotoFileNames(db));
    return storedFileNames.filter(
      (name) => !referencedFileNames.has(name) && !photoStore.reservedFileNames.has(name),
    );
  });
  for (const fileName of unreferencedFileNames) await photoStore.deleteFile(fileName);
}
