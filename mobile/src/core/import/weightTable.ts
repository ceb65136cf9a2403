import { LB_PER_STONE } from '../units';
import { isUnitOf, parseNumberCell } from './amounts';
import { isEmptyCell } from './cellText';
import { findColumn, findTimeColumn, getCell, WEIGHT_KEYS, type Column } from './columns';
import type { CsvRow } from './csvRows';
import type { FileDateTime } from './dateCell';
import type { ValueSource } from './importTypes';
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

/** Returns the column of pounds that follows a column of stone. */
function findPoundsColumn({ columns }: Table, weightColumn: Column | undefined) {
  if (!weightColumn || !/^st/i.test(weightColumn.unit ?? '')) return undefined;
  const column = columns[weightColumn.index + 1];
  return column && /^(?:lbs?|pounds)$/i.test(column.unit ?? column.key) ? column : undefined;
}

/** Joins whole stone and the remaining pounds. Pounds that repeat the whole weight are left out. */
function appendPounds(weightCell: ValueSource, poundsCell: ValueSource): ValueSource {
  const pounds = parseNumberCell(poundsCell.text);
  if (pounds === null || pounds >= LB_PER_STONE) return weightCell;
  return { ...weightCell, text: `${weightCell.text} st ${poundsCell.text} lb` };
}

/** An unquoted decimal comma splits a weight into two integers and adds a cell to the row. */
function isWeightSplit({ columns }: Table, { cells }: CsvRow, weightIndex: number): boolean {
  const parts = [cells[weightIndex] ?? '', cells[weightIndex + 1] ?? ''];
  return cells.length > columns.length && parts.every((part) => /^\d+$/.test(part));
}

function* readWeightTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]> {
  const weightColumn = findColumn(table.columns, WEIGHT_KEYS);
  const poundsColumn = findPoundsColumn(table, weightColumn);
  const unitColumn = findColumn(table.columns, UNIT_KEYS);
  const timeColumn = findTimeColumn(table.columns);
  const tableUnit = weightColumn?.unit ?? findPreambleUnit(table);
  const isUtc = hasUtcTimes(table, weightColumn);

  function getUnit(row: CsvRow): string | null {
    const { text } = getCell(row, unitColumn);
    if (isUnitOf('weight', text)) return text;
    return tableUnit ?? (isEmptyCell(text) ? null : text);
  }

  yield* forEachDatedRow(collector, table, (row, rowDateTime) => {
    const source = appendPounds(getCell(row, weightColumn), getCell(row, poundsColumn));
    if (isEmptyCell(source.text)) return collector.skipValue(source, 'missing_weight');
    if (weightColumn && isWeightSplit(table, row, weightColumn.index)) {
      return collector.skipValue(source, 'extra_cells');
    }
    const timeCell = getCell(row, timeColumn);
    const time = parseTimeCell(timeCell.text);
    if (!time && !isEmptyCell(timeCell.text)) {
      return collector.skipValue(timeCell, 'unreadable_time');
    }

    const dateTime = rowDateTime && { date: rowDateTime.date, time: time ?? rowDateTime.time };
    readMetricCell(collector, {
      type: 'weight',
      source,
      unit: getUnit(row),
      dateTime: dateTime && isUtc ? assumeUtc(dateTime) : dateTime,
    });
  });
  return [weightColumn, poundsColumn, unitColumn, timeColumn];
}

/** A scale's file. Its `Fat`, `Water` and `Protein` are body composition, so only weight is read. */
export const weightTableFormat: TableFormat = {
  format: 'weights',
  matchesHeader: (columns) => findColumn(columns, WEIGHT_KEYS) !== undefined,
  readTable: readWeightTable,
};
