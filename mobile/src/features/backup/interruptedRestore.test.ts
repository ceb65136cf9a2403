import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { removeUnreferencedPhotos } from '@/features/photos/removeUnreferencedPhotos';
import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { buildBackupFile, createContextWithData } from '@dev/testing/backupFiles';
import { buildStoredData, readStoredData } from '@dev/testing/storedData';

import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const directory = mkdtempSync(path.join(tmpdir(), 'pennant-restore-'));

afterAll(() => rmSync(directory, { recursive: true }));

it('reopens with the previous data after a process exit just before the commit', async () => {
  const liveDirectory = path.join(directory, 'live');
  const snapshotDirectory = path.join(directory, 'snapshot');
  mkdirSync(liveDirectory);
  const currentData = buildStoredData('current');
  const context = await createContextWithData(currentData, {
    databasePath: path.join(liveDirectory, 'pennant.db'),
  });
  const file = await buildBackupFile(buildStoredData('backup'));
  const backup = await inspectBackup(createFakeDocument('backup.zip', file));
  let snapshotFiles = {};

  // The last progress call is inside the transaction, so the copies are what an exit would leave.
  await restoreBackup(context, backup, (fraction) => {
    if (fraction < 1) return;
    cpSync(liveDirectory, snapshotDirectory, { recursive: true });
    snapshotFiles = Object.fromEntries(context.photoStore.files);
  });
  const restartedContext = await createContextWithData(
    { rows: {}, files: snapshotFiles },
    { databasePath: path.join(snapshotDirectory, 'pennant.db') },
  );
  await removeUnreferencedPhotos(restartedContext);

  expect(await readStoredData(restartedContext)).toEqual(currentData);
});
