import type { Goal } from '@/core/records/goal';
import { DAILY_METRIC_TYPES, type DailyMetricType } from '@/core/records/metric';
import { fromStoredValue, getDisplayUnit, type UnitPreferences } from '@/core/units';
import { createWeightInput, type WeightInput } from '@/features/forms/weightInput';
import type { Formatter } from '@/i18n/formatter';

interface TargetInput {
  text: string;
  /** NaN when `text` is unreadable. Until edited, it is the stored value, unrounded. */
  storedValue: number;
}

/** A metric whose field is empty has no value here. */
export type GoalFormValues = { targetWeight: WeightInput } & Partial<
  Record<DailyMetricType, TargetInput>
>;

export function createGoalFormValues(
  goal: Goal | null,
  formatter: Formatter,
  units: UnitPreferences,
): GoalFormValues {
  const values: GoalFormValues = {
    targetWeight: createWeightInput(formatter, goal?.targetWeightKg ?? null, units.weightUnit),
  };
  for (const type of DAILY_METRIC_TYPES) {
    const storedValue = goal?.dailyTargets[type];
    if (storedValue === undefined) continue;
    const text = formatter.formatInput(fromStoredValue(storedValue, getDisplayUnit(type, units)));
    values[type] = { text, storedValue };
  }
  return values;
}

export function toGoal(values: GoalFormValues, createdAt: number): Goal {
  const dailyTargets: Goal['dailyTargets'] = {};
  for (const type of DAILY_METRIC_TYPES) {
    const input = values[type];
    if (input) dailyTargets[type] = input.storedValue;
  }
  return { targetWeightKg: values.targetWeight.weightKg, dailyTargets, createdAt };
}
