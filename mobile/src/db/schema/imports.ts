import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Holds at most one row: the last import, until it is undone or replaced. */
export const importTable = sqliteTable('imports', {
  id: text().primaryKey(),
  fileName: text().notNull(),
  importedAt: integer().notNull(),
});
