import {
  MAX_DOSE_MG,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
} from '@/core/records/fields';
import { MAX_DAILY_STEPS } from '@/core/records/metric';
import { MAX_INTERVAL_DAYS, MAX_LEAD_HOURS } from '@/core/records/profile';
import { MAX_PAIN } from '@/core/records/shot';
import { MAX_SEVERITY } from '@/core/records/sideEffect';
import { MAX_SUPPLY_DOSE_COUNT } from '@/core/records/supply';
import type { WeightUnit } from '@/core/units';
import type { ValidationCode } from '@/core/validation';

import type { Formatter } from './formatter';

export function createValidationMessages(
  { formatNumber, formatWeight }: Formatter,
  weightUnit: WeightUnit,
): Record<ValidationCode, string> {
  const minWeight = formatWeight(MIN_WEIGHT_KG, weightUnit);
  const maxWeight = formatWeight(MAX_WEIGHT_KG, weightUnit);
  return {
    invalid: 'This value isn’t valid.',
    number_required: 'Enter a number.',
    name_required: 'Enter a name.',
    name_too_long: `Use at most ${MAX_NAME_LENGTH} characters.`,
    note_too_long: `Use at most ${formatNumber(MAX_NOTE_LENGTH)} characters.`,
    dose_out_of_range: `Enter a dose above 0 and up to ${MAX_DOSE_MG} mg.`,
    pain_out_of_range: `Rate pain from 0 to ${MAX_PAIN}.`,
    severity_out_of_range: `Choose a severity from 1 to ${MAX_SEVERITY}.`,
    weight_out_of_range: `Enter a weight between ${minWeight} and ${maxWeight}.`,
    interval_out_of_range: `Choose 1 to ${MAX_INTERVAL_DAYS} days.`,
    lead_out_of_range: `Choose up to ${MAX_LEAD_HOURS} hours, and less than the time between doses.`,
    negative_value: 'This can’t be negative.',
    value_too_large: 'That number is too large.',
    steps_out_of_range: `A day can have at most ${formatNumber(MAX_DAILY_STEPS)} steps.`,
    target_not_positive: 'Enter a target above 0, or leave it empty.',
    time_in_future: 'That time is in the future.',
    date_in_future: 'That date is in the future.',
    dose_count_out_of_range: `Enter a whole number from 1 to ${MAX_SUPPLY_DOSE_COUNT}.`,
    weekday_required: 'Choose at least one day.',
  };
}
