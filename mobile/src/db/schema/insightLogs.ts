import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InsightSummary, InsightTopic } from '@/core/records/insight';

export const insightLogTable = sqliteTable(
  'insight_logs',
  {
    id: text().primaryKey(),
    topic: text().$type<InsightTopic>().notNull(),
    requestSummary: text({ mode: 'json' }).$type<InsightSummary>().notNull(),
    response: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('insight_logs_created_at').on(table.createdAt),
    index('insight_logs_topic').on(table.topic, table.createdAt),
  ],
);
