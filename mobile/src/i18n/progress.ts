import type { DateRange, IsoDate } from '@/core/dates';

import type { Formatter } from './formatter';

/** Names the year only where the dates are not all in the year of `today`. */
export function formatDateRange(
  { formatDate }: Formatter,
  { from, to }: DateRange,
  today: IsoDate,
): string {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const isThisYear = isOneYear && to.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(to, isThisYear ? 'monthDay' : 'monthDayYear');
  if (from === to) return endText;
  return `${formatDate(from, isOneYear ? 'monthDay' : 'monthDayYear')} – ${endText}`;
}

export const progressText = {
  title: 'Progress',
  sectionLabel: 'Progress view',
  sections: { week: 'Week', results: 'Results', journey: 'Journey', photos: 'Photos' },
  goals: 'Goals',
  journeyCard: 'Journey card',
  logDose: (doseNoun: string) => `Log ${doseNoun}`,
  logWeight: 'Log weight',
  noValue: 'not enough weights yet',
  weightOnDate: (weight: string, date: string) => `${weight} on ${date}`,
  weightChartSummary: (endWeights: readonly string[]) => `Weight chart: ${endWeights.join(' to ')}`,
  locked: {
    badge: 'Pennant Plus',
    action: 'See Pennant Plus',
    note: 'Logging, your week, goals and photos stay free.',
    results: {
      title: 'See what each dose did',
      benefits: [
        'Your weight trend, colored by dose',
        'The days your side effects come',
        'Daily averages against your targets',
      ],
    },
    journey: {
      title: 'See your whole journey',
      benefits: [
        'Every shot and each change of dose',
        'A milestone for each 5% you lose',
        'Your photos along the way',
      ],
    },
  },
};
