import { getTableColumns } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

const MAX_PARAMETERS_PER_STATEMENT = 3000;

/** Inserts `rows` in batches, since SQLite limits the parameters of a statement. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  const batchSize = Math.floor(MAX_PARAMETERS_PER_STATEMENT / columnCount);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    await db.insert(table).values(rows.slice(offset, offset + batchSize));
  }
}
