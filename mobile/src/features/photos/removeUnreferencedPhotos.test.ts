import { upsertPhoto } from '@/db/photoRepository';
import { EMPTY_JPEG_BYTES } from '@dev/fakes/fakePhotoPicker';
import { buildPhotoRow } from '@dev/testing/storedData';
import { createTestContext } from '@dev/testing/testContext';

import { removeUnreferencedPhotos } from './removeUnreferencedPhotos';

async function createContextWithFiles(...fileNames: string[]) {
  const context = await createTestContext({ photos: [buildPhotoRow('saved.jpg')] });
  for (const fileName of fileNames) await context.photoStore.writeBytes(fileName, EMPTY_JPEG_BYTES);
  return context;
}

describe('removeUnreferencedPhotos', () => {
  it('deletes only the files that are neither referenced nor reserved', async () => {
    const context = await createContextWithFiles('saved.jpg', 'reserved.jpg', 'orphan.jpg');
    context.photoStore.reservedFileNames.add('reserved.jpg');
    await removeUnreferencedPhotos(context);
    expect(await context.photoStore.listFileNames()).toEqual(['saved.jpg', 'reserved.jpg']);
  });

  it('keeps a file whose save commits and ends its reservation during the cleanup', async () => {
    const context = await createContextWithFiles('new.jpg');
    const { reservedFileNames } = context.photoStore;
    reservedFileNames.add('new.jpg');
    await Promise.all([
      removeUnreferencedPhotos(context),
      context.database
        .write((db) => upsertPhoto(db, buildPhotoRow('new.jpg')))
        .then(() => reservedFileNames.delete('new.jpg')),
    ]);
    expect(await context.photoStore.listFileNames()).toEqual(['new.jpg']);
  });

  it('deletes nothing when the rows cannot be read', async () => {
    const context = await createContextWithFiles('saved.jpg');
    context.connection.failingSqlPattern = /photos/;
    await expect(removeUnreferencedPhotos(context)).rejects.toThrow();
    expect(await context.photoStore.listFileNames()).toEqual(['saved.jpg']);
  });
});
