import { act, screen } from '@testing-library/react-native';

import type { Photo } from '@/core/records/photo';
import { listPhotos } from '@/db/photoRepository';
import { EMPTY_JPEG_BYTES } from '@dev/fakes/fakePhotoPicker';
import { buildMetric } from '@dev/testing/records';
import { flushUpdates, renderApp, type TestApp } from '@dev/testing/renderApp';
import { enterText, pickDate, pressControl } from '@dev/testing/userActions';

const url = '/progress?section=photos';

function buildPhoto(takenOn: string, weightKg: number | null): Photo {
  return { id: takenOn, fileName: `${takenOn}.jpg`, takenOn, weightKg, createdAt: 0 };
}

const OLD_PHOTO = buildPhoto('2026-09-07', 100);
const MIDDLE_PHOTO = buildPhoto('2026-12-28', null);
const NEW_PHOTO = buildPhoto('2027-01-04', 92.5);

function renderWithPhotos(...photos: Photo[]): Promise<TestApp> {
  return renderApp({
    url,
    photos,
    configure: ({ photoStore }) =>
      photos.forEach(({ fileName }) => photoStore.files.set(fileName, EMPTY_JPEG_BYTES)),
  });
}

describe('adding a photo', () => {
  it('asks for nothing until the user chooses a source', async () => {
    const app = await renderApp({ url });
    await pressControl('Add photo');
    expect(app.photoPicker.requestedSources).toEqual([]);
  });

  it('shows it in the grid with the latest weight, and leaves no cache copy', async () => {
    const app = await renderApp({ url, metrics: [buildMetric('weight', 92.5, '2027-01-10')] });
    app.photoStore.hasCacheCopies = true;
    await pressControl('Add photo');
    await pressControl('Camera');
    await pressControl('Save photo');

    expect(screen.getByRole('button', { name: 'Photo from Jan 11, 2027, 92.5 kg' })).toBeVisible();
    expect([...app.photoStore.files.values()]).toEqual([EMPTY_JPEG_BYTES]);
    expect(app.photoStore.hasCacheCopies).toBe(false);
  });

  it('gives a library picture its capture date and the weight of that time', async () => {
    const metrics = [
      buildMetric('weight', 100, '2026-08-05'),
      buildMetric('weight', 92.5, '2027-01-10'),
    ];
    const app = await renderApp({ url: '/log/photo', metrics });
    app.photoPicker.result = {
      status: 'picked',
      jpegBytes: EMPTY_JPEG_BYTES,
      takenOn: '2026-08-06',
    };
    await pressControl('Library');
    await pressControl('Save photo');
    expect(await app.database.read(listPhotos)).toMatchObject([
      { takenOn: '2026-08-06', weightKg: 100 },
    ]);
  });

  it('keeps a typed weight when the date changes', async () => {
    await renderApp({ url: '/log/photo', metrics: [buildMetric('weight', 100, '2026-08-05')] });
    await enterText('Weight (optional)', '98');
    await pickDate('2026-08-06');
    expect(screen.getByLabelText('Weight (optional)')).toHaveDisplayValue('98');
  });

  it('needs a picture', async () => {
    await renderApp({ url: '/log/photo' });
    await pressControl('Save photo');
    expect(screen.getByText('Take or choose a photo first.')).toBeOnTheScreen();
  });

  it('explains a denied camera and links to the settings', async () => {
    const app = await renderApp({ url: '/log/photo' });
    const openSettings = jest.spyOn(app.systemLinks, 'openSettings');
    app.photoPicker.result = { status: 'denied' };
    await pressControl('Camera');
    expect(screen.getByText('The camera is off for Pennant')).toBeOnTheScreen();
    await pressControl('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reports a picture that cannot be stored', async () => {
    const app = await renderApp({ url: '/log/photo' });
    app.photoStore.writeError = new Error('No space left on device');
    await pressControl('Library');
    expect(screen.getByText(/^Couldn’t add that picture/)).toBeOnTheScreen();
  });

  it('keeps the picture through a failed save', async () => {
    const app = await renderApp({ url: '/log/photo' });
    await pressControl('Library');
    app.connection.failingSqlPattern = /insert into "photos"/;
    await pressControl('Save photo');
    app.connection.failingSqlPattern = null;
    await pressControl('Save photo');
    const [photo] = await app.database.read(listPhotos);
    expect(await app.photoStore.listFileNames()).toEqual([photo?.fileName]);
  });

  it('deletes the file of a discarded form', async () => {
    const app = await renderApp({ url: '/log/photo' });
    await pressControl('Library');
    await pressControl('Close');
    await pressControl('Discard');
    expect(app.photoStore.files.size).toBe(0);
  });
});

describe('a saved photo', () => {
  it('opens in the viewer, which moves to the adjacent one', async () => {
    await renderWithPhotos(OLD_PHOTO, NEW_PHOTO);
    await pressControl(/^Photo from Jan 4/);
    await pressControl('Older photo');
    expect(screen.getByText('100 kg · 1 of 2')).toBeOnTheScreen();
  });

  it('loses its old file when the picture is replaced', async () => {
    const app = await renderWithPhotos(NEW_PHOTO);
    await pressControl(/^Photo from/);
    await pressControl('Edit photo');
    await pressControl('Library');
    await pressControl('Save photo');

    const [photo] = await app.database.read(listPhotos);
    expect(photo).toMatchObject({ takenOn: '2027-01-04', weightKg: 92.5 });
    expect(photo?.fileName).not.toBe(NEW_PHOTO.fileName);
    expect(await app.photoStore.listFileNames()).toEqual([photo?.fileName]);
  });

  it('comes back with its file on Undo', async () => {
    const app = await renderWithPhotos(NEW_PHOTO);
    await pressControl(/^Photo from/);
    await pressControl('Delete photo');
    expect(await app.database.read(listPhotos)).toEqual([]);
    await pressControl('Undo');
    expect(await app.database.read(listPhotos)).toEqual([NEW_PHOTO]);
    expect(await app.photoStore.listFileNames()).toEqual([NEW_PHOTO.fileName]);
  });

  it('loses its file once Undo is no longer offered', async () => {
    const app = await renderWithPhotos(NEW_PHOTO);
    await pressControl(/^Photo from/);
    await pressControl('Delete photo');
    await act(() => jest.advanceTimersByTimeAsync(60_000));
    await flushUpdates();
    expect(app.photoStore.files.size).toBe(0);
  });

  it('stays listed and says so when its file is missing', async () => {
    await renderApp({ url, photos: [NEW_PHOTO] });
    expect(await screen.findByText('Picture not found')).toBeOnTheScreen();
  });
});

describe('before and after', () => {
  it('compares the oldest photo with the newest', async () => {
    await renderWithPhotos(OLD_PHOTO, MIDDLE_PHOTO, NEW_PHOTO);
    await pressControl('Compare');
    expect(screen.getByText('−7.5 kg')).toBeOnTheScreen();
    expect(screen.getByText('17 weeks apart')).toBeOnTheScreen();
  });

  it('shows no change for a chosen photo without a weight', async () => {
    await renderWithPhotos(OLD_PHOTO, MIDDLE_PHOTO, NEW_PHOTO);
    await pressControl('Compare');
    await pressControl('Photo from Dec 28, 2026', 'radio');
    expect(screen.getByText('7 days apart')).toBeOnTheScreen();
    expect(screen.queryByText(/^[−+]/)).toBeNull();
  });
});
