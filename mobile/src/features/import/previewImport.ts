import type { DateRange } from '@/core/dates';
import { countRecords, getDateRange, type RecordCounts } from '@/core/import/importSummary';
import type { ImportAnalysis, ImportOptions, SkippedRow } from '@/core/import/importTypes';
import { analyzeImportFile } from '@/core/import/parseImportFile';
import { isStandardKind } from '@/core/records/sideEffect';
import type { Database } from '@/db/database';
import { createProgressTracker, type ProgressListener } from '@/features/transfer/progressTracker';

import { loadNewRecords } from './loadNewRecords';

export interface ImportPreview {
  analysis: ImportAnalysis;
  /** `counts` and `dateRange` describe only the records that the import would add. */
  counts: RecordCounts;
  dateRange: DateRange | null;
  duplicateCount: number;
  /** The side effects outside Pennant's list. In a Shotsy file, any column of scores gives one. */
  customKinds: string[];
  /** The file's problems, followed by its entries that Pennant already has. */
  skippedRows: SkippedRow[];
}

/** Parses `text` and compares it with the database, without writing or blocking the thread. */
export async function previewImport(
  database: Database,
  text: string,
  options: ImportOptions,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const tracker = createProgressTracker(onProgress);
  const analysis = await tracker.runTask(analyzeImportFile(text, options));
  const newRecords = await database.read((db) => loadNewRecords(db, analysis, tracker));
  const duplicateRows = newRecords.duplicates
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map((source): SkippedRow => ({ ...source, reason: 'already_logged' }));
  const kinds = new Set(newRecords.sideEffects.map(({ record }) => record.kind));
  return {
    analysis,
    counts: countRecords(newRecords),
    dateRange: getDateRange(newRecords),
    duplicateCount: duplicateRows.length,
    customKinds: [...kinds].filter((kind) => !isStandardKind(kind)),
    skippedRows: analysis.skippedRows.concat(duplicateRows),
  };
}
