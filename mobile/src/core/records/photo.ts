import { z } from 'zod/v3';

import type { IsoDate } from '../dates';
import { reportAs } from '../validation';
import { epochMsSchema, idSchema, isoDateSchema, weightKgSchema } from './fields';

/** Stores a file name, not a URI, because the iOS container path changes on each update. */
export const photoSchema = z.object({
  id: idSchema,
  fileName: z.string().regex(/^[\w-]{1,64}\.jpg$/),
  takenOn: isoDateSchema,
  weightKg: weightKgSchema.nullable(),
  createdAt: epochMsSchema,
});

export type Photo = z.infer<typeof photoSchema>;

/** Adds the rule that applies at entry: the date is not after `today`. */
export function createPhotoEntrySchema(today: IsoDate) {
  return photoSchema.refine(
    (photo) => photo.takenOn <= today,
    reportAs('date_in_future', 'takenOn'),
  );
}
