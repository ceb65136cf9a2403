import { CATALOG } from './catalog/catalog';
import { MINUTE_MS, type LocalPosition } from './dates';
import { getMedicationName, OTHER_MEDICATION_ID } from './records/medication';
import { METRIC_TYPES, type MetricEntry } from './records/metric';
import { SHOT_SITES, type Shot, type ShotSite } from './records/shot';
import { isStandardKind, STANDARD_SIDE_EFFECT_KINDS, type SideEffect } from './records/sideEffect';
import {
  fromStoredValue,
  getDisplayUnit,
  roundToDigits,
  toStoredValue,
  type MetricUnit,
  type UnitPreferences,
} from './units';

export const CSV_COLUMNS = [
  'Record',
  'Date',
  'Time',
  'Time zone',
  'Name',
  'Custom',
  'Value',
  'Unit',
  'Site',
  'Pain',
  'Severity',
  'Note',
] as const;

/** An absent cell is empty. */
export type CsvRow = Partial<Record<(typeof CSV_COLUMNS)[number], string>>;

/** The fields that a row holds. They are not validated: an unreadable number is NaN. */
export type CsvRecord =
  | { type: 'shot'; fields: Omit<Shot, 'id' | 'importId'> }
  | { type: 'metric'; fields: Pick<MetricEntry, 'type' | 'value' | 'date'> }
  | { type: 'sideEffect'; fields: Omit<SideEffect, 'id' | 'importId'> };

const SITE_LABELS: Record<ShotSite, string> = {
  abd_l: 'Left abdomen',
  abd_r: 'Right abdomen',
  thigh_l: 'Left thigh',
  thigh_r: 'Right thigh',
  arm_l: 'Left arm',
  arm_r: 'Right arm',
  none: '',
};

const CUSTOM_MARKER = 'yes';
const TIME_ZONE_PATTERN = /^UTC([+-])(\d\d):(\d\d)$/;

/** Text that already has apostrophes before a formula gets one more, so escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function unescapeText(cell = ''): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Converts `food_noise` to `Food noise`. */
function toLabel(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replace(/_/g, ' ');
}

function toTimeCells(epochMs: number, { utcOffsetMinutes, localDate }: LocalPosition): CsvRow {
  const offset = new Date(Math.abs(utcOffsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return {
    Date: localDate,
    Time: new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 19),
    'Time zone': `UTC${utcOffsetMinutes < 0 ? '-' : '+'}${offset}`,
  };
}

export function toShotRow(shot: Shot): CsvRow {
  return {
    Record: shot.form === 'oral' ? 'Pill' : 'Shot',
    ...toTimeCells(shot.takenAt, shot),
    Name: escapeText(getMedicationName(shot)),
    Custom: shot.customName === null ? '' : CUSTOM_MARKER,
    Value: String(shot.doseMg),
    Unit: 'mg',
    Site: SITE_LABELS[shot.site],
    Pain: String(shot.pain ?? ''),
    Note: escapeText(shot.note ?? ''),
  };
}

/** Writes the value in the user's unit, rounded only where rounding loses nothing. */
export function toMetricRow({ type, value, date }: MetricEntry, units: UnitPreferences): CsvRow {
  const unit = getDisplayUnit(type, units);
  const exactValue = fromStoredValue(value, unit);
  const roundedValue = roundToDigits(exactValue, 4);
  return {
    Record: 'Metric',
    Date: date,
    Name: toLabel(type),
    Value: String(toStoredValue(roundedValue, unit) === value ? roundedValue : exactValue),
    Unit: unit,
  };
}

export function toSideEffectRow(sideEffect: SideEffect): CsvRow {
  const { kind } = sideEffect;
  return {
    Record: 'Side effect',
    ...toTimeCells(sideEffect.occurredAt, sideEffect),
    Name: isStandardKind(kind) ? toLabel(kind) : escapeText(kind),
    Custom: isStandardKind(kind) ? '' : CUSTOM_MARKER,
    Severity: String(sideEffect.severity),
    Note: escapeText(sideEffect.note ?? ''),
  };
}

function parseNumber(cell = ''): number {
  return cell.trim() === '' ? NaN : Number(cell);
}

function parseTimeCells(row: CsvRow): LocalPosition & { epochMs: number } {
  const [, sign, hours, minutes] = TIME_ZONE_PATTERN.exec(row['Time zone'] ?? '') ?? [];
  const magnitude = parseNumber(hours) * 60 + parseNumber(minutes);
  const utcOffsetMinutes = sign === '-' ? 0 - magnitude : magnitude;
  const epochMs = Date.parse(`${row.Date}T${row.Time}Z`) - utcOffsetMinutes * MINUTE_MS;
  return { epochMs, utcOffsetMinutes, localDate: row.Date ?? '' };
}

function parseShotRow(row: CsvRow): CsvRecord | null {
  const site = SHOT_SITES.find((candidate) => SITE_LABELS[candidate] === (row.Site ?? ''));
  if (!site || row.Unit !== 'mg') return null;
  const medication = row.Custom ? undefined : CATALOG.find(({ name }) => name === row.Name);
  const { epochMs, ...position } = parseTimeCells(row);
  return {
    type: 'shot',
    fields: {
      medicationId: medication?.id ?? OTHER_MEDICATION_ID,
      customName: medication ? null : unescapeText(row.Name),
      form: row.Record === 'Pill' ? 'oral' : 'injection',
      doseMg: parseNumber(row.Value),
      takenAt: epochMs,
      ...position,
      site,
      pain: row.Pain ? parseNumber(row.Pain) : null,
      note: unescapeText(row.Note) || null,
    },
  };
}

function parseMetricRow(row: CsvRow): CsvRecord | null {
  const type = METRIC_TYPES.find((candidate) => toLabel(candidate) === row.Name);
  if (!type) return null;
  const validUnits: MetricUnit[] = [
    getDisplayUnit(type, { weightUnit: 'kg', waterUnit: 'ml' }),
    getDisplayUnit(type, { weightUnit: 'lb', waterUnit: 'oz' }),
  ];
  const unit = validUnits.find((candidate) => candidate === row.Unit);
  if (!unit) return null;
  const value = toStoredValue(parseNumber(row.Value), unit);
  return { type: 'metric', fields: { type, value, date: row.Date ?? '' } };
}

function parseSideEffectRow(row: CsvRow): CsvRecord {
  const standardKind = row.Custom
    ? undefined
    : STANDARD_SIDE_EFFECT_KINDS.find((kind) => toLabel(kind) === row.Name);
  const { epochMs, ...position } = parseTimeCells(row);
  return {
    type: 'sideEffect',
    fields: {
      kind: standardKind ?? unescapeText(row.Name),
      severity: parseNumber(row.Severity),
      occurredAt: epochMs,
      ...position,
      note: unescapeText(row.Note) || null,
    },
  };
}

/**
 * Expects `Date` as `YYYY-MM-DD`, `Time` as `HH:mm` or `HH:mm:ss` and `Value` with a decimal point.
 * Returns null when the record type, metric, site or unit is unknown.
 */
export function parseCsvRow(row: CsvRow): CsvRecord | null {
  if (row.Record === 'Shot' || row.Record === 'Pill') return parseShotRow(row);
  if (row.Record === 'Metric') return parseMetricRow(row);
  return row.Record === 'Side effect' ? parseSideEffectRow(row) : null;
}
