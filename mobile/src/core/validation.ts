import type { ZodType } from 'zod/v3';

const VALIDATION_CODES = [
  'invalid',
  'number_required',
  'name_required',
  'name_too_long',
  'note_too_long',
  'dose_out_of_range',
  'pain_out_of_range',
  'severity_out_of_range',
  'weight_out_of_range',
  'interval_out_of_range',
  'lead_out_of_range',
  'negative_value',
  'value_too_large',
  'steps_out_of_range',
  'target_not_positive',
  'time_in_future',
  'date_in_future',
  'dose_count_out_of_range',
  'weekday_required',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

/** The first violated rule of each field, keyed by the field's dotted path. */
export type FieldErrors = Partial<Record<string, ValidationCode>>;

export class ValidationError extends Error {
  constructor(readonly fieldErrors: FieldErrors) {
    super(`Validation failed: ${JSON.stringify(fieldErrors)}`);
    this.name = 'ValidationError';
  }
}

/** Builds the zod parameters that make a check report `code`. */
export function reportAs(code: ValidationCode, fieldName?: string) {
  return fieldName === undefined ? { message: code } : { message: code, path: [fieldName] };
}

export function getFieldErrors(schema: ZodType, value: unknown): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of schema.safeParse(value).error?.issues ?? []) {
    const code = VALIDATION_CODES.find((candidate) => candidate === issue.message);
    fieldErrors[issue.path.join('.')] ??= code ?? 'invalid';
  }
  return fieldErrors;
}

/** Returns the parsed `value`, or throws a `ValidationError`. */
export function validateRecord<Output>(schema: ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw new ValidationError(getFieldErrors(schema, value));
  return result.data;
}
