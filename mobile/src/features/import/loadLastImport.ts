import type { ImportBatch } from '@/core/records/importBatch';
import type { Db } from '@/db/database';
import { countImportedRecords, findLastImport } from '@/db/importRepository';

export interface LastImport extends ImportBatch {
  /** The records that an undo would remove. */
  recordCount: number;
}

/** Returns null when there is nothing to undo. */
export async function loadLastImport(db: Db): Promise<LastImport | null> {
  const importBatch = await findLastImport(db);
  if (!importBatch) return null;
  const recordCount = await countImportedRecords(db, importBatch.id);
  return recordCount === 0 ? null : { ...importBatch, recordCount };
}
