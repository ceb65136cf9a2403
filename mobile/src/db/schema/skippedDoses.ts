import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SkippedDose } from '@/core/records/skippedDose';

export const skippedDoseTable = sqliteTable(
  'skipped_doses',
  {
    id: text().primaryKey(),
    medicationId: text().notNull(),
    customName: text(),
    form: text().$type<SkippedDose['form']>().notNull(),
    date: text().notNull(),
  },
  (table) => [index('skipped_doses_date').on(table.date)],
);
