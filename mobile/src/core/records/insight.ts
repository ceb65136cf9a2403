import { z } from 'zod/v3';

import { createIntegerSchema, doseMgSchema, epochMsSchema, idSchema } from './fields';
import { MAX_SEVERITY, STANDARD_SIDE_EFFECT_KINDS } from './sideEffect';

export const INSIGHT_TOPICS = ['after_dose', 'food', 'side_effects'] as const;
export type InsightTopic = (typeof INSIGHT_TOPICS)[number];

export const SUMMARY_DAY_COUNT = 14;
export const MAX_SUMMARY_SIDE_EFFECTS = 100;
export const MAX_DAYS_SINCE_DOSE = 36_500;
const MAX_ANSWER_LENGTH = 20_000;

/** Everything that an insight request sends besides its topic, in the server's field names. */
const insightSummarySchema = z.object({
  medication: idSchema.nullable(),
  last_dose_mg: doseMgSchema.nullable(),
  days_since_dose: createIntegerSchema(0, MAX_DAYS_SINCE_DOSE, 'invalid').nullable(),
  side_effects: z
    .array(
      z.object({
        kind: z.enum([...STANDARD_SIDE_EFFECT_KINDS, 'other']),
        severity: createIntegerSchema(1, MAX_SEVERITY, 'severity_out_of_range'),
        days_ago: createIntegerSchema(0, SUMMARY_DAY_COUNT, 'invalid'),
      }),
    )
    .max(MAX_SUMMARY_SIDE_EFFECTS),
});

export type InsightSummary = z.infer<typeof insightSummarySchema>;

/** A saved answer. `response` is Markdown. */
export const insightLogSchema = z.object({
  id: idSchema,
  topic: z.enum(INSIGHT_TOPICS),
  requestSummary: insightSummarySchema,
  response: z.string().min(1).max(MAX_ANSWER_LENGTH),
  createdAt: epochMsSchema,
});

export type InsightLog = z.infer<typeof insightLogSchema>;
