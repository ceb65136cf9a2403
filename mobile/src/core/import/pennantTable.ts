import { CSV_COLUMNS, parseCsvRow, type CsvRow as PennantRow } from '../csvFormat';
import { parseNumberCell } from './amounts';
import { joinNote, normalizeToken, toLookupKey } from './cellText';
import { findColumn, getCell, type Column } from './columns';
import type { FileDateTime } from './dateCell';
import type { ValueSource } from './importTypes';
import { resolveTimestamp } from './localTime';
import type { RecordCollector } from './recordCollector';
import { forEachDatedRow } from './rowDates';
import type { Table, TableFormat } from './table';
import type { Task } from './task';
import { formatSecondOfDay, parseTimeCell } from './timeCell';

type ColumnName = (typeof CSV_COLUMNS)[number];
type CellReader = (name: ColumnName) => ValueSource;

const NUMBER_COLUMNS = ['Value', 'Pain', 'Severity'] as const;
const IDENTIFYING_KEYS = ['record', 'name', 'value'];

function toSentenceCase(text: string): string {
  const token = normalizeToken(text);
  return token.charAt(0).toUpperCase() + token.slice(1).toLowerCase();
}

/** Restores the spelling of the export in the text cells that a spreadsheet may have changed. */
function normalizeTextCells(readCell: CellReader): PennantRow {
  const name = readCell('Name').text;
  const customMarker = readCell('Custom').text;
  return {
    Record: toSentenceCase(readCell('Record').text),
    'Time zone': readCell('Time zone').text.toUpperCase(),
    Name: customMarker ? name : toSentenceCase(name),
    Custom: customMarker,
    Unit: readCell('Unit').text.toLowerCase(),
    Site: toSentenceCase(readCell('Site').text),
    Note: joinNote([readCell('Note').text]) ?? '',
  };
}

function readRow(collector: RecordCollector, readCell: CellReader, rowDateTime: FileDateTime) {
  const row = { ...normalizeTextCells(readCell), Date: rowDateTime.date };
  for (const name of NUMBER_COLUMNS) {
    const cell = readCell(name);
    if (cell.text === '') continue;
    // Only a step count is large enough for a spreadsheet to group and never has a fraction.
    const value = parseNumberCell(cell.text, row.Unit === 'steps' ? Infinity : 0);
    if (value === null) return collector.skipValue(cell, 'unreadable_number');
    row[name] = String(value);
  }

  const timeCell = readCell('Time');
  const time = timeCell.text === '' ? rowDateTime.time : parseTimeCell(timeCell.text);
  if (!time && timeCell.text !== '') return collector.skipValue(timeCell, 'unreadable_time');

  const text = [row.Name, row.Value, row.Unit, row.Site].filter(Boolean).join(' ');
  const source = { ...readCell('Record'), columnName: '', text };
  const record = parseCsvRow({ ...row, Time: time ? formatSecondOfDay(time.secondOfDay) : '' });
  if (!record) return collector.skipValue(source, 'unreadable_value');
  if (record.type === 'metric') return collector.addMetric(source, record.fields, 0);

  const { fields } = record;
  const exportedEpochMs = 'takenAt' in fields ? fields.takenAt : fields.occurredAt;
  const isZoned = time !== null && row['Time zone'] !== '';
  if (isZoned && Number.isNaN(exportedEpochMs)) {
    return collector.skipValue(readCell('Time zone'), 'unreadable_time');
  }
  // A row added by hand may lack its time or zone.
  const { epochMs, ...position } = isZoned
    ? { epochMs: exportedEpochMs }
    : resolveTimestamp({ date: row.Date, time }, collector.options.now);
  if ('takenAt' in fields) collector.addShot(source, { ...fields, ...position, takenAt: epochMs });
  else collector.addSideEffect(source, { ...fields, ...position, occurredAt: epochMs });
}

function* readPennantTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]> {
  const columnsByName = new Map(
    CSV_COLUMNS.map((name) => [name, findColumn(table.columns, [toLookupKey(name)])]),
  );
  yield* forEachDatedRow(collector, table, (row, dateTime) => {
    if (dateTime) readRow(collector, (name) => getCell(row, columnsByName.get(name)), dateTime);
  });
  return [...columnsByName.values()];
}

export const pennantTableFormat: TableFormat = {
  format: 'pennant',
  matchesHeader: (columns) => IDENTIFYING_KEYS.every((key) => findColumn(columns, [key])),
  readTable: readPennantTable,
};
