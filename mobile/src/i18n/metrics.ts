import { countDaysBetween, DAYS_PER_WEEK, type IsoDate } from '@/core/dates';
import type { DailyMetricType, MetricType } from '@/core/records/metric';
import { fromStoredValue, getScalarWeightUnit, roundToDigits, type WeightUnit } from '@/core/units';

import type { Formatter } from './formatter';
import { metricNames } from './names';
import { pluralize } from './plural';

export interface WeightChangeText {
  direction: 'down' | 'up' | 'none';
  label: string;
  spokenLabel: string;
}

const DIRECTION_ARROWS = { down: '↓', up: '↑' };
const DIRECTION_WORDS = { down: 'Down', up: 'Up' };

function getLowerCaseName(type: MetricType): string {
  return metricNames[type].toLowerCase();
}

/** The unit of calories and of steps already names the metric. */
function describeAmount(type: DailyMetricType, amount: string): string {
  return type === 'calories' || type === 'steps'
    ? amount
    : `${amount} of ${getLowerCaseName(type)}`;
}

export const metricsText = {
  logTitle: (type: MetricType) => `Log ${getLowerCaseName(type)}`,
  editTitle: (type: MetricType) => `Edit ${getLowerCaseName(type)}`,
  loadingTitle: 'Edit entry',
  save: (type: MetricType) => `Save ${getLowerCaseName(type)}`,
  typePicker: 'What to log',
  amount: 'Amount',
  quickAmounts: 'Quick amounts',
  dayTotal: 'Total for the day',
  dayTotalWithEntry: 'Total with this entry',
  dayEntries: 'Already logged',
  added: (type: DailyMetricType, amount: string) => `Added ${describeAmount(type, amount)}`,
  updated: (type: MetricType) => `${metricNames[type]} updated`,
  deleted: (type: MetricType) => `${metricNames[type]} entry deleted`,
  addedLater: 'Added on another day',
  imported: 'Imported',
  ofTarget: (target: string) => `of ${target}`,
  weight: {
    ruler: 'Weight ruler',
    rulerHint: 'Type your weight or slide the ruler',
    saved: (weight: string) => `Saved ${weight}`,
    lastEntry: (weight: string, date: string) => `Last entry: ${weight} · ${date}`,
    sinceLastEntry: (change: string) => `${change} since last entry`,
    since: (change: string, date: string) => `${change} since ${date}`,
    replaces: (weight: string) => `Replaces the ${weight} logged for this day.`,
    confirmMove: (weight: string, date: string) => ({
      title: 'Replace that day’s weight?',
      message: `${date} already has a weight of ${weight}. A day keeps one weight.`,
      confirmLabel: 'Replace',
    }),
  },
  tiles: {
    add: (type: DailyMetricType, amount: string) => `Add ${describeAmount(type, amount)}`,
    summary: (type: DailyMetricType, total: string) => `${metricNames[type]} today: ${total}`,
    today: 'So far today',
  },
  latestWeight: {
    emptyTitle: 'Log your first weight',
    emptyMessage: 'See your progress from day one',
    startWeight: 'Your start weight',
    summary: (weight: string, date: string) => `Latest weight: ${weight}, ${date}`,
    sinceStart: (change: string) => `${change} since you started`,
  },
  week: {
    title: 'This week',
    details: 'Details',
    detailsLabel: 'This week in detail',
    againstTargets: (dayCount: number) => `Against your targets for ${pluralize(dayCount, 'day')}`,
    dailyAverage: (average: string) => `${average} a day`,
    empty: 'Water, protein, steps and anything else you log this week add up here.',
    setTargets: 'Set daily targets',
  },
};

/** Describes `changeKg` with an arrow for display and with words for screen readers. */
export function describeWeightChange(
  { formatAmount }: Formatter,
  changeKg: number,
  weightUnit: WeightUnit,
): WeightChangeText {
  const unit = getScalarWeightUnit(weightUnit);
  if (roundToDigits(fromStoredValue(Math.abs(changeKg), unit), 1) === 0) {
    return { direction: 'none', label: 'No change', spokenLabel: 'No change' };
  }
  const direction = changeKg < 0 ? 'down' : 'up';
  const magnitude = `${formatAmount(Math.abs(changeKg), unit)} ${unit}`;
  return {
    direction,
    label: `${DIRECTION_ARROWS[direction]} ${magnitude}`,
    spokenLabel: `${DIRECTION_WORDS[direction]} ${magnitude}`,
  };
}

/** Names `earlierDate` by its weekday while that is unambiguous as seen from `date`. */
export function formatEarlierDate(
  { formatDate, formatShortDate }: Formatter,
  earlierDate: IsoDate,
  date: IsoDate,
): string {
  return countDaysBetween(earlierDate, date) < DAYS_PER_WEEK
    ? formatDate(earlierDate, 'shortWeekday')
    : formatShortDate(earlierDate, date);
}
