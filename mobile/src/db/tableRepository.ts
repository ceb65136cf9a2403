import { count, getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Db } from './database';
import { CACHE_TABLES, RECORD_TABLE_NAMES, RECORD_TABLES, type RecordTableName } from './tableList';

export type RowCounts = Record<RecordTableName, number>;

export async function countRecords(db: Db): Promise<RowCounts> {
  const entries: [RecordTableName, number][] = [];
  for (const name of RECORD_TABLE_NAMES) {
    const [row] = await db.select({ rowCount: count() }).from(RECORD_TABLES[name].table);
    entries.push([name, row?.rowCount ?? 0]);
  }
  return Object.fromEntries(entries) as RowCounts;
}

/** Passes every row of `table` to `onPage`, in insertion order. Only the last page can be short. */
export async function forEachRowPage(
  db: Db,
  table: SQLiteTable,
  pageSize: number,
  onPage: (rows: unknown[], pageIndex: number) => Promise<void>,
): Promise<void> {
  const rowId = sql<number>`rowid`;
  let lastRowId = 0;
  for (let pageIndex = 0; ; pageIndex += 1) {
    const results = await db
      .select({ rowId, row: getTableColumns(table) })
      .from(table)
      .where(gt(rowId, lastRowId))
      .orderBy(rowId)
      .limit(pageSize);
    const lastResult = results.at(-1);
    if (!lastResult) return;
    lastRowId = lastResult.rowId;
    const rows = results.map(({ row }) => row);
    await onPage(rows, pageIndex);
  }
}

export async function deleteRecordRows(db: Db): Promise<void> {
  for (const { table } of Object.values(RECORD_TABLES)) await db.delete(table);
}

export async function deleteAllRows(db: Db): Promise<void> {
  await deleteRecordRows(db);
  for (const table of CACHE_TABLES) await db.delete(table);
}
