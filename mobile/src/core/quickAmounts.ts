import type { DailyMetricType } from './records/metric';
import { getDisplayUnit, toStoredValue, type UnitPreferences } from './units';

type QuickAmounts = readonly [number, ...number[]];

/** In the stored unit. The first amount is the default of a quick-add tile. */
const QUICK_AMOUNTS: Record<DailyMetricType, QuickAmounts> = {
  water: [250, 330, 500, 750],
  protein: [10, 20, 30, 40],
  calories: [100, 250, 400, 600],
  fiber: [3, 5, 8, 10],
  exercise: [15, 30, 45, 60],
  steps: [1000, 2500, 5000, 10_000],
  carbs: [15, 30, 45, 60],
  fat: [5, 10, 15, 20],
};

const QUICK_WATER_OUNCES: QuickAmounts = [8, 12, 16, 24];

/** How many of the newest entries `getUsualAmount` is given. */
export const USUAL_AMOUNT_SAMPLE_SIZE = 10;
const MIN_USUAL_AMOUNT_COUNT = 3;

/** Returns amounts that are round in the user's unit, converted to the stored unit. */
export function listQuickAmounts(type: DailyMetricType, units: UnitPreferences): QuickAmounts {
  if (getDisplayUnit(type, units) !== 'oz') return QUICK_AMOUNTS[type];
  const [firstAmount, ...otherAmounts] = QUICK_WATER_OUNCES;
  return [
    toStoredValue(firstAmount, 'oz'),
    ...otherAmounts.map((ounces) => toStoredValue(ounces, 'oz')),
  ];
}

/**
 * Returns the most frequent of `recentValues` (newest first, which breaks a tie), or
 * `defaultAmount` until a positive value has been logged `MIN_USUAL_AMOUNT_COUNT` times.
 */
export function getUsualAmount(recentValues: readonly number[], defaultAmount: number): number {
  let usualAmount = defaultAmount;
  let highestCount = MIN_USUAL_AMOUNT_COUNT - 1;
  for (const value of recentValues) {
    const valueCount = recentValues.filter((other) => other === value).length;
    if (value > 0 && valueCount > highestCount) {
      usualAmount = value;
      highestCount = valueCount;
    }
  }
  return usualAmount;
}
