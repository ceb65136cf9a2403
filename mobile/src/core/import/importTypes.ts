import type { MetricEntry } from '../records/metric';
import type { Shot } from '../records/shot';
import type { SideEffect } from '../records/sideEffect';
import type { WaterUnit } from '../units';
import type { ValidationCode } from '../validation';

export type DateOrder = 'day_first' | 'month_first';

/** The optional fields apply only where the file itself is ambiguous. */
export interface ImportOptions {
  now: Date;
  weightUnit?: 'kg' | 'lb';
  waterUnit?: WaterUnit | 'l';
  dateOrder?: DateOrder;
}

export type ImportOptionName = Exclude<keyof ImportOptions, 'now'>;

export type ImportFormat = 'shotsy' | 'weights' | 'pennant';

export type ShotDraft = Omit<Shot, 'id' | 'importId'>;
export type MetricDraft = Pick<MetricEntry, 'type' | 'value' | 'date'>;
export type SideEffectDraft = Omit<SideEffect, 'id' | 'importId'>;

/** Locates a value in the file. */
export interface ValueSource {
  /** The 1-based row as a spreadsheet numbers it, or the 1-based position in a JSON `days` array. */
  rowNumber: number;
  columnName: string;
  text: string;
}

export type SkipReason =
  | ValidationCode
  | 'already_logged'
  | 'duplicate_row'
  | 'extra_cells'
  | 'invalid_characters'
  | 'mismatched_shots'
  | 'missing_date'
  | 'missing_medication'
  | 'missing_weight'
  | 'not_taken'
  | 'note_without_entry'
  | 'other_section'
  | 'severity_out_of_scale'
  | 'superseded_weight'
  | 'unknown_unit'
  | 'unreadable_date'
  | 'unreadable_dose'
  | 'unreadable_number'
  | 'unreadable_time'
  | 'unreadable_value';

/** A row, or one entry of a row, that yields no record. */
export interface SkippedRow extends ValueSource {
  reason: SkipReason;
}

export interface SourcedRecord<Draft> {
  source: ValueSource;
  record: Draft;
}

export interface SourcedRecords {
  shots: SourcedRecord<ShotDraft>[];
  metrics: SourcedRecord<MetricDraft>[];
  sideEffects: SourcedRecord<SideEffectDraft>[];
}

/** An option that the file leaves ambiguous, with the first value that depends on it. */
export interface RequiredOption {
  name: ImportOptionName;
  example: ValueSource;
}

export interface ImportAnalysis extends SourcedRecords {
  format: ImportFormat;
  skippedRows: SkippedRow[];
  requiredOptions: RequiredOption[];
  /** The names of the columns that hold values but match no record field. */
  ignoredColumns: string[];
}
