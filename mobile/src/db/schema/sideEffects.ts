import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sideEffectTable = sqliteTable(
  'side_effects',
  {
    id: text().primaryKey(),
    kind: text().notNull(),
    severity: integer().notNull(),
    occurredAt: integer().notNull(),
    utcOffsetMinutes: integer().notNull(),
    localDate: text().notNull(),
    note: text(),
    importId: text(),
  },
  (table) => [
    index('side_effects_occurred_at').on(table.occurredAt),
    index('side_effects_local_date').on(table.localDate, table.occurredAt),
    index('side_effects_kind').on(table.kind),
  ],
);
