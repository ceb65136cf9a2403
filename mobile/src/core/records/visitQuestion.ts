import { z } from 'zod/v3';

import { epochMsSchema, idSchema } from './fields';

/** Both limits keep the questions within their space in the provider report. */
export const MAX_QUESTION_COUNT = 6;
export const MAX_QUESTION_LENGTH = 160;

/** A question that the user wants to ask their provider. */
export const visitQuestionSchema = z.object({
  id: idSchema,
  text: z.string().trim().min(1).max(MAX_QUESTION_LENGTH),
  createdAt: epochMsSchema,
});

export type VisitQuestion = z.infer<typeof visitQuestionSchema>;
