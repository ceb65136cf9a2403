import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { MetricType } from '@/core/records/metric';

export const metricTable = sqliteTable(
  'metric_entries',
  {
    id: text().primaryKey(),
    type: text().$type<MetricType>().notNull(),
    value: real().notNull(),
    date: text().notNull(),
    createdAt: integer().notNull(),
    importId: text(),
  },
  (table) => [
    index('metric_entries_date').on(table.date, table.type, table.value),
    index('metric_entries_type').on(table.type, table.date, table.value),
    uniqueIndex('metric_entries_one_weight_per_date')
      .on(table.date)
      .where(sql`type = 'weight'`),
  ],
);
