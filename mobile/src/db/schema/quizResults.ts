import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { QuizAnswers } from '@/core/records/quizResult';

export const quizResultTable = sqliteTable('quiz_results', {
  id: text().primaryKey(),
  answers: text({ mode: 'json' }).$type<QuizAnswers>().notNull(),
  ranking: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer().notNull(),
});
