import { z } from 'zod/v3';

import { ALL_DATES, type IsoDate } from '../dates';
import { reportAs, type ValidationCode } from '../validation';

export const MIN_WEIGHT_KG = 20;
export const MAX_WEIGHT_KG = 400;
export const MAX_DOSE_MG = 50;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

export const numberSchema = z
  .number(reportAs('number_required'))
  .finite(reportAs('value_too_large'));

export function createIntegerSchema(min: number, max: number, code: ValidationCode) {
  const report = reportAs(code);
  return numberSchema.int(report).gte(min, report).lte(max, report);
}

export const idSchema = z.string().min(1).max(64);

export const isoDateSchema = z
  .string()
  .date()
  .refine((date) => date >= ALL_DATES.from);

export const epochMsSchema = createIntegerSchema(
  Date.parse(ALL_DATES.from),
  Date.parse(ALL_DATES.to),
  'invalid',
);

export const localPositionFields = {
  utcOffsetMinutes: numberSchema.gte(-16 * 60).lte(16 * 60),
  localDate: isoDateSchema,
};

export const nameSchema = z
  .string(reportAs('name_required'))
  .trim()
  .min(1, reportAs('name_required'))
  .max(MAX_NAME_LENGTH, reportAs('name_too_long'));

export const noteSchema = z.string().max(MAX_NOTE_LENGTH, reportAs('note_too_long')).nullable();

export const weightKgSchema = numberSchema
  .gte(MIN_WEIGHT_KG, reportAs('weight_out_of_range'))
  .lte(MAX_WEIGHT_KG, reportAs('weight_out_of_range'));

export const doseMgSchema = numberSchema
  .gt(0, reportAs('dose_out_of_range'))
  .lte(MAX_DOSE_MG, reportAs('dose_out_of_range'));

/** The import that created a record; null once the record is entered or edited in the app. */
export const importIdSchema = idSchema.nullable();

/** Converts typed text to a stored note: trimmed, and null when empty. */
export function toNote(text: string): string | null {
  return text.trim() || null;
}

/** Returns `value` if it is a valid date. For route parameters, which a deep link can set freely. */
export function parseOptionalDate(value: unknown): IsoDate | undefined {
  return isoDateSchema.safeParse(value).data;
}
