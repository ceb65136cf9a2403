import type { SqlConnection } from './connection';

/** Commits when `task` resolves; rolls back and rethrows when `task` or the commit fails. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and would mask the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
