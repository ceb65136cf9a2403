import { setImmediate } from 'node:timers/promises';

import { createNodeConnection, openTestDatabase } from '@dev/testing/nodeConnection';
import { buildShot } from '@dev/testing/records';

import { applyMigrations, MIGRATIONS, NewerDatabaseError } from './migrate';
import journal from './migrations/meta/_journal.json';
import { countShots, upsertShot } from './shotRepository';

const CREATE_TABLE = 'CREATE TABLE sample (value TEXT)';
const INSERT_ROW = "INSERT INTO sample VALUES ('kept')";

describe('applyMigrations', () => {
  it('lists every generated migration', () => {
    expect(MIGRATIONS).toHaveLength(journal.entries.length);
  });

  it('applies only the pending migrations', async () => {
    const connection = createNodeConnection();
    await applyMigrations(connection, [CREATE_TABLE]);

    await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

    expect(await connection.query('SELECT value FROM sample', [])).toEqual([['kept']]);
  });

  it('rolls back the whole of a migration that fails partway', async () => {
    const connection = createNodeConnection();
    const failingMigration = 'DELETE FROM sample; INSERT INTO missing_table VALUES (1)';

    await expect(
      applyMigrations(connection, [CREATE_TABLE, INSERT_ROW, failingMigration]),
    ).rejects.toMatchObject({ message: 'no such table: missing_table' });

    expect(await connection.query('SELECT value FROM sample', [])).toEqual([['kept']]);
    expect(await connection.query('PRAGMA user_version', [])).toEqual([[2]]);
  });

  it('refuses a database from a newer release', async () => {
    const connection = createNodeConnection();
    await applyMigrations(connection, [CREATE_TABLE, INSERT_ROW]);

    await expect(applyMigrations(connection, [CREATE_TABLE])).rejects.toThrow(NewerDatabaseError);
  });
});

it('keeps a concurrent write when another transaction rolls back', async () => {
  const database = await openTestDatabase();

  const results = await Promise.allSettled([
    database.write(async (db) => {
      await upsertShot(db, buildShot('2027-01-04'));
      throw new Error('Simulated failure');
    }),
    database.write((db) => upsertShot(db, buildShot('2027-01-11'))),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await database.read(countShots)).toBe(1);
});

it('starts a read while an earlier read is in progress', async () => {
  const database = await openTestDatabase();
  const events: string[] = [];

  await Promise.all([
    database.read((db) => countShots(db).then(() => events.push('first read ended'))),
    database.read(async () => events.push('second read started')),
  ]);

  expect(events).toEqual(['second read started', 'first read ended']);
});

it('runs a write after each earlier read and before each later read', async () => {
  const database = await openTestDatabase();

  const [countBefore, , countAfter] = await Promise.all([
    database.read((db) => setImmediate().then(() => countShots(db))),
    database.write((db) => upsertShot(db, buildShot('2027-01-11'))),
    database.read(countShots),
  ]);

  expect([countBefore, countAfter]).toEqual([0, 1]);
});
