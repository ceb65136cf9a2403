import { z } from 'zod/v3';

import { epochMsSchema, idSchema, isoDateSchema } from './fields';

const labelWarningSchema = z.object({ title: z.string(), text: z.string() });

export type LabelWarning = z.infer<typeof labelWarningSchema>;

/** A medication's warnings as the server last gave them. An empty list is never valid. */
export const cachedLabelSchema = z.object({
  medicationId: idSchema,
  warnings: z.array(labelWarningSchema).min(1),
  /** The date on which the text was last current with the label. */
  updatedOn: isoDateSchema,
  cachedAt: epochMsSchema,
});

export type CachedLabel = z.infer<typeof cachedLabelSchema>;
