import type { MetricType } from './records/metric';

export const WEIGHT_UNITS = ['kg', 'lb', 'st'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const WATER_UNITS = ['ml', 'oz'] as const;
export type WaterUnit = (typeof WATER_UNITS)[number];

export interface UnitPreferences {
  weightUnit: WeightUnit;
  waterUnit: WaterUnit;
}

export type MetricUnit = 'kg' | 'lb' | 'ml' | 'oz' | 'kcal' | 'g' | 'min' | 'steps';

const KG_PER_LB = 0.45359237;
const ML_PER_OZ = 29.5735;
export const LB_PER_STONE = 14;

export const STORED_UNITS: Record<MetricType, MetricUnit> = {
  weight: 'kg',
  calories: 'kcal',
  protein: 'g',
  water: 'ml',
  fiber: 'g',
  exercise: 'min',
  steps: 'steps',
  carbs: 'g',
  fat: 'g',
};

const STORED_AMOUNT_PER_UNIT: Partial<Record<MetricUnit, number>> = {
  lb: KG_PER_LB,
  oz: ML_PER_OZ,
};

/** Returns the unit for a weight that is one number, such as a change or an axis value. */
export function getScalarWeightUnit(weightUnit: WeightUnit): 'kg' | 'lb' {
  return weightUnit === 'kg' ? 'kg' : 'lb';
}

export function getDisplayUnit(type: MetricType, units: UnitPreferences): MetricUnit {
  if (type === 'weight') return getScalarWeightUnit(units.weightUnit);
  return type === 'water' ? units.waterUnit : STORED_UNITS[type];
}

/** Converts `value` in `unit` to the stored unit, unrounded. */
export function toStoredValue(value: number, unit: MetricUnit): number {
  return value * (STORED_AMOUNT_PER_UNIT[unit] ?? 1);
}

export function fromStoredValue(storedValue: number, unit: MetricUnit): number {
  return storedValue / (STORED_AMOUNT_PER_UNIT[unit] ?? 1);
}

export function roundToDigits(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** Rounds to 0.1 lb before splitting, so that `pounds` is always below 14. */
export function toStoneAndPounds(weightKg: number): { stone: number; pounds: number } {
  const totalPounds = roundToDigits(fromStoredValue(weightKg, 'lb'), 1);
  const stone = Math.floor(totalPounds / LB_PER_STONE);
  return { stone, pounds: roundToDigits(totalPounds - stone * LB_PER_STONE, 1) };
}
