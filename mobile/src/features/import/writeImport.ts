import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import { countRecords, getTotalCount, type RecordCounts } from '@/core/import/importSummary';
import type { SourcedRecord, SourcedRecords } from '@/core/import/importTypes';
import { replaceLastImport } from '@/db/importRepository';
import { insertRows } from '@/db/insertRows';
import { metricTable } from '@/db/schema/metrics';
import { shotTable } from '@/db/schema/shots';
import { sideEffectTable } from '@/db/schema/sideEffects';
import type { AppContext } from '@/features/runtime/appContext';
import { createProgressTracker, type ProgressListener } from '@/features/transfer/progressTracker';

import { loadNewRecords } from './loadNewRecords';

export interface ImportRequest {
  fileName: string;
  records: SourcedRecords;
  onProgress: ProgressListener;
}

/** Building one statement for this many rows fits in a time slice. */
const BATCH_SIZE = 200;

/**
 * Writes the records that the database lacks, in one transaction, and returns their counts.
 * An import that adds nothing leaves the previous import as the one to undo.
 */
export function writeImport(
  { database, clock, idGenerator }: Pick<AppContext, 'database' | 'clock' | 'idGenerator'>,
  { fileName, records, onProgress }: ImportRequest,
): Promise<RecordCounts> {
  return database.write(async (db) => {
    const newRecords = await loadNewRecords(db, records, createProgressTracker());
    const counts = countRecords(newRecords);
    const totalCount = getTotalCount(counts);
    if (totalCount === 0) return counts;

    const importId = idGenerator.createId();
    const importedAt = clock.now().getTime();
    const createIdentity = () => ({ id: idGenerator.createId(), importId });
    const tracker = createProgressTracker(onProgress, totalCount);

    async function insertDrafts<Table extends SQLiteTable, Draft>(
      table: Table,
      drafts: SourcedRecord<Draft>[],
      toRow: (draft: Draft) => SQLiteInsertValue<Table>,
    ): Promise<void> {
      for (let offset = 0; offset < drafts.length; offset += BATCH_SIZE) {
        const rows = drafts.slice(offset, offset + BATCH_SIZE).map(({ record }) => toRow(record));
        await insertRows(db, table, rows);
        await tracker.addWork(rows.length);
      }
    }

    await insertDrafts(shotTable, newRecords.shots, (shot) => ({ ...shot, ...createIdentity() }));
    await insertDrafts(metricTable, newRecords.metrics, (metric) => ({
      ...metric,
      ...createIdentity(),
      createdAt: importedAt,
    }));
    await insertDrafts(sideEffectTable, newRecords.sideEffects, (sideEffect) => ({
      ...sideEffect,
      ...createIdentity(),
    }));
    await replaceLastImport(db, { id: importId, fileName, importedAt });
    return counts;
  });
}
