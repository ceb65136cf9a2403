import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from './records/fields';
import { fromStoredValue, getScalarWeightUnit, toStoredValue, type WeightUnit } from './units';

/** A tick index counts tenths of a kilogram, or of a pound for users of pounds and stone. */
export const TICKS_PER_UNIT = 10;

function toFractionalTickIndex(weightKg: number, unit: WeightUnit): number {
  return fromStoredValue(weightKg, getScalarWeightUnit(unit)) * TICKS_PER_UNIT;
}

/** Rounds `tickIndex` to the nearest tick whose weight is valid. */
export function clampTickIndex(tickIndex: number, unit: WeightUnit): number {
  const minIndex = Math.ceil(toFractionalTickIndex(MIN_WEIGHT_KG, unit));
  const maxIndex = Math.floor(toFractionalTickIndex(MAX_WEIGHT_KG, unit));
  return Math.min(Math.max(Math.round(tickIndex), minIndex), maxIndex);
}

export function toTickIndex(weightKg: number, unit: WeightUnit): number {
  return clampTickIndex(toFractionalTickIndex(weightKg, unit), unit);
}

export function getTickWeightKg(tickIndex: number, unit: WeightUnit): number {
  return toStoredValue(tickIndex / TICKS_PER_UNIT, getScalarWeightUnit(unit));
}
