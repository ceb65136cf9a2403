import { EMPTY_JPEG_BYTES } from '@dev/fakes/fakePhotoPicker';
import { buildPhotoRow } from '@dev/testing/storedData';
import { createTestContext } from '@dev/testing/testContext';

import { deletePhoto, savePhoto } from './photoOperations';
import { removeUnreferencedPhotos } from './removeUnreferencedPhotos';

const PHOTO = buildPhotoRow('saved.jpg');

describe('deletePhoto', () => {
  it('keeps the file for Undo after a double tap', async () => {
    const context = await createTestContext({ photos: [PHOTO] });
    await context.photoStore.writeBytes(PHOTO.fileName, EMPTY_JPEG_BYTES);
    await Promise.all([deletePhoto(context, PHOTO), deletePhoto(context, PHOTO)]);
    await removeUnreferencedPhotos(context);
    expect(await context.photoStore.listFileNames()).toEqual([PHOTO.fileName]);
  });
});

describe('savePhoto', () => {
  it('rejects a date in the future', async () => {
    const context = await createTestContext();
    await expect(savePhoto(context, { ...PHOTO, takenOn: '2027-01-12' })).rejects.toMatchObject({
      fieldErrors: { takenOn: 'date_in_future' },
    });
  });
});
