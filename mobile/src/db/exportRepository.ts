import { asc, between, sql } from 'drizzle-orm';

import type { DateRange, IsoDate } from '@/core/dates';
import type { MetricEntry } from '@/core/records/metric';

import type { Db } from './database';
import { metricTable } from './schema/metrics';
import { shotTable } from './schema/shots';
import { sideEffectTable } from './schema/sideEffects';

/** Returns the first date of each month that has a shot, a metric or a side effect, ascending. */
export async function listMonthsWithEntries(db: Db): Promise<IsoDate[]> {
  const rows = await db.values<[string]>(sql`
    SELECT substr(${shotTable.localDate}, 1, 7) FROM ${shotTable}
    UNION SELECT substr(${metricTable.date}, 1, 7) FROM ${metricTable}
    UNION SELECT substr(${sideEffectTable.localDate}, 1, 7) FROM ${sideEffectTable}
    ORDER BY 1
  `);
  return rows.map(([month]) => `${month}-01`);
}

export function listMetricEntriesInRange(db: Db, range: DateRange): Promise<MetricEntry[]> {
  return db
    .select()
    .from(metricTable)
    .where(between(metricTable.date, range.from, range.to))
    .orderBy(asc(metricTable.date), asc(metricTable.createdAt));
}
