import { isEmptyCell } from './cellText';
import { findColumn, findTimeColumn, getCell, WEIGHT_KEYS, type Column } from './columns';
import type { FileDateTime } from './dateCell';
import { readMetricCell } from './readMetric';
import type { RecordCollector } from './recordCollector';
import { forEachDatedRow } from './rowDates';
import type { Table, TableFormat } from './table';
import type { Task } from './task';
import { parseTimeCell } from './timeCell';

const UNIT_KEYS = ['unit', 'units', 'weight unit'];

/** Libra states its unit above the header, as `#Units:kg`. */
function findPreambleUnit({ preamble }: Table): string | null {
  for (const { cells } of preamble) {
    const [, unit] = /^#? ?units? ?: ?([a-z]+)$/i.exec(cells[0]?.trim() ?? '') ?? [];
    if (unit) return unit;
  }
  return null;
}

/** Libra (`#date`) and Fitbit Takeout (`timestamp`, in grams) write UTC without saying so. */
function hasUtcTimes({ dateColumn }: Table, weightColumn: Column | undefined): boolean {
  return (
    dateColumn.name.startsWith('#') ||
    dateColumn.unit?.toLowerCase() === 'utc' ||
    (dateColumn.key === 'timestamp' && weightColumn?.unit === 'grams')
  );
}

function assumeUtc({ date, time }: FileDateTime): FileDateTime {
  return { date, time: time && { ...time, utcOffsetMinutes: time.utcOffsetMinutes ?? 0 } };
}

function* readWeightTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]> {
  const weightColumn = findColumn(table.columns, WEIGHT_KEYS);
  const unitColumn = findColumn(table.columns, UNIT_KEYS);
  const timeColumn = findTimeColumn(table.columns);
  const tableUnit = weightColumn?.unit ?? findPreambleUnit(table);
  const isUtc = hasUtcTimes(table, weightColumn);

  yield* forEachDatedRow(collector, table, (row, rowDateTime) => {
    const source = getCell(row, weightColumn);
    if (isEmptyCell(source.text)) return collector.skipValue(source, 'missing_weight');
    const timeCell = getCell(row, timeColumn);
    const time = parseTimeCell(timeCell.text);
    if (!time && !isEmptyCell(timeCell.text))
      return collector.skipValue(timeCell, 'unreadable_time');

    const dateTime = rowDateTime && { date: rowDateTime.date, time: time ?? rowDateTime.time };
    const rowUnit = getCell(row, unitColumn).text;
    readMetricCell(collector, {
      type: 'weight',
      source,
      unit: tableUnit ?? (isEmptyCell(rowUnit) ? null : rowUnit),
      dateTime: dateTime && isUtc ? assumeUtc(dateTime) : dateTime,
    });
  });
  return [weightColumn, unitColumn, timeColumn];
}

/** A scale's file. Its `Fat`, `Water` and `Protein` are body composition, so only weight is read. */
export const weightTableFormat: TableFormat = {
  format: 'weights',
  matchesHeader: (columns) => findColumn(columns, WEIGHT_KEYS) !== undefined,
  readTable: readWeightTable,
};
