import { parseNumberCell } from './amounts';
import { isEmptyCell } from './cellText';
import { findColumn, findTimeColumn, getCell, type Column } from './columns';
import type { CsvRow } from './csvRows';
import type { FileDateTime } from './dateCell';
import { readMetricCell } from './readMetric';
import type { RecordCollector } from './recordCollector';
import { forEachDatedRow } from './rowDates';
import {
  addShotsyDay,
  findMetricType,
  findStandardKind,
  MAX_SYMPTOM_SCORE,
  type ShotsySymptom,
} from './shotsyEntries';
import { readShotCells, type ShotColumns } from './shotsyShotCells';
import type { Table, TableFormat } from './table';
import type { Task } from './task';
import { METRIC_TYPES, type MetricType } from '../records/metric';

const SHOT_KEYS = ['shot', 'jab'];

/** Headers that a spreadsheet user adds over small numbers that are not symptom scores. */
const NON_SYMPTOM_PATTERN =
  /^(?:#|(?:(?:shot|jab|row) )?(?:no|nr|number|count)\.?|id|index|row|day|week|month|dose|avg level|unnamed.*|column ?\d*|\d*)$/i;

function findShotColumns(columns: Column[]): ShotColumns {
  return {
    shot: findColumn(columns, SHOT_KEYS),
    time: findTimeColumn(columns),
    site: findColumn(columns, ['site', 'injection site']),
    pain: findColumn(columns, ['pain level', 'pain']),
    taken: findColumn(columns, ['taken']),
    note: findColumn(columns, ['shot notes', 'jab notes']),
  };
}

/** Returns the first column of each metric, in an order that does not depend on the file's. */
function findMetricColumns(columns: Column[]): Map<MetricType, Column> {
  const columnsByType = new Map<MetricType, Column>();
  for (const type of METRIC_TYPES) {
    const column = columns.find(({ key }) => findMetricType(key) === type);
    if (column) columnsByType.set(type, column);
  }
  return columnsByType;
}

function isSymptomScore(text: string): boolean {
  const score = parseNumberCell(text);
  return score !== null && Number.isInteger(score) && score >= 0 && score <= MAX_SYMPTOM_SCORE;
}

/** An unknown column is a custom symptom when at least half of its values are scores. */
function* findSymptomColumns(candidates: Column[], rows: CsvRow[]): Task<Map<number, Column>> {
  const scoreBalances = new Map<number, number>();
  for (const { cells } of rows) {
    yield;
    for (const { index } of candidates) {
      if (index >= cells.length) break;
      const text = cells[index] ?? '';
      if (isEmptyCell(text)) continue;
      scoreBalances.set(index, (scoreBalances.get(index) ?? 0) + (isSymptomScore(text) ? 1 : -1));
    }
  }
  const symptomColumns = candidates.filter(
    ({ index, name, key, unit }) =>
      findStandardKind(key) !== undefined ||
      (unit === null && !NON_SYMPTOM_PATTERN.test(name) && (scoreBalances.get(index) ?? 0) >= 0),
  );
  return new Map(symptomColumns.map((column) => [column.index, column]));
}

function readSymptomCells(
  collector: RecordCollector,
  row: CsvRow,
  columnsByIndex: Map<number, Column>,
  { date }: FileDateTime,
): ShotsySymptom[] {
  const symptoms: ShotsySymptom[] = [];
  row.cells.forEach((text, index) => {
    const column = columnsByIndex.get(index);
    if (!column || isEmptyCell(text)) return;
    const source = getCell(row, column);
    const score = parseNumberCell(text);
    if (score === null) return collector.skipValue(source, 'unreadable_number');
    const name = column.unit === null ? column.name : column.key;
    symptoms.push({ source, name, score, dateTime: { date, time: null } });
  });
  // The order decides which side effect receives the day's note, so it ignores the column order.
  return symptoms.sort(
    (first, second) =>
      second.score - first.score || (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1),
  );
}

function* readShotsyTable(collector: RecordCollector, table: Table): Task<(Column | undefined)[]> {
  const shotColumns = findShotColumns(table.columns);
  const metricColumns = findMetricColumns(table.columns);
  const dayNoteColumn = findColumn(table.columns, ['day notes']);
  const knownColumns = [...Object.values(shotColumns), ...metricColumns.values(), dayNoteColumn];
  const symptomColumns = yield* findSymptomColumns(
    table.columns.filter(
      (column) => column.index !== table.dateColumn.index && !knownColumns.includes(column),
    ),
    table.rows,
  );

  yield* forEachDatedRow(collector, table, (row, dateTime) => {
    for (const [type, column] of metricColumns) {
      const source = getCell(row, column);
      if (isEmptyCell(source.text)) continue;
      readMetricCell(collector, { type, source, unit: column.unit, dateTime });
    }
    if (!dateTime) return;
    addShotsyDay(collector, {
      shots: readShotCells(collector, row, shotColumns, dateTime),
      symptoms: readSymptomCells(collector, row, symptomColumns, dateTime),
      note: getCell(row, dayNoteColumn),
    });
  });
  return [...knownColumns, ...symptomColumns.values()];
}

export const shotsyTableFormat: TableFormat = {
  format: 'shotsy',
  matchesHeader: (columns) => findColumn(columns, [...SHOT_KEYS, 'recorded weight']) !== undefined,
  readTable: readShotsyTable,
};
