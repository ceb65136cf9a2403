import { z } from 'zod/v3';

import { idSchema, isoDateSchema } from './fields';
import { medicationChoiceSchema } from './medication';

/** The user skipped the dose due on `date`, and any dose still missed before it. Not a shot. */
export const skippedDoseSchema = medicationChoiceSchema.and(
  z.object({
    id: idSchema,
    date: isoDateSchema,
  }),
);

export type SkippedDose = z.infer<typeof skippedDoseSchema>;
