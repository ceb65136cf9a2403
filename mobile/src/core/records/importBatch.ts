import { z } from 'zod/v3';

import { epochMsSchema, idSchema } from './fields';

/** One applied import. The records that it created carry `id` as their `importId`. */
export const importBatchSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  importedAt: epochMsSchema,
});

export type ImportBatch = z.infer<typeof importBatchSchema>;
