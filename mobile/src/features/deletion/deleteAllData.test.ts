import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { cachedLabelTable } from '@/db/schema/cachedLabels';
import { exportBackup } from '@/features/backup/exportData';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { showUndoToast } from '@/features/runtime/actions';
import { createContextWithData } from '@dev/testing/backupFiles';
import { buildStoredData, readStoredData } from '@dev/testing/storedData';

import { deleteAllData } from './deleteAllData';

const MARKER = 'marker-5f1c9a';
const data = buildStoredData(MARKER);
const directory = mkdtempSync(path.join(tmpdir(), 'pennant-deletion-'));

afterAll(() => rmSync(directory, { recursive: true }));

function listFilesWithMarker(): string[] {
  return readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(MARKER),
  );
}

it('leaves no byte of a note in the database file or its write-ahead log', async () => {
  const databasePath = path.join(directory, 'pennant.db');
  const context = await createContextWithData(data, { databasePath });
  await context.database.compact();
  await context.connection.execute('UPDATE shots SET pain = 1');
  expect(listFilesWithMarker()).toEqual(['pennant.db', 'pennant.db-wal']);

  await deleteAllData(context);

  expect(listFilesWithMarker()).toEqual([]);
});

it('deletes the cached labels', async () => {
  const context = await createContextWithData(data);
  const label = { medicationId: 'zepbound', warnings: [], updatedOn: '2027-01-01', cachedAt: 0 };
  await context.database.write(async (db) => db.insert(cachedLabelTable).values(label));

  await deleteAllData(context);

  expect(await context.database.read((db) => db.select().from(cachedLabelTable))).toEqual([]);
});

it('deletes the exports and the picker copies', async () => {
  const context = await createContextWithData(data);
  await exportBackup(context);
  context.photoStore.hasCacheCopies = true;

  await deleteAllData(context);

  expect(context.fileStore.writtenFiles.size).toBe(0);
  expect(context.photoStore.hasCacheCopies).toBe(false);
});

it('resets the settings', async () => {
  const context = await createContextWithData(data);
  await context.settingsStore.getState().updateSettings({ hasInsightConsent: true });

  await deleteAllData(context);

  expect(context.settingsStore.getState().hasInsightConsent).toBe(false);
  expect(context.keyValueStore.items.has('settings')).toBe(false);
});

it('cancels the reminders', async () => {
  const context = await createContextWithData(data);
  await rescheduleReminders(context);
  expect(context.notifier.scheduled).not.toEqual([]);

  await deleteAllData(context);

  expect(context.notifier.scheduled).toEqual([]);
});

it('deletes the device token here and on the server', async () => {
  const context = await createContextWithData(data);
  context.tokenStore.token = 'token';
  context.server.devices.set('token', { isEntitled: true });

  await deleteAllData(context);

  expect(context.tokenStore.token).toBeNull();
  expect(context.server.devices.size).toBe(0);
});

it('keeps the store subscription', async () => {
  const context = await createContextWithData(data);
  context.billing.grantPlan('yearly');
  await context.entitlementStore.getState().refresh();

  await deleteAllData(context);

  expect(context.entitlementStore.getState().status).toBe('active');
});

it('withdraws a pending Undo', async () => {
  const context = await createContextWithData(data);
  showUndoToast(context, 'Shot deleted', async () => undefined);

  await deleteAllData(context);

  expect(context.toastStore.getState().toasts).toEqual([]);
});

it('deletes nothing when the transaction fails', async () => {
  const context = await createContextWithData(data);
  context.connection.failingSqlPattern = /^delete from "photos"/;

  await expect(deleteAllData(context)).rejects.toThrow('Failed query');

  expect(await readStoredData(context)).toEqual(data);
});

it('completes the other steps and reports it when one step fails', async () => {
  const context = await createContextWithData(data);
  context.tokenStore.token = 'token';
  context.connection.failingSqlPattern = /^VACUUM/;

  expect(await deleteAllData(context)).toBe('incomplete');

  expect(await readStoredData(context)).toEqual({ rows: {}, files: {} });
  expect(context.tokenStore.token).toBeNull();
});
