import fc from 'fast-check';

import { ROWS_PER_PAGE } from '@/core/backup/manifest';
import { deleteAllData } from '@/features/deletion/deleteAllData';
import type { ProgressListener } from '@/features/transfer/progressTracker';
import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import {
  buildBackupFile,
  createContextWithData,
  editArchive,
  readLastSharedFile,
} from '@dev/testing/backupFiles';
import { recordRowsArbitrary } from '@dev/testing/recordArbitraries';
import { buildMetric } from '@dev/testing/records';
import { buildStoredData, readStoredData } from '@dev/testing/storedData';
import type { TestContext } from '@dev/testing/testContext';

import { exportBackup } from './exportData';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const currentData = buildStoredData('current');
const backupData = buildStoredData('backup');

async function restoreFile(context: TestContext, file: Uint8Array, onProgress?: ProgressListener) {
  const backup = await inspectBackup(createFakeDocument('backup.zip', file));
  await restoreBackup(context, backup, onProgress);
}

it('returns every record and photo unchanged after backup, delete all and restore', async () => {
  const photoContents = fc.infiniteStream(fc.uint8Array({ maxLength: 2000, size: 'max' }));
  const property = fc.asyncProperty(recordRowsArbitrary, photoContents, async (rows, contents) => {
    const files = Object.fromEntries(
      rows.photos.map(({ fileName }) => [fileName, contents.next().value as Uint8Array]),
    );
    // fast-check builds objects without a prototype, which Drizzle rejects and cloning replaces.
    const context = await createContextWithData({ rows: structuredClone(rows), files });
    const expectedData = await readStoredData(context);

    await exportBackup(context);
    const file = readLastSharedFile(context);
    await deleteAllData(context);
    expect(await readStoredData(context)).toEqual({ rows: {}, files: {} });
    await restoreFile(context, file);

    expect(await readStoredData(context)).toEqual(expectedData);
  });

  await fc.assert(property, { seed: 20_270_111, numRuns: 40 });
});

it('replaces the current records and photos', async () => {
  const context = await createContextWithData(currentData);

  await restoreFile(context, await buildBackupFile(backupData));

  expect(await readStoredData(context)).toEqual(backupData);
});

it.each([ROWS_PER_PAGE, 2 * ROWS_PER_PAGE + 1])('restores %d rows in order', async (length) => {
  const metrics = Array.from({ length }, (_, index) => buildMetric('water', index, '2027-01-04'));
  const context = await createContextWithData(currentData);

  await restoreFile(
    context,
    await buildBackupFile({ ...backupData, rows: { ...backupData.rows, metrics } }),
  );

  expect((await readStoredData(context)).rows.metrics).toEqual(metrics);
});

it('restores a backup that another ZIP tool has repacked', async () => {
  const context = await createContextWithData(currentData);
  const file = editArchive(await buildBackupFile(backupData), (entries) => {
    entries['.DS_Store'] = new Uint8Array(8);
  });

  await restoreFile(context, file);

  expect(await readStoredData(context)).toEqual(backupData);
});

it('restores the row of a photo whose file was missing at backup', async () => {
  const context = await createContextWithData(currentData);
  const dataWithoutFile = { ...backupData, files: {} };

  await restoreFile(context, await buildBackupFile(dataWithoutFile));

  expect(await readStoredData(context)).toEqual(dataWithoutFile);
});

it('schedules the reminders of the restored history', async () => {
  const context = await createContextWithData({ rows: {}, files: {} });

  await restoreFile(context, await buildBackupFile(backupData));

  expect(context.notifier.scheduled[0]?.date).toEqual(new Date('2027-01-14T09:00'));
});

describe('when a stored file has the same name and different content', () => {
  const conflictingData = { ...backupData, files: { 'backup.jpg': Uint8Array.of(1, 2, 3) } };

  it('links the restored row to the content in the backup', async () => {
    const context = await createContextWithData(conflictingData);

    await restoreFile(context, await buildBackupFile(backupData));

    const { rows, files } = await readStoredData(context);
    expect(files).toEqual({ [String(rows.photos?.[0]?.fileName)]: backupData.files['backup.jpg'] });
  });

  it('keeps the stored content if the restore fails', async () => {
    const context = await createContextWithData(conflictingData);
    context.connection.failingSqlPattern = /^COMMIT/;

    await expect(restoreFile(context, await buildBackupFile(backupData))).rejects.toThrow();

    expect(await readStoredData(context)).toEqual(conflictingData);
  });
});

describe('a failed restore changes nothing', () => {
  it('when the disk fills while staging photos', async () => {
    const context = await createContextWithData(currentData);
    context.photoStore.writeError = new Error('No space left on device');

    await expect(restoreFile(context, await buildBackupFile(backupData))).rejects.toThrow('space');

    expect(await readStoredData(context)).toEqual(currentData);
  });

  it.each([/^insert into "side_effects"/, /^COMMIT/])('when %s fails', async (pattern) => {
    const context = await createContextWithData(currentData);
    context.connection.failingSqlPattern = pattern;

    await expect(restoreFile(context, await buildBackupFile(backupData))).rejects.toThrow();

    expect(await readStoredData(context)).toEqual(currentData);
  });

  it.each([1, 2, 3, 4, 5, 6])('when it is cancelled at step %d', async (cancelledStep) => {
    const context = await createContextWithData(currentData);
    let step = 0;

    const restore = restoreFile(context, await buildBackupFile(backupData), () => {
      step += 1;
      if (step === cancelledStep) throw new Error('cancelled');
    });

    await expect(restore).rejects.toThrow('cancelled');
    expect(await readStoredData(context)).toEqual(currentData);
  });
});
