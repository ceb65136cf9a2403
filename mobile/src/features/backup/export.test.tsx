import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, restartApp } from '@dev/testing/renderApp';
import { renderAppWithData } from '@dev/testing/renderAppWithData';
import { buildStoredData } from '@dev/testing/storedData';
import { pressControl } from '@dev/testing/userActions';

const data = buildStoredData('current');

it.each([
  ['Create backup', 'pennant-backup-2027-01-11.zip', 'application/zip'],
  [/Export a spreadsheet/, 'pennant-entries-2027-01-11.csv', 'text/csv'],
])('%s shares %s', async (buttonName, fileName, mimeType) => {
  const app = await renderAppWithData(data, '/settings/data');

  await pressControl(buttonName);

  expect(app.fileSharer.sharedFiles).toMatchObject([
    { uri: `file:///cache/exports/${fileName}`, mimeType },
  ]);
});

it('writes one backup for a double tap', async () => {
  const app = await renderAppWithData(data, '/settings/data');
  const writeExport = jest.spyOn(app.fileStore, 'writeExport');
  const button = screen.getByRole('button', { name: 'Create backup' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(writeExport).toHaveBeenCalledTimes(1);
});

it('shows the date of the last backup after a restart', async () => {
  const app = await renderAppWithData(data, '/settings/data');
  await pressControl('Create backup');

  app.clock.setNow(new Date('2027-01-20T10:00'));
  await restartApp(app, '/settings/data');

  expect(screen.getByText('Mon, Jan 11')).toBeOnTheScreen();
});

it('does not count a spreadsheet as a backup', async () => {
  await renderAppWithData(data, '/settings/data');

  await pressControl(/Export a spreadsheet/);

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('says how many photo files were missing', async () => {
  await renderAppWithData({ ...data, files: {} }, '/settings/data');

  await pressControl('Create backup');

  expect(screen.getByText(/Backup created without 1 photo/)).toBeOnTheScreen();
});

it('names a full disk', async () => {
  const app = await renderAppWithData(data, '/settings/data');
  app.fileStore.freeByteCount = 100;

  await pressControl('Create backup');

  expect(screen.getByText(/Check your phone’s free space/)).toBeOnTheScreen();
});

it('records no backup when the share sheet fails', async () => {
  const app = await renderAppWithData(data, '/settings/data');
  app.fileSharer.error = new Error('No activity');

  await pressControl('Create backup');

  expect(screen.getByText(/Couldn’t open the share sheet/)).toBeOnTheScreen();
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('shares nothing after Cancel', async () => {
  const app = await renderAppWithData(data, '/settings/data');
  let finishRead = (_bytes: null): void => undefined;
  app.photoStore.readBytes = () => new Promise((resolve) => (finishRead = resolve));
  await pressControl('Create backup');
  expect(screen.getByRole('progressbar', { name: 'Creating your backup' })).toBeOnTheScreen();

  await pressControl('Cancel');
  finishRead(null);

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
  expect(app.fileSharer.sharedFiles).toEqual([]);
});
