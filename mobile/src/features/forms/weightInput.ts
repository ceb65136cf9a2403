import {
  fromStoredValue,
  LB_PER_STONE,
  toStoneAndPounds,
  toStoredValue,
  type WeightUnit,
} from '@/core/units';
import type { Formatter } from '@/i18n/formatter';

/** The texts of a weight field, and the weight that they stand for. */
export interface WeightInput {
  /** Kilograms, pounds or stone, by the weight unit. */
  text: string;
  /** The pounds beside the stone. */
  poundsText: string;
  /** Null when empty and NaN when unreadable. Until edited, it is the stored value, unrounded. */
  weightKg: number | null;
}

export function createWeightInput(
  { formatInput }: Formatter,
  weightKg: number | null,
  unit: WeightUnit,
): WeightInput {
  if (weightKg === null || Number.isNaN(weightKg)) {
    return { text: '', poundsText: '', weightKg: null };
  }
  if (unit !== 'st') {
    return { text: formatInput(fromStoredValue(weightKg, unit), 2), poundsText: '', weightKg };
  }
  const { stone, pounds } = toStoneAndPounds(weightKg);
  return { text: formatInput(stone), poundsText: formatInput(pounds), weightKg };
}

export function parseWeightInput(
  { parseInput }: Formatter,
  { text, poundsText }: Omit<WeightInput, 'weightKg'>,
  unit: WeightUnit,
): WeightInput {
  if (`${text}${poundsText}`.trim() === '') return { text, poundsText, weightKg: null };
  if (unit !== 'st') return { text, poundsText, weightKg: toStoredValue(parseInput(text), unit) };
  const pounds = poundsText.trim() === '' ? 0 : parseInput(poundsText);
  const totalPounds = parseInput(text) * LB_PER_STONE + pounds;
  return { text, poundsText, weightKg: toStoredValue(totalPounds, 'lb') };
}
