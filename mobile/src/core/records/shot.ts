import { z } from 'zod/v3';

import { HOUR_MS } from '../dates';
import { reportAs } from '../validation';
import {
  createIntegerSchema,
  doseMgSchema,
  epochMsSchema,
  idSchema,
  importIdSchema,
  localPositionFields,
  noteSchema,
} from './fields';
import { medicationChoiceSchema } from './medication';

export const INJECTION_SITES = ['abd_l', 'abd_r', 'thigh_l', 'thigh_r', 'arm_l', 'arm_r'] as const;
export type InjectionSite = (typeof INJECTION_SITES)[number];

export const SHOT_SITES = [...INJECTION_SITES, 'none'] as const;
export type ShotSite = (typeof SHOT_SITES)[number];

export const MAX_PAIN = 10;

/** One dose, injected or swallowed. `pain` is null until the user rates it. */
export const shotSchema = medicationChoiceSchema.and(
  z.object({
    id: idSchema,
    doseMg: doseMgSchema,
    takenAt: epochMsSchema,
    ...localPositionFields,
    site: z.enum(SHOT_SITES),
    pain: createIntegerSchema(0, MAX_PAIN, 'pain_out_of_range').nullable(),
    note: noteSchema,
    importId: importIdSchema,
  }),
);

export type Shot = z.infer<typeof shotSchema>;

/** Adds the rule that applies at entry: a shot is at most one hour after `now`. */
export function createShotEntrySchema(now: Date) {
  const latestEpochMs = now.getTime() + HOUR_MS;
  return shotSchema.refine(
    (shot) => shot.takenAt <= latestEpochMs,
    reportAs('time_in_future', 'takenAt'),
  );
}
