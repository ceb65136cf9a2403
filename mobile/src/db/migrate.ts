import type { SqlConnection } from './connection';
import initialMigration from './migrations/0000_initial.sql';
import replacedSchedulesMigration from './migrations/0001_replaced_schedules.sql';
import { runInTransaction } from './transaction';

/** Append only: `PRAGMA user_version` is the count of entries that a database has applied. */
export const MIGRATIONS: readonly string[] = [initialMigration, replacedSchedulesMigration];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Database version ${version} exceeds the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies each pending migration, together with its version number, in one transaction. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new NewerDatabaseError(appliedCount, migrations.length);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      await connection.execute(migration);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
