import { z } from 'zod/v3';

import type { IsoDate } from '../dates';
import { reportAs } from '../validation';
import { createIntegerSchema, epochMsSchema, idSchema, isoDateSchema } from './fields';
import { medicationChoiceSchema } from './medication';

export const SUPPLY_CONTAINERS = [
  'single_dose',
  'multi_dose_pen',
  'multi_dose_vial',
  'bottle',
] as const;
export type SupplyContainer = (typeof SUPPLY_CONTAINERS)[number];

export const MAX_SUPPLY_DOSE_COUNT = 365;
const MAX_REFILL_LEAD_DAYS = 30;

/** A box of single doses, a multi-dose pen or vial, or a bottle. Doses left derive from shots. */
export const supplySchema = medicationChoiceSchema.and(
  z.object({
    id: idSchema,
    container: z.enum(SUPPLY_CONTAINERS),
    doseCount: createIntegerSchema(1, MAX_SUPPLY_DOSE_COUNT, 'dose_count_out_of_range'),
    /** Shots taken from this instant on can draw from the supply. */
    countedFrom: epochMsSchema,
    /** The first use as the user entered it. When null, the first shot drawn is the first use. */
    openedOn: isoDateSchema.nullable(),
    expiresOn: isoDateSchema.nullable(),
    /** Null turns the refill reminder off. */
    refillLeadDays: createIntegerSchema(1, MAX_REFILL_LEAD_DAYS, 'invalid').nullable(),
    createdAt: epochMsSchema,
  }),
);

export type Supply = z.infer<typeof supplySchema>;

/** Adds the rule that applies at entry: the first use is not after `today`. */
export function createSupplyEntrySchema(today: IsoDate) {
  return supplySchema.refine(
    ({ openedOn }) => openedOn === null || openedOn <= today,
    reportAs('date_in_future', 'openedOn'),
  );
}
