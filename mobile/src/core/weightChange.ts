import { countDaysBetween, DAYS_PER_WEEK } from './dates';
import type { WeightPoint } from './records/metric';

/** A loss is negative. */
export interface WeightChange {
  changeKg: number;
  percent: number;
  /** Null when the weights span less than a week, which is too short for a weekly rate. */
  weeklyChangeKg: number | null;
}

/**
 * Compares the last of `weights`, which ascend by date, with `baselineKg`, or with the first one
 * when that is null. The weekly rate uses only the dated weights. Returns null when there is
 * nothing to compare.
 */
export function computeWeightChange(
  weights: readonly WeightPoint[],
  baselineKg: number | null = null,
): WeightChange | null {
  const first = weights[0];
  const last = weights[weights.length - 1];
  if (!first || !last) return null;
  const startKg = baselineKg ?? first.weightKg;
  if (first === last && startKg === first.weightKg) return null;

  const changeKg = last.weightKg - startKg;
  const weekCount = countDaysBetween(first.date, last.date) / DAYS_PER_WEEK;
  return {
    changeKg,
    percent: (changeKg / startKg) * 100,
    weeklyChangeKg: weekCount < 1 ? null : (last.weightKg - first.weightKg) / weekCount,
  };
}
