import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Supply } from '@/core/records/supply';

export const supplyTable = sqliteTable('supplies', {
  id: text().primaryKey(),
  medicationId: text().notNull(),
  customName: text(),
  form: text().$type<Supply['form']>().notNull(),
  container: text().$type<Supply['container']>().notNull(),
  doseCount: integer().notNull(),
  countedFrom: integer().notNull(),
  openedOn: text(),
  expiresOn: text(),
  refillLeadDays: integer(),
  createdAt: integer().notNull(),
});
