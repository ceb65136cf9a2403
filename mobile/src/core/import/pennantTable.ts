import { CATALOG, type MedicationForm } from '../catalog/catalog';
import {
  CSV_COLUMNS,
  CUSTOM_MARKER,
  SITE_LABELS,
  toLabel,
  unescapeText,
  type CsvColumnName,
} from '../csvFormat';
import { OTHER_MEDICATION_ID } from '../records/medication';
import { METRIC_TYPES } from '../records/metric';
import { SHOT_SITES } from '../records/shot';
import { STANDARD_SIDE_EFFECT_KINDS } from '../records/sideEffect';
import type { Timestamp } from '../timestamp';
import { parseNumberCell } from './amounts';
import { joinNote, normalizeToken, toLookupKey } from './cellText';
import { findColumn, getCell, type Column } from './columns';
import type { FileDateTime } from './dateCell';
import type { ValueSource } from './importTypes';
import { createOffsetTimestamp, resolveTimestamp } from './localTime';
import { readMetricCell } from './readMetric';
import type { RecordCollector } from './recordCollector';
import { forEachDatedRow } from './rowDates';
import type { Table, TableFormat } from './table';
import type { Task } from './task';
import { parseTimeCell, parseUtcOffset } from './timeCell';

interface Row {
  collector: RecordCollector;
  cells: Record<CsvColumnName, ValueSource>;
  dateTime: FileDateTime;
}

const IDENTIFYING_KEYS = ['record', 'name', 'value'];

function hasLabel({ text }: ValueSource, label: string): boolean {
  return normalizeToken(text).toLowerCase() === label.toLowerCase();
}

/** Returns the item that the row names, unless the row marks the name as the user's own. */
function findNamedItem<Item>(
  { cells }: Row,
  items: readonly Item[],
  getLabel: (item: Item) => string,
): Item | undefined {
  if (hasLabel(cells.Custom, CUSTOM_MARKER)) return undefined;
  return items.find((item) => hasLabel(cells.Name, getLabel(item)));
}

/** Returns null, and reports the cell, when the time or the zone is unreadable. */
function readTimestamp({ collector, cells, dateTime }: Row): Timestamp | null {
  const zoneCell = cells['Time zone'];
  const time = cells.Time.text === '' ? dateTime.time : parseTimeCell(cells.Time.text);
  if (!time && cells.Time.text !== '') {
    collector.skipValue(cells.Time, 'unreadable_time');
    return null;
  }
  // A row added by hand may lack its time or zone.
  if (!time || zoneCell.text === '') {
    return resolveTimestamp({ date: dateTime.date, time }, collector.options.now);
  }
  const offset = parseUtcOffset(zoneCell.text.replace(/^utc/i, ''));
  if (offset !== null) return createOffsetTimestamp(dateTime.date, time.secondOfDay, offset);
  collector.skipValue(zoneCell, 'unreadable_time');
  return null;
}

/** The result is NaN for text that is not a number, so that the record's schema rejects it. */
function readNumber({ text }: ValueSource): number {
  return parseNumberCell(text) ?? NaN;
}

function readNote({ cells }: Row): string | null {
  return joinNote([unescapeText(cells.Note.text)]);
}

function readShot(row: Row, form: MedicationForm): void {
  const { collector, cells } = row;
  const site = SHOT_SITES.find((candidate) => hasLabel(cells.Site, SITE_LABELS[candidate]));
  if (!site) return collector.skipValue(cells.Site, 'unreadable_value');
  if (!hasLabel(cells.Unit, 'mg')) return collector.skipValue(cells.Unit, 'unreadable_dose');
  const timestamp = readTimestamp(row);
  if (!timestamp) return;
  const medication = findNamedItem(row, CATALOG, ({ name }) => name);
  collector.addShot(cells.Name, {
    medicationId: medication?.id ?? OTHER_MEDICATION_ID,
    customName: medication ? null : unescapeText(cells.Name.text),
    form: medication?.form ?? form,
    doseMg: readNumber(cells.Value),
    takenAt: timestamp.epochMs,
    utcOffsetMinutes: timestamp.utcOffsetMinutes,
    localDate: timestamp.localDate,
    site,
    pain: cells.Pain.text === '' ? null : readNumber(cells.Pain),
    note: readNote(row),
  });
}

function readSideEffect(row: Row): void {
  const { collector, cells } = row;
  const timestamp = readTimestamp(row);
  if (!timestamp) return;
  collector.addSideEffect(cells.Name, {
    kind: findNamedItem(row, STANDARD_SIDE_EFFECT_KINDS, toLabel) ?? unescapeText(cells.Name.text),
    severity: readNumber(cells.Severity),
    occurredAt: timestamp.epochMs,
    utcOffsetMinutes: timestamp.utcOffsetMinutes,
    localDate: timestamp.localDate,
    note: readNote(row),
  });
}

function readMetric(row: Row): void {
  const { collector, cells, dateTime } = row;
  const type = findNamedItem(row, METRIC_TYPES, toLabel);
  if (!type) return collector.skipValue(cells.Name, 'unreadable_value');
  const source = { ...cells.Value, columnName: cells.Name.text };
  readMetricCell(collector, { type, source, unit: cells.Unit.text || null, dateTime });
  if (cells.Note.text !== '') collector.skipValue(cells.Note, 'note_without_entry');
}

function readRow(row: Row): void {
  const recordCell = row.cells.Record;
  if (hasLabel(recordCell, 'Shot')) readShot(row, 'injection');
  else if (hasLabel(recordCell, 'Pill')) readShot(row, 'oral');
  else if (hasLabel(recordCell, 'Metric')) readMetric(row);
  else if (hasLabel(recordCell, 'Side effect')) readSideEffect(row);
  else row.collector.skipValue(recordCell, 'unreadable_value');
}

function* readPennantTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]> {
  const columns = CSV_COLUMNS.map((name) => findColumn(table.columns, [toLookupKey(name)]));
  yield* forEachDatedRow(collector, table, (csvRow, dateTime) => {
    if (!dateTime) return;
    const entries = CSV_COLUMNS.map((name, index) => [name, getCell(csvRow, columns[index])]);
    readRow({ collector, cells: Object.fromEntries(entries) as Row['cells'], dateTime });
  });
  return columns;
}

export const pennantTableFormat: TableFormat = {
  format: 'pennant',
  matchesHeader: (columns) => IDENTIFYING_KEYS.every((key) => findColumn(columns, [key])),
  readTable: readPennantTable,
};
