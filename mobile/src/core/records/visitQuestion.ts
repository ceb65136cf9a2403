import * as z from 'zod/mini';

import { epochMsSchema, idSchema } from './fields';

/** Both limits keep the questions within their space in the provider report. */
export const MAX_QUESTION_COUNT = 6;
export const MAX_QUESTION_LENGTH = 160;

/** A question that the user wants to ask their provider. */
export const visitQuestionSchema = z.object({
  id: idSchema,
  text: z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_QUESTION_LENGTH)),
  createdAt: epochMsSchema,
});

export type VisitQuestion = z.infer<typeof visitQuestionSchema>;
