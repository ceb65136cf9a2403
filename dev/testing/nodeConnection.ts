import Sqlite from 'better-sqlite3';

import type { SqlConnection } from '@/db/connection';
import { openDatabase, type Database } from '@/db/database';

/** Opens real SQLite under Node, in memory unless `filePath` is given. */
export function createNodeConnection(filePath = ':memory:'): SqlConnection {
  const sqlite = new Sqlite(filePath);
  return {
    async execute(sql) {
      sqlite.exec(sql);
    },
    async query(sql, parameters) {
      const statement = sqlite.prepare<unknown[], unknown[]>(sql);
      if (statement.reader) return statement.raw().all(parameters);
      statement.run(parameters);
      return [];
    },
  };
}

export function openTestDatabase(filePath?: string): Promise<Database> {
  return openDatabase(createNodeConnection(filePath));
}
