import { z } from 'zod/v3';

import { weightKgSchema } from '@/core/records/fields';
import { getFieldErrors, type FieldErrors } from '@/core/validation';

const startWeightSchema = z.object({ startWeightKg: weightKgSchema.nullable() });

export function validateStartWeight(startWeightKg: number | null): FieldErrors {
  return getFieldErrors(startWeightSchema, { startWeightKg });
}
