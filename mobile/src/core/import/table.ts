import { isKnownUnit } from './amounts';
import { isEmptyCell, toLookupKey } from './cellText';
import { findDateColumn, getCell, parseColumn, type Column } from './columns';
import {
  CHUNK_LENGTH,
  parseChunk,
  parseCsvRows,
  removeSpacesBeforeQuotes,
  type CsvRow,
} from './csvRows';
import { isDateCell } from './dateCell';
import { ImportError } from './importError';
import { assertRowCount } from './importLimits';
import type { ImportFormat, SkippedRow } from './importTypes';
import type { RecordCollector } from './recordCollector';
import type { Task } from './task';

export interface Table {
  columns: Column[];
  dateColumn: Column;
  /** The non-empty rows below the header, without the file's other sections. */
  rows: CsvRow[];
  /** The rows above the header. */
  preamble: CsvRow[];
  skippedRows: SkippedRow[];
}

export interface TableFormat {
  format: ImportFormat;
  matchesHeader(columns: Column[]): boolean;
  /** Collects the records of `table`. The result is the columns that it read. */
  readTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]>;
}

interface Header {
  tableFormat: TableFormat;
  delimiter: string;
  rowIndex: number;
  columns: Column[];
  dateColumn: Column;
}

const DELIMITERS = [',', ';', '\t'];

/** Returns the first row that is the header of a known format under any delimiter. */
function* findHeader(text: string, tableFormats: TableFormat[]): Task<Header | null> {
  const prefix = text.slice(0, CHUNK_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => ({
    delimiter,
    rows: parseChunk(removeSpacesBeforeQuotes(prefix, delimiter), delimiter),
  }));
  const rowCount = Math.max(...candidates.map(({ rows }) => rows.length));
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex += 1) {
    for (const { delimiter, rows } of candidates) {
      const cells = rows[rowIndex]?.cells ?? [];
      const columns = cells.map(parseColumn);
      const dateColumn = findDateColumn(columns);
      const tableFormat = dateColumn && tableFormats.find((entry) => entry.matchesHeader(columns));
      if (tableFormat) return { tableFormat, delimiter, rowIndex, columns, dateColumn };
    }
    yield;
  }
  return null;
}

function isBlankRow(row: CsvRow): boolean {
  return row.cells.every(isEmptyCell);
}

function toSkippedRow(row: CsvRow, reason: SkippedRow['reason']): SkippedRow {
  const text = row.cells.filter((cell) => !isEmptyCell(cell)).join(', ');
  return { rowNumber: row.rowNumber, columnName: '', text, reason };
}

function isRepeatedHeader(row: CsvRow, { columns }: Header): boolean {
  return columns.every(
    ({ name, index }) => toLookupKey(name) === toLookupKey(row.cells[index] ?? ''),
  );
}

/** Returns the number of non-empty cells, or 0 when `row` holds a number or a date. */
function countLabels(row: CsvRow | undefined, { dateColumn }: Header): number {
  if (!row || row.cells.some((cell) => /^\s*\d/.test(cell))) return 0;
  if (isDateCell(getCell(row, dateColumn).text)) return 0;
  return row.cells.filter((cell) => !isEmptyCell(cell)).length;
}

/** Whether the row at `index` is the header of another table, or the title above one. */
function isSectionStart(rows: CsvRow[], index: number, header: Header): boolean {
  const row = rows[index];
  if (!row || countLabels(row, header) === 0) return false;
  if (findDateColumn(row.cells.map(parseColumn))) return true;
  const previousRow = rows[index - 1];
  const followsBlankRow = previousRow !== undefined && isBlankRow(previousRow);
  return followsBlankRow && countLabels(rows[index + 1], header) > 1;
}

/** Takes units from a row directly below the header. Returns null when `row` is not such a row. */
function applyUnitRow(row: CsvRow | undefined, { columns }: Header): Column[] | null {
  if (!row || row.cells.some((cell) => /\d/.test(cell))) return null;
  const units = row.cells.map((cell) => cell.replace(/[()[\]]/g, '').trim());
  if (!units.some(isKnownUnit)) return null;
  return columns.map((column) => {
    const unit = units[column.index] ?? '';
    return isEmptyCell(unit) ? column : { ...column, unit: column.unit ?? unit };
  });
}

function* selectTableRows(allRows: CsvRow[], header: Header): Task<Table> {
  const preamble = allRows.slice(0, header.rowIndex);
  const columnsWithUnits = applyUnitRow(allRows[header.rowIndex + 1], header);
  const columns = columnsWithUnits ?? header.columns;
  const table: Table = {
    columns,
    dateColumn: header.dateColumn,
    rows: [],
    preamble,
    skippedRows: [],
  };

  const datedRow = preamble.find(({ cells }) => isDateCell(cells[0] ?? '') && cells[1]?.trim());
  if (datedRow) table.skippedRows.push(toSkippedRow(datedRow, 'other_section'));

  let isInOtherSection = false;
  const firstIndex = header.rowIndex + (columnsWithUnits ? 2 : 1);
  for (const [index, row] of allRows.entries()) {
    yield;
    if (index < firstIndex || isBlankRow(row)) continue;
    if (isRepeatedHeader(row, header)) {
      isInOtherSection = false;
    } else if (isInOtherSection) {
      continue;
    } else if (isSectionStart(allRows, index, header)) {
      isInOtherSection = true;
      table.skippedRows.push(toSkippedRow(row, 'other_section'));
    } else if (row.cells.slice(columns.length).some((cell) => !isEmptyCell(cell))) {
      // An unquoted delimiter, such as a decimal comma, has shifted the cells that follow it.
      table.skippedRows.push(toSkippedRow(row, 'extra_cells'));
    } else {
      table.rows.push(row);
    }
  }
  return table;
}

/** Finds the table in CSV `text`, whatever its delimiter and whatever surrounds it. */
export function* parseTable(
  text: string,
  tableFormats: TableFormat[],
): Task<{ tableFormat: TableFormat; table: Table }> {
  const csvText = text.replace(/\r\n?/g, '\n').trimEnd();
  yield;
  const header = yield* findHeader(csvText, tableFormats);
  if (!header) throw new ImportError(csvText.includes('\0') ? 'not_text' : 'unknown_format');

  const { delimiter } = header;
  const rows = yield* parseCsvRows(
    removeSpacesBeforeQuotes(csvText, delimiter),
    delimiter,
    (rowCount) => assertRowCount(rowCount - header.rowIndex - 1),
  );
  const table = yield* selectTableRows(rows, header);
  if (table.rows.length + table.skippedRows.length === 0) throw new ImportError('no_data_rows');
  return { tableFormat: header.tableFormat, table };
}
