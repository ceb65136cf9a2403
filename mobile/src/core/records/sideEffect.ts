import { z } from 'zod/v3';

import { reportAs } from '../validation';
import {
  createIntegerSchema,
  epochMsSchema,
  idSchema,
  importIdSchema,
  localPositionFields,
  nameSchema,
  noteSchema,
} from './fields';

export const STANDARD_SIDE_EFFECT_KINDS = [
  'nausea',
  'heartburn',
  'food_noise',
  'suppressed_appetite',
  'vomiting',
  'constipation',
  'diarrhea',
  'fatigue',
  'headache',
  'abdominal_pain',
  'injection_site_reaction',
] as const;
export type StandardSideEffectKind = (typeof STANDARD_SIDE_EFFECT_KINDS)[number];

export const MAX_SEVERITY = 5;

/** `kind` is a standard kind or the user's name for a custom one. */
export const sideEffectSchema = z.object({
  id: idSchema,
  kind: nameSchema,
  severity: createIntegerSchema(1, MAX_SEVERITY, 'severity_out_of_range'),
  occurredAt: epochMsSchema,
  ...localPositionFields,
  note: noteSchema,
  importId: importIdSchema,
});

export type SideEffect = z.infer<typeof sideEffectSchema>;

export function isStandardKind(kind: string): kind is StandardSideEffectKind {
  return STANDARD_SIDE_EFFECT_KINDS.some((standardKind) => standardKind === kind);
}

/** Adds the rule that applies at entry: the side effect is not after `now`. */
export function createSideEffectEntrySchema(now: Date) {
  const latestEpochMs = now.getTime();
  return sideEffectSchema.refine(
    (sideEffect) => sideEffect.occurredAt <= latestEpochMs,
    reportAs('time_in_future', 'occurredAt'),
  );
}
