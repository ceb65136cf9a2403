import { downsamplePoints } from '@/core/chart/downsample';
import type { ChartPoint } from '@/core/chart/scale';
import { ALL_DATES, toEpochDay } from '@/core/dates';
import type { DosePeriod } from '@/core/dosePeriods';
import { computeWeightChange, type WeightChange } from '@/core/weightChange';
import type { Db } from '@/db/database';
import { listDosePeriods } from '@/db/dosePeriodRepository';
import { findGoal } from '@/db/goalRepository';
import { countShots } from '@/db/shotRepository';
import { summarizeSideEffects, type SideEffectSummary } from '@/db/sideEffectRepository';
import { findStartWeightKg, listWeights } from '@/db/weightRepository';

const TOP_SIDE_EFFECT_COUNT = 3;
const MAX_TREND_POINT_COUNT = 60;

export interface Journey {
  /** Oldest first. */
  dosePeriods: DosePeriod[];
  shotCount: number;
  startWeightKg: number | null;
  currentWeightKg: number | null;
  targetWeightKg: number | null;
  weightChange: WeightChange | null;
  /** Kilograms by epoch day. */
  trendPoints: readonly ChartPoint[];
  topSideEffects: SideEffectSummary[];
}

export async function loadJourneyCard(db: Db): Promise<Journey> {
  const weights = await listWeights(db, ALL_DATES);
  const startWeightKg = await findStartWeightKg(db);
  return {
    dosePeriods: await listDosePeriods(db),
    shotCount: await countShots(db),
    startWeightKg,
    currentWeightKg: weights.at(-1)?.weightKg ?? null,
    targetWeightKg: (await findGoal(db))?.targetWeightKg ?? null,
    weightChange: computeWeightChange(weights, startWeightKg),
    trendPoints: downsamplePoints(
      weights.map(({ date, weightKg }) => ({ x: toEpochDay(date), y: weightKg })),
      MAX_TREND_POINT_COUNT,
    ),
    topSideEffects: (await summarizeSideEffects(db, ALL_DATES)).slice(0, TOP_SIDE_EFFECT_COUNT),
  };
}
