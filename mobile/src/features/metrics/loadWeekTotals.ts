import { getWeekRange, type IsoDate } from '@/core/dates';
import { countElapsedDays, summarizeMetrics, type MetricSummary } from '@/core/metricSummary';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { listDailyTotals } from '@/db/metricRepository';
import type { RecordQuery } from '@/features/runtime/recordQuery';

export interface WeekTotals {
  elapsedDayCount: number;
  summaries: MetricSummary[];
}

export async function loadWeekTotals(
  db: Db,
  today: IsoDate,
  firstWeekday: number,
): Promise<WeekTotals> {
  const range = getWeekRange(today, firstWeekday);
  const [dailyTotals, dailyTargets] = await Promise.all([
    listDailyTotals(db, range),
    findDailyTargets(db),
  ]);
  return {
    elapsedDayCount: countElapsedDays(range, today),
    summaries: summarizeMetrics({ dailyTotals, dailyTargets, range, today }),
  };
}

export function getWeekTotalsQuery(today: IsoDate, firstWeekday: number): RecordQuery<WeekTotals> {
  return {
    key: ['weekTotals', today, firstWeekday],
    recordKinds: ['metrics', 'goal'],
    load: (db) => loadWeekTotals(db, today, firstWeekday),
  };
}
