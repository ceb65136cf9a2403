import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const visitQuestionTable = sqliteTable('visit_questions', {
  id: text().primaryKey(),
  text: text().notNull(),
  createdAt: integer().notNull(),
});
