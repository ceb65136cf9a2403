import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/connection';

const DATABASE_FILE_NAME = 'pennant.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  // A retry opens the database again. By default both handles share one connection, which Android
  // closes when the first handle is garbage-collected.
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  return {
    execute: (sql) => sqlite.execAsync(sql),
    async query(sql, parameters) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
