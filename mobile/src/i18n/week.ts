import { pluralize } from './plural';

export const weekText = {
  thisWeek: 'This week',
  lastWeek: 'Last week',
  weeksAgo: (weekCount: number) => `${weekCount} weeks ago`,
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  backToThisWeek: 'Back to this week',
  empty: {
    currentTitle: 'A fresh week',
    currentMessage: 'Log a shot, a weight or a glass of water, and your week takes shape here.',
    pastTitle: 'Nothing logged that week',
    pastMessage: 'You can add entries to past days in the calendar.',
    openCalendar: 'Open calendar',
  },
  weight: {
    none: 'No weight logged',
    sinceWeekBefore: 'from the week before',
    sinceDay: (weekday: string) => `since ${weekday}`,
    loggedOn: (weekday: string) => `Logged ${weekday}`,
  },
  doses: {
    title: { injection: 'Shots', oral: 'Pills' },
    none: 'None logged',
    loggedCount: (count: number) => `${count} logged`,
  },
  metrics: {
    title: 'Day by day',
    setTargets: 'Set targets',
    editTargets: 'Edit targets',
    none: 'Water, protein and other daily metrics show here once you log them.',
    logMetric: 'Log metric',
    notLogged: 'Not logged',
    notLoggedYet: (names: string) => `Not logged this week: ${names}.`,
    dailyAverage: 'a day',
    target: (amount: string) => `Target ${amount} a day`,
    total: (total: string) => `${total} in all`,
    totalOfTarget: (total: string, target: string) => `${total} of ${target}`,
    change: (amount: string) => `${amount} a day from the week before`,
    unchanged: 'Same as the week before',
    chartSummary: (name: string) => `${name} by day`,
  },
  sideEffects: {
    title: 'Side effects',
    none: 'None logged',
    describeKind: (count: number, severity: string) =>
      `${pluralize(count, 'time')} · ${severity.toLowerCase()}${count > 1 ? ' on average' : ''}`,
    describeChange(change: number) {
      if (change === 0) return 'Same as the week before';
      return `${Math.abs(change)} ${change < 0 ? 'fewer' : 'more'} than the week before`;
    },
  },
};
