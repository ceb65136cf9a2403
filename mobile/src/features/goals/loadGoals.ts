import { ALL_DATES, getTrailingRange, type IsoDate } from '@/core/dates';
import { computeGoalProgress, type GoalProgress } from '@/core/goalProgress';
import { PROJECTION_WINDOW_DAYS } from '@/core/goalProjection';
import type { Goal } from '@/core/records/goal';
import type { WeightPoint } from '@/core/records/metric';
import type { Db } from '@/db/database';
import { findGoal } from '@/db/goalRepository';
import { findLatestWeight, findStartWeightKg, listWeights } from '@/db/weightRepository';

export interface Goals {
  goal: Goal | null;
  /** The weights in the projection window, or else the latest one before it. */
  weights: WeightPoint[];
  startWeightKg: number | null;
}

export async function loadGoals(db: Db, today: IsoDate): Promise<Goals> {
  const weights = await listWeights(db, getTrailingRange(today, PROJECTION_WINDOW_DAYS));
  if (weights.length === 0) {
    const latestWeight = await findLatestWeight(db, { ...ALL_DATES, to: today });
    if (latestWeight) weights.push(latestWeight);
  }
  return { goal: await findGoal(db), weights, startWeightKg: await findStartWeightKg(db) };
}

/** Returns null without a target weight. */
export async function loadGoalProgress(db: Db, today: IsoDate): Promise<GoalProgress | null> {
  const { goal, weights, startWeightKg } = await loadGoals(db, today);
  const targetWeightKg = goal?.targetWeightKg ?? null;
  if (targetWeightKg === null) return null;
  return computeGoalProgress({ weights, targetWeightKg, today }, startWeightKg);
}
