import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MAX_ARCHIVE_BYTES } from '@/core/backup/limits';
import { createFakeDocument, type FakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { buildBackupFile, replaceInEntry } from '@dev/testing/backupFiles';
import { renderApp, type TestApp } from '@dev/testing/renderApp';
import { renderAppWithData } from '@dev/testing/renderAppWithData';
import { buildStoredData, readStoredData } from '@dev/testing/storedData';
import { pressControl } from '@dev/testing/userActions';

const currentData = buildStoredData('current');
const backupData = buildStoredData('backup');
let file: Uint8Array;

beforeAll(async () => {
  file = await buildBackupFile(backupData, '2027-01-09T18:30');
});

async function chooseFile(app: TestApp, content: Uint8Array | string): Promise<FakeDocument> {
  const document = createFakeDocument('pennant-backup.zip', content);
  app.documentPicker.nextDocument = document;
  await pressControl('Choose backup file');
  return document;
}

it('shows what the backup holds before it changes anything', async () => {
  const app = await renderAppWithData(currentData, '/restore');

  await chooseFile(app, file);

  expect(screen.getByRole('heading', { name: /^Jan 9, 2027 at 6:30/ })).toBeOnTheScreen();
  expect(screen.getByText('2 on this phone now')).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(currentData);
});

it('replaces the data from Settings and returns to Today', async () => {
  const app = await renderAppWithData(currentData, '/');
  await pressControl('Settings');
  await pressControl(/Backup and data/);
  await pressControl(/Restore a backup/);
  await chooseFile(app, file);

  await pressControl('Restore this backup');
  await pressControl('Replace and restore');

  expect(await readStoredData(app)).toEqual(backupData);
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
});

it('ends on Today when a deep link opened it', async () => {
  const app = await renderAppWithData(currentData, '/restore');
  await chooseFile(app, file);

  await pressControl('Restore this backup');
  await pressControl('Replace and restore');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('keeps the data when the confirmation is declined', async () => {
  const app = await renderAppWithData(currentData, '/restore');
  await chooseFile(app, file);

  await pressControl('Restore this backup');
  await pressControl('Cancel');

  expect(await readStoredData(app)).toEqual(currentData);
});

describe('on a new phone', () => {
  async function restoreFromOnboarding() {
    const app = await renderApp({
      profile: null,
      configure: ({ notifier }) => (notifier.permission = 'undetermined'),
    });
    await pressControl(/Restore/);
    const document = await chooseFile(app, file);
    await pressControl('Restore this backup');
    return { app, document };
  }

  it('skips onboarding and opens Today', async () => {
    const { app } = await restoreFromOnboarding();

    expect(await readStoredData(app)).toEqual(backupData);
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('asks for notification permission and schedules the next reminder', async () => {
    const { app } = await restoreFromOnboarding();

    expect(app.notifier.scheduled[0]?.date).toEqual(new Date('2027-01-14T09:00'));
  });

  it('removes the app’s copy of the file', async () => {
    const { document } = await restoreFromOnboarding();

    expect(document.isReleased).toBe(true);
  });
});

it.each([
  ['This file is incomplete', () => file.slice(0, -50)],
  ['This isn’t a Pennant backup', () => 'Date,Weight\n'],
  [
    'This backup is from a newer Pennant',
    () => replaceInEntry(file, 'manifest.json', /"version":\d+/, '"version":999'),
  ],
  ['This backup is damaged', () => replaceInEntry(file, 'records/shots/0.json', '2.5', '-1')],
])('says “%s” and changes nothing', async (title, buildContent) => {
  const app = await renderAppWithData(currentData, '/restore');

  await chooseFile(app, buildContent());

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(await readStoredData(app)).toEqual(currentData);
});

it('states the size limit for an oversized file', async () => {
  const app = await renderApp({ url: '/restore' });
  const document = createFakeDocument('video.zip', file);
  app.documentPicker.nextDocument = { ...document, size: MAX_ARCHIVE_BYTES + 1 };

  await pressControl('Choose backup file');

  expect(screen.getByText(/A backup is at most 4 GB/)).toBeOnTheScreen();
});

it('says so when the file cannot be opened', async () => {
  const app = await renderApp({ url: '/restore' });
  app.documentPicker.error = new Error('Provider is offline');

  await pressControl('Choose backup file');

  expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
});

it('reports a full disk and restores on a second attempt', async () => {
  const app = await renderApp({ profile: null, url: '/restore' });
  await chooseFile(app, file);
  app.photoStore.writeError = new Error('No space left on device');
  await pressControl('Restore this backup');
  expect(screen.getByText('Couldn’t finish restoring')).toBeOnTheScreen();

  app.photoStore.writeError = null;
  await pressControl('Restore this backup');

  expect(await readStoredData(app)).toEqual(backupData);
});
