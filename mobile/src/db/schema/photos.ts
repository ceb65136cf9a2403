import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const photoTable = sqliteTable(
  'photos',
  {
    id: text().primaryKey(),
    fileName: text().notNull(),
    takenOn: text().notNull(),
    weightKg: real(),
    createdAt: integer().notNull(),
  },
  (table) => [index('photos_taken_on').on(table.takenOn, table.createdAt)],
);
