import { readFileSync } from 'node:fs';

import type { SqlConnection } from '@/db/connection';
import { openDatabase } from '@/db/database';
import { RECORD_TABLE_NAMES } from '@/db/tableList';
import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { createFakePhotoStore } from '@dev/fakes/fakePhotoStore';
import expectedRows from '@dev/fixtures/version1/records.json';
import { createNodeConnection } from '@dev/testing/nodeConnection';
import { readStoredData } from '@dev/testing/storedData';
import { createTestContext } from '@dev/testing/testContext';

import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

// Users hold files like these fixtures. When a test here fails, add a migration or a conversion of
// the backup's rows. Only records.json may change, to the rows that the new release should read.

function readFixture(fileName: string): Buffer {
  return readFileSync(`dev/fixtures/version1/${fileName}`);
}

async function openVersion1Database() {
  const connection = createNodeConnection();
  await connection.execute(readFixture('database.sql').toString());
  return { connection, database: await openDatabase(connection) };
}

function readSchema(connection: SqlConnection) {
  return connection.query('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

it('expects rows in every record table', () => {
  expect(Object.keys(expectedRows)).toEqual(RECORD_TABLE_NAMES);
});

it('restores every record and photo of a version 1 backup', async () => {
  const context = await createTestContext();
  const document = createFakeDocument('backup.zip', Uint8Array.from(readFixture('backup.zip')));

  await restoreBackup(context, await inspectBackup(document));

  expect(await readStoredData(context)).toEqual({
    rows: expectedRows,
    files: { 'present.jpg': new TextEncoder().encode('pixels') },
  });
});

it('reads every record of a version 1 database', async () => {
  const { database } = await openVersion1Database();

  const { rows } = await readStoredData({ database, photoStore: createFakePhotoStore() });

  expect(rows).toEqual(expectedRows);
});

it('migrates a version 1 database to the schema of a new one', async () => {
  const newConnection = createNodeConnection();
  await openDatabase(newConnection);

  const { connection } = await openVersion1Database();

  expect(await readSchema(connection)).toEqual(await readSchema(newConnection));
});
