import { addDays, DAYS_PER_WEEK, listDates, type DateRange, type IsoDate } from '@/core/dates';
import { summarizeMetric, summarizeMetrics, type MetricSummary } from '@/core/metricSummary';
import type { WeightPoint } from '@/core/records/metric';
import type { Shot } from '@/core/records/shot';
import type { Db } from '@/db/database';
import { findDailyTargets } from '@/db/goalRepository';
import { findFirstEntryDate } from '@/db/historyRepository';
import { listDailyTotals } from '@/db/metricRepository';
import { listShots } from '@/db/shotRepository';
import { summarizeSideEffects, type SideEffectSummary } from '@/db/sideEffectRepository';
import { findLatestWeight, listWeights } from '@/db/weightRepository';

export interface WeekMetric extends MetricSummary {
  /** One item for each date of the week; `total` is null when nothing was logged. */
  days: { date: IsoDate; total: number | null }[];
  previousDailyAverage: number | null;
}

export interface Week {
  range: DateRange;
  /** Whether `range` contains today. */
  isCurrent: boolean;
  shots: Shot[];
  weights: WeightPoint[];
  /** The last weight of the week before. */
  previousWeight: WeightPoint | null;
  metrics: WeekMetric[];
  sideEffects: SideEffectSummary[];
  previousSideEffectCount: number;
  hasEarlierEntries: boolean;
  hasEntries: boolean;
}

export function countEntries(summaries: readonly SideEffectSummary[]): number {
  return summaries.reduce((sum, { entryCount }) => sum + entryCount, 0);
}

export async function loadWeek(db: Db, range: DateRange, today: IsoDate): Promise<Week> {
  const previousRange = { from: addDays(range.from, -DAYS_PER_WEEK), to: addDays(range.from, -1) };
  const dailyTotals = await listDailyTotals(db, { from: previousRange.from, to: range.to });
  const dailyTargets = await findDailyTargets(db);
  const period = { dailyTotals, dailyTargets, range, today };
  const dates = listDates(range);
  const metrics = summarizeMetrics(period).map((summary) => {
    const totals = dailyTotals.filter(({ type }) => type === summary.type);
    const previousSummary = summarizeMetric(summary.type, { ...period, range: previousRange });
    return {
      ...summary,
      days: dates.map((date) => ({
        date,
        total: totals.find((day) => day.date === date)?.total ?? null,
      })),
      previousDailyAverage: previousSummary.dailyAverage,
    };
  });

  const shots = await listShots(db, range);
  const weights = await listWeights(db, range);
  const sideEffects = await summarizeSideEffects(db, range);
  const firstEntryDate = await findFirstEntryDate(db);
  return {
    range,
    isCurrent: today <= range.to,
    shots,
    weights,
    previousWeight: await findLatestWeight(db, previousRange),
    metrics,
    sideEffects,
    previousSideEffectCount: countEntries(await summarizeSideEffects(db, previousRange)),
    hasEarlierEntries: firstEntryDate !== null && firstEntryDate < range.from,
    hasEntries:
      shots.length + weights.length + sideEffects.length > 0 ||
      metrics.some(({ loggedDayCount }) => loggedDayCount > 0),
  };
}
