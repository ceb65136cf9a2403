import { and, asc, between, count, desc, eq, ne, sql } from 'drizzle-orm';

import type { DateRange, IsoDate } from '@/core/dates';
import type { DailyTotal } from '@/core/metricSummary';
import type { DailyMetricType, MetricEntry, MetricType } from '@/core/records/metric';

import type { Db } from './database';
import { metricTable } from './schema/metrics';

export async function upsertMetricEntry(db: Db, entry: MetricEntry): Promise<void> {
  await db
    .insert(metricTable)
    .values(entry)
    .onConflictDoUpdate({ target: metricTable.id, set: entry });
}

export async function deleteMetricEntryById(db: Db, id: string): Promise<void> {
  await db.delete(metricTable).where(eq(metricTable.id, id));
}

export async function findMetricEntryById(db: Db, id: string): Promise<MetricEntry | null> {
  const [entry] = await db.select().from(metricTable).where(eq(metricTable.id, id));
  return entry ?? null;
}

/** Returns the entries of `date` in the order they were created, of one `type` or of all. */
export function listMetricEntries(
  db: Db,
  date: IsoDate,
  { type, excludedId }: { type?: MetricType; excludedId?: string } = {},
): Promise<MetricEntry[]> {
  return db
    .select()
    .from(metricTable)
    .where(
      and(
        eq(metricTable.date, date),
        type && eq(metricTable.type, type),
        excludedId ? ne(metricTable.id, excludedId) : undefined,
      ),
    )
    .orderBy(asc(metricTable.createdAt));
}

/** Returns the values of the `limit` newest entries of `type`, newest first. */
export async function listNewestValues(db: Db, type: MetricType, limit: number): Promise<number[]> {
  const rows = await db
    .select({ value: metricTable.value })
    .from(metricTable)
    .where(eq(metricTable.type, type))
    .orderBy(desc(metricTable.date), desc(metricTable.createdAt))
    .limit(limit);
  return rows.map((row) => row.value);
}

/** Returns the dates in `range` that have an entry of any type. */
export async function listMetricDates(db: Db, range: DateRange): Promise<IsoDate[]> {
  const rows = await db
    .selectDistinct({ date: metricTable.date })
    .from(metricTable)
    .where(between(metricTable.date, range.from, range.to));
  return rows.map((row) => row.date);
}

/** Returns one row for each date in `range` and each daily metric logged on it, oldest first. */
export function listDailyTotals(db: Db, range: DateRange): Promise<DailyTotal[]> {
  return db
    .select({
      date: metricTable.date,
      type: sql<DailyMetricType>`${metricTable.type}`,
      total: sql<number>`sum(${metricTable.value})`,
      entryCount: count(),
    })
    .from(metricTable)
    .where(and(between(metricTable.date, range.from, range.to), ne(metricTable.type, 'weight')))
    .groupBy(metricTable.date, metricTable.type)
    .orderBy(metricTable.date);
}
