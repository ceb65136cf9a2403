import { parseDecimal } from '@/core/decimal';
import type { Locale } from '@/core/locale';
import type { MetricType } from '@/core/records/metric';
import {
  fromStoredValue,
  getDisplayUnit,
  getScalarWeightUnit,
  roundToDigits,
  toStoneAndPounds,
  type MetricUnit,
  type UnitPreferences,
  type WeightUnit,
} from '@/core/units';

/** More digits than a prescription has, so that a dose is never rounded. */
export const DOSE_FRACTION_DIGITS = 10;

const WHOLE_NUMBER_UNITS: readonly MetricUnit[] = ['ml', 'kcal', 'min', 'steps'];

export function createNumberFormatter({ languageTag, decimalSeparator }: Locale) {
  // Constructing an Intl formatter costs far more than using one.
  const formatsByDigits = new Map<number, Intl.NumberFormat>();

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    const format =
      formatsByDigits.get(maximumFractionDigits) ??
      new Intl.NumberFormat(languageTag, { maximumFractionDigits });
    formatsByDigits.set(maximumFractionDigits, format);
    return format.format(value);
  }

  /** Prefixes `+` or `−`, unless `value` rounds to zero. */
  function formatSignedNumber(value: number, fractionDigits = 1): string {
    const magnitude = roundToDigits(Math.abs(value), fractionDigits);
    const sign = value < 0 ? '−' : '+';
    return (magnitude === 0 ? '' : sign) + formatNumber(magnitude, fractionDigits);
  }

  /** Formats a stored value in `unit`, without the unit's name. */
  function formatAmount(storedValue: number, unit: MetricUnit): string {
    return formatNumber(
      fromStoredValue(storedValue, unit),
      WHOLE_NUMBER_UNITS.includes(unit) ? 0 : 1,
    );
  }

  function formatWeight(weightKg: number, unit: WeightUnit): string {
    if (unit !== 'st') return `${formatAmount(weightKg, unit)} ${unit}`;
    const { stone, pounds } = toStoneAndPounds(weightKg);
    return `${formatNumber(stone)} st ${formatNumber(pounds)} lb`;
  }

  /** Formats a signed difference. Stone users read differences in pounds. */
  function formatWeightChange(changeKg: number, weightUnit: WeightUnit): string {
    const unit = getScalarWeightUnit(weightUnit);
    return `${formatSignedNumber(fromStoredValue(changeKg, unit))} ${unit}`;
  }

  function formatMetric(type: MetricType, storedValue: number, units: UnitPreferences): string {
    if (type === 'weight') return formatWeight(storedValue, units.weightUnit);
    const unit = getDisplayUnit(type, units);
    const amount = formatAmount(storedValue, unit);
    return `${amount} ${unit === 'steps' && amount === '1' ? 'step' : unit}`;
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatAmount,
    formatWeight,
    formatWeightChange,
    formatMetric,
    formatDose: (doseMg: number) => `${formatNumber(doseMg, DOSE_FRACTION_DIGITS)} mg`,
    /** Formats `value` for a text field: ASCII digits and no group separators. */
    formatInput: (value: number, fractionDigits = 1) =>
      String(roundToDigits(value, fractionDigits)).replace('.', decimalSeparator),
    /** Returns NaN for text that is not a number, which each schema reports as `number_required`. */
    parseInput: (text: string) => parseDecimal(text, decimalSeparator) ?? NaN,
  };
}
