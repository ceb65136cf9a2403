import { z } from 'zod/v3';

import { reportAs } from '../validation';
import { epochMsSchema, numberSchema, weightKgSchema } from './fields';
import { DAILY_METRIC_TYPES, MAX_DAILY_STEPS, MAX_METRIC_VALUE } from './metric';

const dailyTargetSchema = numberSchema
  .gt(0, reportAs('target_not_positive'))
  .lte(MAX_METRIC_VALUE, reportAs('value_too_large'));

/** Each daily target is in the stored unit of its metric. */
export const goalSchema = z.object({
  targetWeightKg: weightKgSchema.nullable(),
  dailyTargets: z
    .record(z.enum(DAILY_METRIC_TYPES), dailyTargetSchema)
    .refine(
      (targets) => (targets.steps ?? 0) <= MAX_DAILY_STEPS,
      reportAs('steps_out_of_range', 'steps'),
    ),
  createdAt: epochMsSchema,
});

export type Goal = z.infer<typeof goalSchema>;
