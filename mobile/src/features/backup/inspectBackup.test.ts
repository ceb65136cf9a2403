import { strToU8, zipSync } from 'fflate';

import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { buildBackupFile, editArchive, replaceInEntry } from '@dev/testing/backupFiles';
import { buildMetric } from '@dev/testing/records';
import { buildStoredData } from '@dev/testing/storedData';

import { inspectBackup } from './inspectBackup';

const SHOT_PAGE = 'records/shots/0.json';

let file: Uint8Array;

beforeAll(async () => {
  const { rows, files } = buildStoredData('backup');
  const metrics = [
    buildMetric('weight', 90, '2027-01-04'),
    buildMetric('weight', 89, '2027-01-05'),
  ];
  file = await buildBackupFile({ rows: { ...rows, metrics }, files });
});

function inspectFile(content: Uint8Array | string) {
  return inspectBackup(createFakeDocument('backup.zip', content));
}

it('reports what a valid backup holds', async () => {
  const { reader } = await inspectFile(file);

  expect(reader.manifest.rowCounts).toMatchObject({ shots: 2, metrics: 2, photos: 1, supplies: 0 });
});

it.each([
  ['a CSV file', 'Date,Weight\n2027-01-04,90\n'],
  ['a ZIP file without a manifest', zipSync({ 'notes.txt': strToU8('notes') })],
  ['another app’s manifest', zipSync({ 'manifest.json': strToU8('{"version":3}') })],
])('reports %s as foreign', async (_description, content) => {
  await expect(inspectFile(content)).rejects.toMatchObject({ code: 'foreign' });
});

it.each([0, 0.5, 0.99])('reports %d of a backup as truncated', async (fraction) => {
  await expect(inspectFile(file.slice(0, file.length * fraction))).rejects.toMatchObject({
    code: 'truncated',
  });
});

it('reports a newer version whatever else its manifest holds', async () => {
  const newerFile = zipSync({
    'manifest.json': strToU8('{"format":"pennant-backup","version":999}'),
  });

  await expect(inspectFile(newerFile)).rejects.toMatchObject({ code: 'newer_version' });
});

it.each([
  ['a dose out of range', SHOT_PAGE, '"doseMg":2.5', '"doseMg":250'],
  ['a repeated id', SHOT_PAGE, /"id":"[^"]+"/g, '"id":"same"'],
  ['a page that is not JSON', SHOT_PAGE, ']', ''],
  ['two weights on one date', 'records/metrics/0.json', '2027-01-05', '2027-01-04'],
  ['a photo path outside the photo directory', 'records/photos/0.json', 'backup.jpg', '../a.jpg'],
  ['a wrong row count', 'manifest.json', '"shots":2', '"shots":3'],
  ['no profile', 'manifest.json', '"profile":1', '"profile":0'],
  ['an unknown table', 'manifest.json', '"shots":2', '"shots":2,"meals":1'],
])('reports %s as corrupt', async (_description, entryName, pattern, replacement) => {
  await expect(
    inspectFile(replaceInEntry(file, entryName, pattern, replacement)),
  ).rejects.toMatchObject({ code: 'corrupt' });
});

it.each([SHOT_PAGE, 'photos/backup.jpg'])('reports a missing %s as corrupt', async (entryName) => {
  const editedFile = editArchive(file, (entries) => delete entries[entryName]);

  await expect(inspectFile(editedFile)).rejects.toMatchObject({ code: 'corrupt' });
});

it('reports a changed byte in a photo as corrupt', async () => {
  const editedFile = Buffer.from(file);
  editedFile.write('P', editedFile.indexOf('pixels'));

  await expect(inspectFile(editedFile)).rejects.toMatchObject({ code: 'corrupt' });
});
