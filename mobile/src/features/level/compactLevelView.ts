import type { Ingredient } from '@/core/catalog/catalog';
import { KINETICS } from '@/core/medicationLevel';

const LONG_ACTING_VIEW = { tickStepDays: 7, span: { historyDayCount: 19, forecastDayCount: 9 } };
const SHORT_ACTING_VIEW = { tickStepDays: 2, span: { historyDayCount: 5, forecastDayCount: 2.5 } };
const MIN_LONG_ACTING_HALF_LIFE_HOURS = 24;

/** Returns the span and the tick spacing of the chart on Today. */
export function getCompactLevelView(ingredient: Ingredient) {
  const isLongActing = KINETICS[ingredient].halfLifeHours >= MIN_LONG_ACTING_HALF_LIFE_HOURS;
  return isLongActing ? LONG_ACTING_VIEW : SHORT_ACTING_VIEW;
}
