import * as z from 'zod/mini';

import { weightKgSchema } from '@/core/records/fields';
import { getFieldErrors, type FieldErrors } from '@/core/validation';

const startWeightSchema = z.object({ startWeightKg: z.nullable(weightKgSchema) });

export function validateStartWeight(startWeightKg: number | null): FieldErrors {
  return getFieldErrors(startWeightSchema, { startWeightKg });
}
