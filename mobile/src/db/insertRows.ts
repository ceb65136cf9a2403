import { getTableColumns } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';

const MAX_PARAMETERS_PER_STATEMENT = 3000;

/** Inserts `rows` in batches, calling `onProgress` with the number inserted after each batch. */
export async function insertRows<Table extends SQLiteTable>(
  db: Db,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
  onProgress?: (insertedCount: number) => void,
): Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  const batchSize = Math.floor(MAX_PARAMETERS_PER_STATEMENT / columnCount);
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    await db.insert(table).values(batch);
    onProgress?.(offset + batch.length);
  }
}
