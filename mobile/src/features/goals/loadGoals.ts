import { ALL_DATES, getTrailingRange, type IsoDate } from '@/core/dates';
import { computeGoalProgress, type GoalProgress } from '@/core/goalProgress';
import { PROJECTION_WINDOW_DAYS } from '@/core/goalProjection';
import type { Goal } from '@/core/records/goal';
import type { Db } from '@/db/database';
import { findGoal } from '@/db/goalRepository';
import { findLatestWeight, findStartWeightKg, listWeights } from '@/db/weightRepository';

export interface Goals {
  goal: Goal | null;
  /** Null without a target weight. */
  progress: GoalProgress | null;
}

export async function loadGoals(db: Db, today: IsoDate): Promise<Goals> {
  const goal = await findGoal(db);
  if (!goal || goal.targetWeightKg === null) return { goal, progress: null };

  const weights = await listWeights(db, getTrailingRange(today, PROJECTION_WINDOW_DAYS));
  if (weights.length === 0) {
    const latestWeight = await findLatestWeight(db, { ...ALL_DATES, to: today });
    if (latestWeight) weights.push(latestWeight);
  }
  const input = { weights, targetWeightKg: goal.targetWeightKg, today };
  return { goal, progress: computeGoalProgress(input, await findStartWeightKg(db)) };
}
