import { getWeekRange, type IsoDate } from '@/core/dates';
import { countElapsedDays, summarizeMetrics, type MetricSummary } from '@/core/metricSummary';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { listDailyTotals } from '@/db/metricRepository';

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
  const dailyTotals = await listDailyTotals(db, range);
  const dailyTargets = await findDailyTargets(db);
  return {
    elapsedDayCount: countElapsedDays(range, today),
    summaries: summarizeMetrics({ dailyTotals, dailyTargets, range, today }),
  };
}
