import { count, eq } from 'drizzle-orm';

import type { ImportBatch } from '@/core/records/importBatch';

import type { Db } from './database';
import { importTable } from './schema/imports';
import { metricTable } from './schema/metrics';
import { shotTable } from './schema/shots';
import { sideEffectTable } from './schema/sideEffects';

const RECORD_TABLES = [shotTable, metricTable, sideEffectTable];

export async function findLastImport(db: Db): Promise<ImportBatch | null> {
  const [importBatch] = await db.select().from(importTable);
  return importBatch ?? null;
}

export async function replaceLastImport(db: Db, importBatch: ImportBatch): Promise<void> {
  await db.delete(importTable);
  await db.insert(importTable).values(importBatch);
}

/** Counts the records of `importId` that have been neither edited nor deleted. */
export async function countImportedRecords(db: Db, importId: string): Promise<number> {
  let recordCount = 0;
  for (const table of RECORD_TABLES) {
    const [row] = await db
      .select({ rowCount: count() })
      .from(table)
      .where(eq(table.importId, importId));
    recordCount += row?.rowCount ?? 0;
  }
  return recordCount;
}

/** Deletes the import and its unedited records. */
export async function deleteImport(db: Db, importId: string): Promise<void> {
  for (const table of RECORD_TABLES) await db.delete(table).where(eq(table.importId, importId));
  await db.delete(importTable).where(eq(importTable.id, importId));
}
