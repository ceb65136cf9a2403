import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/db/connection';

const DATABASE_FILE_NAME = 'pennant.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME);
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
