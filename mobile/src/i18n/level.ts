import { pluralize } from './plural';

export const levelText = {
  title: 'Estimated medication level',
  screenTitle: 'Medication level',
  estimateBadge: 'Estimate',
  current: (ingredient: string) => `${ingredient} in your body now`,
  unit: 'mg',
  range: 'Range',
  ranges: {
    week: { label: '1W', accessibilityLabel: 'Last week' },
    month: { label: '1M', accessibilityLabel: 'Last month' },
    quarter: { label: '3M', accessibilityLabel: 'Last 3 months' },
    year: { label: '1Y', accessibilityLabel: 'Last year' },
  },
  summary: (level: string, highestLevel: string) =>
    `Estimated medication level: about ${level} now. The highest in this range was ${highestLevel}.`,
  approximateLevel: (level: string) => `About ${level}`,
  forecastTime: (time: string) => `${time} · forecast`,
  legend: {
    history: 'So far',
    forecast: 'With predicted shots',
    forecastWithoutDoses: 'With no further shot',
  },
  excludedDoses: (ingredient: string) =>
    `Only ${ingredient} shots count here. Other medications you took lately may still be in your body.`,
  disclaimer:
    'This is an estimate, not a blood test. Don’t use it to choose or time a dose: ask your provider.',
  explanation: {
    title: 'How it’s estimated',
    paragraphs: (ingredient: string, peak: string, halfLife: string) => [
      `After a shot, ${ingredient} is absorbed slowly and peaks after about ${peak}. Your body then clears half of it about every ${halfLife}.`,
      'Pennant adds up what is left of each shot you logged. That’s why the level builds up over the first doses, and why it can be higher than one dose.',
      'The figures are averages from studies. Your own level may be higher or lower.',
    ],
    hours: (count: number) => pluralize(count, 'hour'),
    days: (count: number) => pluralize(count, 'day'),
    compounded:
      'A compounded medication has no label, so this uses the figures of the approved shots with the same ingredient.',
  },
  sources: {
    title: 'Sources',
    label: (name: string) => `${name} label`,
    section: 'Section 12.3, on DailyMed',
    openFailed: 'Couldn’t open the label in your browser.',
  },
  unavailable: {
    oral: {
      title: 'No estimate for pills',
      message:
        'How much of a pill is absorbed varies too much, from day to day and from person to person, to draw a useful curve.',
    },
    custom: {
      title: 'No estimate for this medication',
      message:
        'Pennant doesn’t know its ingredient, so it can’t tell how fast your body absorbs and clears it.',
    },
  },
  empty: {
    title: 'Your curve starts with a shot',
    message: 'Log a shot to see your estimated level rise and fall.',
    action: 'Log shot',
  },
};
