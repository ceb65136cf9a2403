import { isUnitOf } from './amounts';
import { normalizeToken, splitWords } from './cellText';
import type { CsvRow } from './csvRows';
import type { ValueSource } from './importTypes';

export interface Column {
  index: number;
  /** The header as the file spells it. */
  name: string;
  /** The header's lower-case words, without its unit. */
  key: string;
  unit: string | null;
}

const DATE_KEYS = [
  'date',
  'datetime',
  'date time',
  'date and time',
  'time of measurement',
  'measurement date',
  'measurement time',
  'timestamp',
];
const TIME_KEYS = ['time'];

export const WEIGHT_KEYS = ['weight', 'recorded weight', 'body weight'];

/** Reads `Weight (kg)`, `Weight [kg]`, `weight grams` and `weight_in_kg` as a key and a unit. */
export function parseColumn(header: string, index: number): Column {
  const name = normalizeToken(header);
  const [, label = name, bracketText] = /^(.*?)[([](.+)[)\]]$/.exec(name) ?? [];
  const words = splitWords(label);
  const lastWord = words.at(-1) ?? '';
  if (!bracketText && words.length > 1 && isUnitOf('weight', lastWord)) {
    const key = words.slice(0, words.at(-2) === 'in' ? -2 : -1).join(' ');
    return { index, name, key, unit: lastWord };
  }
  return { index, name, key: words.join(' '), unit: bracketText?.trim() ?? null };
}

/** Returns the column of the first of `keys` that `columns` contains. */
export function findColumn(columns: Column[], keys: readonly string[]): Column | undefined {
  for (const key of keys) {
    const column = columns.find((candidate) => candidate.key === key);
    if (column) return column;
  }
  return undefined;
}

/** A lone `Time` column holds the date too. */
export function findDateColumn(columns: Column[]): Column | undefined {
  return findColumn(columns, [...DATE_KEYS, ...TIME_KEYS]);
}

export function findTimeColumn(columns: Column[]): Column | undefined {
  const timeColumn = findColumn(columns, TIME_KEYS);
  return timeColumn === findDateColumn(columns) ? undefined : timeColumn;
}

/** Returns the trimmed cell. Its text is empty when the file has no such column. */
export function getCell(row: CsvRow, column: Column | undefined): ValueSource {
  return {
    rowNumber: row.rowNumber,
    columnName: column?.name ?? '',
    text: (column && row.cells[column.index]?.trim()) ?? '',
  };
}
