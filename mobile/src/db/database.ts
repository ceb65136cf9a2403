import { Semaphore } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from './connection';
import { applyMigrations } from './migrate';
import { runInTransaction } from './transaction';

/** The query builder that repositories receive. It is valid only inside `read` or `write`. */
export type Db = SqliteRemoteDatabase;

/**
 * Tasks start in call order on one connection. Reads overlap each other, but a write runs alone,
 * since a statement issued during its transaction would join it. A task must not call `read` or
 * `write` again: that can deadlock.
 */
export interface Database {
  read<Result>(task: (db: Db) => Promise<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: (db: Db) => Promise<Result>): Promise<Result>;
  /** Removes the bytes of deleted rows from the database file and the write-ahead log. */
  compact(): Promise<void>;
}

const MAX_CONCURRENT_READS = 16;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execute('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  await applyMigrations(connection);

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

  // A read holds one permit, and any other task holds all of them.
  const semaphore = new Semaphore(MAX_CONCURRENT_READS);
  function runAlone<Result>(task: () => Promise<Result>): Promise<Result> {
    return semaphore.runExclusive(task, MAX_CONCURRENT_READS);
  }

  return {
    read: (task) => semaphore.runExclusive(() => task(db)),
    write: (task) => runAlone(() => runInTransaction(connection, () => task(db))),
    compact: () => runAlone(() => connection.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
