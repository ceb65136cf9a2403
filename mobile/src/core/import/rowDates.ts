import { isEmptyCell } from './cellText';
import { getCell } from './columns';
import type { CsvRow } from './csvRows';
import { parseDateCell, type FileDateTime } from './dateCell';
import type { DateOrder } from './importTypes';
import type { RecordCollector } from './recordCollector';
import type { Table } from './table';
import type { Task } from './task';

/** Only a date that does not begin with its year can depend on the order of day and month. */
const YEAR_FIRST_PATTERN = /^\d{4}/;

/** Returns the order that the dates prove, such as by a day above 12, unless they contradict. */
function* inferDateOrder({ rows, dateColumn }: Table): Task<DateOrder | undefined> {
  const provenOrders = new Set<DateOrder>();
  for (const row of rows) {
    yield;
    const { text } = getCell(row, dateColumn);
    if (YEAR_FIRST_PATTERN.test(text)) continue;
    const readings = parseDateCell(text);
    if (readings.day_first && !readings.month_first) provenOrders.add('day_first');
    if (readings.month_first && !readings.day_first) provenOrders.add('month_first');
  }
  return provenOrders.size === 1 ? [...provenOrders][0] : undefined;
}

/**
 * Calls `readRow` for each row that has a date, and reports the other rows. The date is null
 * while it depends on a `dateOrder` that neither the file nor the options give.
 */
export function* forEachDatedRow(
  collector: RecordCollector,
  table: Table,
  readRow: (row: CsvRow, dateTime: FileDateTime | null) => void,
): Task<void> {
  const dateOrder = (yield* inferDateOrder(table)) ?? collector.options.dateOrder;
  for (const row of table.rows) {
    yield;
    const cell = getCell(row, table.dateColumn);
    const readings = parseDateCell(cell.text);
    const { day_first: dayFirst, month_first: monthFirst } = readings;
    const isAmbiguous = dayFirst && monthFirst && dayFirst.date !== monthFirst.date;
    if (!isAmbiguous) {
      const dateTime = dayFirst ?? monthFirst;
      if (dateTime) readRow(row, dateTime);
      else collector.skipValue(cell, isEmptyCell(cell.text) ? 'missing_date' : 'unreadable_date');
    } else if (dateOrder) {
      readRow(row, readings[dateOrder]);
    } else {
      collector.requireOption('dateOrder', cell);
      readRow(row, null);
    }
  }
}
