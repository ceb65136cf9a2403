import { MIN_PATTERN_ENTRIES, MIN_PATTERN_SHOTS, MIN_PATTERN_SITES } from '@/core/patterns';
import { MAX_PAIN } from '@/core/records/shot';
import { MAX_SEVERITY } from '@/core/records/sideEffect';

import { pluralize } from './plural';

function describeEntryCount(count: number): string {
  return pluralize(count, 'entry', 'entries');
}

function describeDayAfterShot(day: number): string {
  return day === 0 ? 'on shot day' : `${pluralize(day, 'day')} after a shot`;
}

export const resultsText = {
  weight: {
    totalChange: 'Total change',
    change: 'Change',
    percent: 'Percent',
    perWeek: 'Per week',
    rangeLabel: 'Time range',
    ranges: {
      month: { label: '1M', accessibilityLabel: '1 month' },
      quarter: { label: '3M', accessibilityLabel: '3 months' },
      year: { label: '1Y', accessibilityLabel: '1 year' },
      all: { label: 'All', accessibilityLabel: 'All time' },
    },
    empty: {
      title: 'Your trend starts with a weight',
      message: 'Log your weight now and then to see it change, colored by dose.',
    },
    singleWeight: 'It takes two weights in this range to show a change.',
    emptyRange: 'No weights in this range',
  },
  doses: {
    title: 'Results by dose',
    none: 'Log a shot or pill to see what happened at each dose.',
    perWeek: (change: string) => `${change} a week`,
    noResult: 'Needs 2 weights',
    showEarlier: 'Show earlier doses',
  },
  severity: {
    title: 'Side effects by week',
    period: (weekCount: number) => `Last ${weekCount} weeks`,
    none: 'None logged in these weeks.',
    explanation: `Average severity, from 1 to ${MAX_SEVERITY}. Tap a week to read it.`,
    chartSummary: 'Average side-effect severity by week',
    weekOf: (date: string) => `Week of ${date}`,
    noEntries: 'none logged',
    describeWeek: (average: string, count: number) =>
      `severity ${average} of ${MAX_SEVERITY}, ${describeEntryCount(count)}`,
  },
  averages: {
    title: 'Daily averages',
    period: (dayCount: number) => `Last ${dayCount} days`,
    none: 'Log water, protein or another daily metric to see its average.',
    describeBasis: (dayCount: number, target: string | null) =>
      `${pluralize(dayCount, 'day')}${target === null ? ' logged' : ` · target ${target}`}`,
  },
  patterns: {
    title: 'Side effects by day after shot',
    kindTitle: (name: string) => `${name} by day after shot`,
    kindLabel: 'Side effect',
    period: (shotCount: number) => `Last ${shotCount} shots`,
    dayLabel: (day: number) => (day === 0 ? 'Shot' : `+${day}`),
    describeDay: (day: number, count: number) =>
      `${describeEntryCount(count)} ${describeDayAfterShot(day)}`,
    describePeak(peakDays: readonly number[], entryCount: number) {
      const [day = 0] = peakDays;
      const finding =
        peakDays.length === 1
          ? `Most often ${describeDayAfterShot(day)}`
          : 'No single day stands out';
      return `${finding}, from ${describeEntryCount(entryCount)}.`;
    },
    tooFewShots: (shotCount: number) =>
      `A pattern needs ${MIN_PATTERN_SHOTS} shots. You’ve logged ${shotCount || 'none'} so far.`,
    tooFewEntries: (shotCount: number) =>
      `A pattern needs the same side effect ${MIN_PATTERN_ENTRIES} times in the days after your last ${shotCount} shots. None has come up that often.`,
  },
  pain: {
    title: 'Pain by site',
    basis: (ratingCount: number) => `From ${ratingCount} rated shots`,
    average: (pain: string) => `${pain} of ${MAX_PAIN}`,
    ratings: (count: number) => pluralize(count, 'rating'),
    tooFewRatings: `Rate the pain of ${MIN_PATTERN_ENTRIES} shots at each of ${MIN_PATTERN_SITES} sites to compare them.`,
  },
};
