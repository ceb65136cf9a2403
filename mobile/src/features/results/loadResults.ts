import {
  ALL_DATES,
  DAYS_PER_WEEK,
  getTrailingRange,
  getWeekRange,
  type IsoDate,
} from '@/core/dates';
import type { DosePeriod } from '@/core/dosePeriods';
import { summarizeMetrics, type MetricSummary } from '@/core/metricSummary';
import {
  findPainBySite,
  findSideEffectPatterns,
  selectPatternShots,
  type SideEffectPattern,
  type SitePain,
} from '@/core/patterns';
import type { WeightPoint } from '@/core/records/metric';
import { summarizeWeeklySeverity, type WeekSeverity } from '@/core/weeklySeverity';
import type { Db } from '@/db/database';
import { listDosePeriods } from '@/db/dosePeriodRepository';
import { findDailyTargets } from '@/db/goalRepository';
import { listDailyTotals } from '@/db/metricRepository';
import { listNewestShots } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { findStartWeightKg, listWeights } from '@/db/weightRepository';

const SEVERITY_WEEK_COUNT = 12;
export const AVERAGE_DAY_COUNT = 30;
const PAIN_SHOT_COUNT = 52;

export interface Patterns {
  /** How many shots `sideEffects` rests on. */
  shotCount: number;
  sideEffects: SideEffectPattern[];
  painBySite: SitePain[];
}

export interface Results {
  weights: WeightPoint[];
  startWeightKg: number | null;
  dosePeriods: DosePeriod[];
  weeklySeverity: WeekSeverity[];
  metricAverages: MetricSummary[];
  patterns: Patterns;
}

async function loadPatterns(db: Db, today: IsoDate): Promise<Patterns> {
  const recentShots = await listNewestShots(db, { limit: PAIN_SHOT_COUNT });
  const shots = selectPatternShots(recentShots);
  const from = shots[shots.length - 1]?.localDate ?? today;
  return {
    shotCount: shots.length,
    sideEffects: findSideEffectPatterns(shots, await listSideEffects(db, { from, to: today })),
    painBySite: findPainBySite(recentShots),
  };
}

export async function loadResults(db: Db, today: IsoDate, firstWeekday: number): Promise<Results> {
  const currentWeek = getWeekRange(today, firstWeekday);
  const severityRange = getTrailingRange(currentWeek.to, SEVERITY_WEEK_COUNT * DAYS_PER_WEEK);
  const sideEffects = await listSideEffects(db, severityRange);
  const range = getTrailingRange(today, AVERAGE_DAY_COUNT);
  const dailyTotals = await listDailyTotals(db, range);
  const dailyTargets = await findDailyTargets(db);
  return {
    weights: await listWeights(db, ALL_DATES),
    startWeightKg: await findStartWeightKg(db),
    dosePeriods: await listDosePeriods(db),
    weeklySeverity: summarizeWeeklySeverity(sideEffects, currentWeek, SEVERITY_WEEK_COUNT),
    metricAverages: summarizeMetrics({ dailyTotals, dailyTargets, range, today }).filter(
      ({ loggedDayCount }) => loggedDayCount > 0,
    ),
    patterns: await loadPatterns(db, today),
  };
}
