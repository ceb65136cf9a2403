import { pluralize } from './plural';

export const weekText = {
  getWeekName: (weeksAgo: number) =>
    ['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`,
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  noneLogged: 'None logged',
  loggedCount: (count: number) => `${count} logged`,
  emptyCurrentWeek: {
    title: 'A fresh week',
    message: 'Log a dose, a weight or a glass of water, and your week takes shape here.',
  },
  emptyPastWeek: {
    title: 'Nothing logged that week',
    message: 'You can add entries to past days in the calendar.',
  },
  openCalendar: 'Open calendar',
  weight: {
    baseline: (weight: string, date: string) => `Was ${weight} on ${date}`,
    loggedOn: (weekday: string) => `Logged ${weekday}`,
  },
  doses: {
    title: { injection: 'Shots', oral: 'Pills' },
    loggedOn: (weekdays: readonly string[]) => `Logged on ${weekdays.join(', ')}`,
  },
  metrics: {
    title: 'Day by day',
    setTargets: 'Set targets',
    editTargets: 'Edit targets',
    invitation: { title: 'Log a metric', subtitle: 'Water, protein, steps and more show here' },
    unchanged: 'Same as the week before',
    notLogged: 'not logged',
    dailyAverage: 'a day',
    total: (total: string) => `${total} in all`,
    totalOfTarget: (total: string, periodTarget: string, dailyTarget: string) =>
      `${total} of ${periodTarget} · target ${dailyTarget} a day`,
    change: (amount: string, isIncrease: boolean) =>
      `${isIncrease ? 'Up' : 'Down'} ${amount} a day from the week before`,
    chartSummary: (name: string) => `${name} by day`,
  },
  sideEffects: {
    title: 'Side effects',
    describeKind: (count: number, severity: string) =>
      `${pluralize(count, 'time')} · ${severity.toLowerCase()}${count > 1 ? ' on average' : ''}`,
    describeChange(change: number, isCurrentWeek: boolean) {
      const comparison =
        change === 0 ? 'As many as' : `${Math.abs(change)} ${change < 0 ? 'fewer' : 'more'} than`;
      return `${comparison} the week before${isCurrentWeek ? ', so far' : ''}`;
    },
  },
};
