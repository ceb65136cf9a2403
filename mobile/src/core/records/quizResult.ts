import { z } from 'zod/v3';

import { epochMsSchema, idSchema } from './fields';

const SAFETY_OPTIONS = ['no', 'yes', 'unsure'] as const;

/** The options of each question, with questions and options in display order. */
export const QUIZ_OPTIONS = {
  aim: ['weight', 'diabetes', 'both'],
  form: ['injection', 'oral', 'any'],
  frequency: ['weekly', 'daily', 'any'],
  stomach: ['steady', 'sensitive', 'gastroparesis'],
  conditions: ['heart', 'sleep_apnea', 'kidney', 'liver'],
  thyroid: SAFETY_OPTIONS,
  allergy: SAFETY_OPTIONS,
  pregnancy: SAFETY_OPTIONS,
} as const;

export type QuizQuestion = keyof typeof QUIZ_OPTIONS;
export type QuizOption<Question extends QuizQuestion> = (typeof QUIZ_OPTIONS)[Question][number];

export const quizAnswersSchema = z.object({
  aim: z.enum(QUIZ_OPTIONS.aim),
  form: z.enum(QUIZ_OPTIONS.form),
  frequency: z.enum(QUIZ_OPTIONS.frequency),
  stomach: z.enum(QUIZ_OPTIONS.stomach),
  conditions: z.array(z.enum(QUIZ_OPTIONS.conditions)),
  thyroid: z.enum(QUIZ_OPTIONS.thyroid),
  allergy: z.enum(QUIZ_OPTIONS.allergy),
  pregnancy: z.enum(QUIZ_OPTIONS.pregnancy),
});

export type QuizAnswers = z.infer<typeof quizAnswersSchema>;

/** `ranking` holds medication ids, best match first. */
export const quizResultSchema = z.object({
  id: idSchema,
  answers: quizAnswersSchema,
  ranking: z.array(idSchema),
  createdAt: epochMsSchema,
});

export type QuizResult = z.infer<typeof quizResultSchema>;
