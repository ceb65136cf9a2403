import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from './connection';
import { applyMigrations } from './migrate';
import { runInTransaction } from './transaction';

/** The query builder that repositories receive. It is valid only inside `read` or `write`. */
export type Db = SqliteRemoteDatabase;

/**
 * Serializes tasks on the one connection, since a statement issued during another task's
 * transaction would join it. A task must not call `read` or `write` again: that deadlocks.
 */
export interface Database {
  read<Result>(task: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (db: Db) => Promise<Result>): Promise<Result>;
  /** Removes the bytes of deleted rows from the database file and the write-ahead log. */
  compact(): Promise<void>;
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  await applyMigrations(connection);

  const mutex = new Mutex();
  const db = drizzle(
    async (sql, parameters: SqlValue[], method) => {
      const rows = await connection.query(sql, parameters);
      // For `get`, Drizzle expects the first row in place of the list, or undefined without one.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );

  return {
    read: (task) => mutex.runExclusive(() => task(db)),
    write: (task) => mutex.runExclusive(() => runInTransaction(connection, () => task(db))),
    compact: () =>
      mutex.runExclusive(() => connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
