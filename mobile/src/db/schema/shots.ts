import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Shot } from '@/core/records/shot';

export const shotTable = sqliteTable(
  'shots',
  {
    id: text().primaryKey(),
    medicationId: text().notNull(),
    customName: text(),
    form: text().$type<Shot['form']>().notNull(),
    doseMg: real().notNull(),
    takenAt: integer().notNull(),
    utcOffsetMinutes: integer().notNull(),
    localDate: text().notNull(),
    site: text().$type<Shot['site']>().notNull(),
    pain: integer(),
    note: text(),
    importId: text(),
  },
  (table) => [
    index('shots_taken_at').on(table.takenAt),
    index('shots_local_date').on(table.localDate, table.takenAt),
    index('shots_medication').on(table.medicationId, table.takenAt),
    index('shots_site').on(table.site, table.takenAt),
  ],
);
