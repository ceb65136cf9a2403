import { readFileSync } from 'node:fs';

import type { SqlConnection } from '@/db/connection';
import { openDatabase } from '@/db/database';
import { RECORD_TABLE_NAMES } from '@/db/tableList';
import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';
import { createFakePhotoStore } from '@dev/fakes/fakePhotoStore';
import version1Rows from '@dev/fixtures/version1/records.json';
import version2Rows from '@dev/fixtures/version2/records.json';
import { createNodeConnection } from '@dev/testing/nodeConnection';
import { readStoredData } from '@dev/testing/storedData';
import { createTestContext } from '@dev/testing/testContext';

import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

// Users hold files like these fixtures. When a test here fails, add a migration or a conversion of
// the backup's rows. Only records.json may change, to the rows that the new release should read.

const RELEASES = [
  { version: 1, expectedRows: version1Rows },
  { version: 2, expectedRows: version2Rows },
];

function readFixture(version: number, fileName: string): Buffer {
  return readFileSync(`dev/fixtures/version${version}/${fileName}`);
}

async function openFixtureDatabase(version: number) {
  const connection = createNodeConnection();
  await connection.execute(readFixture(version, 'database.sql').toString());
  return { connection, database: await openDatabase(connection) };
}

function readSchema(connection: SqlConnection) {
  return connection.query('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

describe.each(RELEASES)('version $version', ({ version, expectedRows }) => {
  it('expects rows in every record table', () => {
    expect(Object.keys(expectedRows)).toEqual(RECORD_TABLE_NAMES);
  });

  it('restores every record and photo of its backup', async () => {
    const context = await createTestContext();
    const document = createFakeDocument(
      'backup.zip',
      Uint8Array.from(readFixture(version, 'backup.zip')),
    );

    await restoreBackup(context, await inspectBackup(document));

    expect(await readStoredData(context)).toEqual({
      rows: expectedRows,
      files: { 'present.jpg': new TextEncoder().encode('pixels') },
    });
  });

  it('reads every record of its database', async () => {
    const { database } = await openFixtureDatabase(version);

    const { rows } = await readStoredData({ database, photoStore: createFakePhotoStore() });

    expect(rows).toEqual(expectedRows);
  });

  it('migrates its database to the schema of a new one', async () => {
    const newConnection = createNodeConnection();
    await openDatabase(newConnection);

    const { connection } = await openFixtureDatabase(version);

    expect(await readSchema(connection)).toEqual(await readSchema(newConnection));
  });
});
