import { parseNumberCell } from './amounts';
import { isEmptyCell, normalizeToken, toLookupKey } from './cellText';
import { getCell, type Column } from './columns';
import type { CsvRow } from './csvRows';
import type { FileDateTime } from './dateCell';
import type { SkippedRow, ValueSource } from './importTypes';
import type { RecordCollector } from './recordCollector';
import { detectForm, type ShotsyShot } from './shotsyEntries';
import { parseTimeCell } from './timeCell';

const DETAIL_FIELDS = ['time', 'site', 'pain', 'taken'] as const;

type ShotField = 'shot' | 'note' | (typeof DETAIL_FIELDS)[number];

export type ShotColumns = Record<ShotField, Column | undefined>;

const SHOT_SEPARATOR_PATTERN = /[|\n]/;

/** The name, then the dose in milligrams or micrograms. */
const SHOT_PATTERN = /^(.*?)[ ,:(-]*(\d+(?:[.,]\d+)?|[.,]\d+) ?(mg|mcg|[uμ]g)\)?$/i;

const TAKEN_KEYS = ['', 'yes', 'y', 'true', '1'];
const NOT_TAKEN_KEYS = ['no', 'n', 'false', '0'];

function parseShot(
  getValue: (field: ShotField) => ValueSource,
  rowDateTime: FileDateTime,
): ShotsyShot | SkippedRow {
  const source = getValue('shot');
  const taken = getValue('taken');
  const takenKey = toLookupKey(taken.text);
  if (NOT_TAKEN_KEYS.includes(takenKey)) return { ...source, reason: 'not_taken' };
  if (!TAKEN_KEYS.includes(takenKey) || (takenKey === '' && !isEmptyCell(taken.text))) {
    return { ...taken, reason: 'unreadable_value' };
  }

  const [, medicationName = '', doseText = '', doseUnit = ''] =
    SHOT_PATTERN.exec(normalizeToken(source.text)) ?? [];
  const isMicrograms = doseUnit.toLowerCase() !== 'mg';
  const dose = parseNumberCell(doseText, isMicrograms ? Infinity : 0);
  if (dose === null) return { ...source, reason: 'unreadable_dose' };
  if (medicationName === '') return { ...source, reason: 'missing_medication' };

  const timeCell = getValue('time');
  const time = parseTimeCell(timeCell.text);
  if (!time && !isEmptyCell(timeCell.text)) return { ...timeCell, reason: 'unreadable_time' };

  const painCell = getValue('pain');
  const pain = parseNumberCell(painCell.text);
  if (pain === null && !isEmptyCell(painCell.text)) {
    return { ...painCell, reason: 'unreadable_number' };
  }

  return {
    source,
    medicationName,
    form: detectForm(medicationName),
    doseMg: isMicrograms ? dose / 1000 : dose,
    dateTime: { date: rowDateTime.date, time: time ?? rowDateTime.time },
    siteText: getValue('site').text,
    pain,
    note: getValue('note').text,
  };
}

/** Returns one value for each shot, or null when the cell holds another number of values. */
function splitCell(row: CsvRow, column: Column | undefined, shotCount: number): string[] | null {
  const { text } = getCell(row, column);
  if (!column || text === '' || shotCount === 1) return [text];
  // The untrimmed cell keeps the position of an empty first or last value.
  const values = row.cells[column.index]?.split(SHOT_SEPARATOR_PATTERN) ?? [];
  return values.length === shotCount ? values.map((value) => value.trim()) : null;
}

/** Reads the shots of one row. Each shot column separates them by a line break or `|`. */
export function readShotCells(
  collector: RecordCollector,
  row: CsvRow,
  columns: ShotColumns,
  rowDateTime: FileDateTime,
): ShotsyShot[] {
  const shotCell = getCell(row, columns.shot);
  if (isEmptyCell(shotCell.text)) {
    const orphanCell = [getCell(row, columns.site), getCell(row, columns.note)].find(
      (cell) => !isEmptyCell(cell.text),
    );
    if (orphanCell) collector.skipValue(orphanCell, 'missing_medication');
    return [];
  }

  const shotTexts = shotCell.text.split(SHOT_SEPARATOR_PATTERN).map((text) => text.trim());
  const noteTexts = splitCell(row, columns.note, shotTexts.length);
  const textsByField = new Map<ShotField, string[]>([
    ['shot', shotTexts],
    // A note can contain a separator of its own; it then stays whole, with the first shot.
    ['note', noteTexts ?? [getCell(row, columns.note).text]],
  ]);
  for (const field of DETAIL_FIELDS) {
    const texts = splitCell(row, columns[field], shotTexts.length);
    if (!texts) {
      collector.skipValue(getCell(row, columns[field]), 'mismatched_shots');
      return [];
    }
    textsByField.set(field, texts);
  }

  return shotTexts.flatMap((_text, index) => {
    const result = parseShot(
      (field) => ({
        rowNumber: row.rowNumber,
        columnName: columns[field]?.name ?? '',
        text: textsByField.get(field)?.[index] ?? '',
      }),
      rowDateTime,
    );
    if (!('reason' in result)) return [result];
    collector.skipValue(result, result.reason);
    return [];
  });
}
