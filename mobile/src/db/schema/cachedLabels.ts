import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { LabelWarning } from '@/core/records/cachedLabel';

export const cachedLabelTable = sqliteTable('cached_labels', {
  medicationId: text().primaryKey(),
  warnings: text({ mode: 'json' }).$type<LabelWarning[]>().notNull(),
  updatedOn: text().notNull(),
  cachedAt: integer().notNull(),
});
