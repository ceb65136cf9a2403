import { MINUTE_MS, type LocalPosition } from './dates';
import { getMedicationName } from './records/medication';
import type { MetricEntry } from './records/metric';
import type { Shot, ShotSite } from './records/shot';
import { isStandardKind, type SideEffect } from './records/sideEffect';
import {
  fromStoredValue,
  getDisplayUnit,
  roundToDigits,
  toStoredValue,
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

export type CsvColumnName = (typeof CSV_COLUMNS)[number];

/** An absent cell is empty. */
export type CsvRow = Partial<Record<CsvColumnName, string>>;

export const SITE_LABELS: Record<ShotSite, string> = {
  abd_l: 'Left abdomen',
  abd_r: 'Right abdomen',
  thigh_l: 'Left thigh',
  thigh_r: 'Right thigh',
  arm_l: 'Left arm',
  arm_r: 'Right arm',
  none: '',
};

export const CUSTOM_MARKER = 'yes';

/** Text that already has apostrophes before a formula gets one more, so escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

function escapeText(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

/** Converts `food_noise` to `Food noise`. */
export function toLabel(identifier: string): string {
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
