import { isEmptyCell } from './cellText';
import type { Column } from './columns';
import { ImportError } from './importError';
import { assertTextSize } from './importLimits';
import type {
  ImportAnalysis,
  ImportOptionName,
  ImportOptions,
  MetricDraft,
  ShotDraft,
  SideEffectDraft,
  SkippedRow,
} from './importTypes';
import { pennantTableFormat } from './pennantTable';
import { RecordCollector } from './recordCollector';
import { readShotsyJson } from './shotsyJson';
import { shotsyTableFormat } from './shotsyTable';
import { parseTable, type Table } from './table';
import { runTaskSync, type Task } from './task';
import { weightTableFormat } from './weightTable';

export interface ParsedImportFile {
  shots: ShotDraft[];
  metrics: MetricDraft[];
  sideEffects: SideEffectDraft[];
  skippedRows: SkippedRow[];
  /** While it is not empty, the records that depend on these options are left out. */
  requiredOptions: ImportOptionName[];
}

/** Most specific first: the first format that matches a header reads the file. */
const TABLE_FORMATS = [pennantTableFormat, shotsyTableFormat, weightTableFormat];

/** Reports each column that has a value and is not in `readColumns`. */
function* reportIgnoredColumns(
  collector: RecordCollector,
  { columns, dateColumn, rows }: Table,
  readColumns: (Column | undefined)[],
): Task<void> {
  const readIndexes = new Set([dateColumn, ...readColumns].map((column) => column?.index));
  for (const { cells } of rows) {
    yield;
    cells.forEach((text, index) => {
      if (readIndexes.has(index) || isEmptyCell(text)) return;
      collector.ignoreColumn(columns[index]?.name || `#${index + 1}`);
    });
  }
}

/** The pausable form of `parseImportFile`. Its result also locates each record in the file. */
export function* analyzeImportFile(text: string, options: ImportOptions): Task<ImportAnalysis> {
  assertTextSize(text);
  yield;
  // Concatenated exports have a byte order mark before each header.
  const content = text.replaceAll('\ufeff', '');
  const firstCharacter = /\S/.exec(content)?.[0];
  if (!firstCharacter) throw new ImportError('empty_file');
  if (firstCharacter === '{') return yield* readShotsyJson(content, options);

  const { tableFormat, table } = yield* parseTable(content, TABLE_FORMATS);
  const collector = new RecordCollector(tableFormat.format, options);
  for (const skippedRow of table.skippedRows) collector.skipValue(skippedRow, skippedRow.reason);
  const readColumns = yield* tableFormat.readTable(collector, table);
  yield* reportIgnoredColumns(collector, table, readColumns);
  return collector.buildAnalysis();
}

/**
 * Reads a Shotsy export, a scale's CSV file or Pennant's CSV export, recognized by its content.
 * Records are valid and in stored units. Throws an `ImportError` when the file cannot be read.
 */
export function parseImportFile(text: string, options: ImportOptions): ParsedImportFile {
  const analysis = runTaskSync(analyzeImportFile(text, options));
  return {
    shots: analysis.shots.map(({ record }) => record),
    metrics: analysis.metrics.map(({ record }) => record),
    sideEffects: analysis.sideEffects.map(({ record }) => record),
    skippedRows: analysis.skippedRows,
    requiredOptions: analysis.requiredOptions.map(({ name }) => name),
  };
}
