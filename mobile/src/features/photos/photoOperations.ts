import { toLocalDate } from '@/core/dates';
import { createPhotoEntrySchema, type Photo } from '@/core/records/photo';
import { validateRecord } from '@/core/validation';
import { deletePhotoById, upsertPhoto } from '@/db/photoRepository';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { photosText } from '@/i18n/photos';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';

import { removeUnreferencedPhotos } from './removeUnreferencedPhotos';

/** Lets the user pick a picture and stores it as `fileName`, which the caller has reserved. */
export async function importPhotoFile(
  { photoPicker, photoStore }: AppContext,
  source: PhotoSource,
  fileName: string,
): Promise<PhotoPickResult> {
  try {
    const result = await photoPicker.pickPhoto(source);
    if (result.status === 'picked') await photoStore.writeBytes(fileName, result.jpegBytes);
    return result;
  } finally {
    await photoStore.deleteCacheCopies();
  }
}

/** Ends the reservation of `fileNames`, then deletes every file that nothing references. */
export async function releasePhotoFiles(
  context: AppContext,
  fileNames: readonly string[],
): Promise<void> {
  for (const fileName of fileNames) context.photoStore.reservedFileNames.delete(fileName);
  // A failure loses nothing, and the next cleanup retries.
  await removeUnreferencedPhotos(context).catch(() => undefined);
}

async function writePhoto(context: AppContext, photo: Photo): Promise<void> {
  await context.database.write((db) => upsertPhoto(db, photo));
  await refreshRecords(context, 'photos');
}

export async function savePhoto(context: AppContext, photo: unknown): Promise<void> {
  const schema = createPhotoEntrySchema(toLocalDate(context.clock.now()));
  await writePhoto(context, validateRecord(schema, photo));
  context.showToast({ message: photosText.saved });
}

/** Deletes the row at once, and the file when Undo is no longer offered. */
export async function deletePhoto(context: AppContext, photo: Photo): Promise<void> {
  const releaseFile = () => releasePhotoFiles(context, [photo.fileName]);
  context.photoStore.reservedFileNames.add(photo.fileName);
  const wasDeleted = await context.database.write((db) => deletePhotoById(db, photo.id));
  // After a double tap, a second toast would expire the first and so delete the file.
  if (!wasDeleted) return;
  await refreshRecords(context, 'photos');
  showUndoToast(
    context,
    photosText.deleted,
    () => writePhoto(context, photo).then(releaseFile),
    () => void releaseFile(),
  );
}
