import type { DateRange } from '@/core/dates';
import { countRecords, getDateRange, type RecordCounts } from '@/core/import/importSummary';
import type { ImportAnalysis, ImportOptions, SkippedRow } from '@/core/import/importTypes';
import { analyzeImportFile } from '@/core/import/parseImportFile';
import type { Database } from '@/db/database';

import { loadNewRecords } from './loadNewRecords';
import { createTimeSlicer } from './timeSlicer';

export interface ImportPreview {
  analysis: ImportAnalysis;
  /** `counts` and `dateRange` describe only the records that the import would add. */
  counts: RecordCounts;
  dateRange: DateRange | null;
  duplicateCount: number;
  /** The file's problems, followed by its entries that Pennant already has. */
  skippedRows: SkippedRow[];
}

/** Parses `text` and compares it with the database, without writing or blocking the thread. */
export async function previewImport(
  database: Database,
  text: string,
  options: ImportOptions,
): Promise<ImportPreview> {
  const timeSlicer = createTimeSlicer();
  const analysis = await timeSlicer.runTask(analyzeImportFile(text, options));
  const newRecords = await database.read((db) => loadNewRecords(db, analysis, timeSlicer));
  const duplicateRows = newRecords.duplicates
    .sort((first, second) => first.rowNumber - second.rowNumber)
    .map(({ rowNumber, columnName, text: excerpt }): SkippedRow => {
      return { rowNumber, columnName, text: excerpt, reason: 'already_logged' };
    });
  return {
    analysis,
    counts: countRecords(newRecords),
    dateRange: getDateRange(newRecords),
    duplicateCount: duplicateRows.length,
    skippedRows: analysis.skippedRows.concat(duplicateRows),
  };
}
