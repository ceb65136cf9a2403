import { pluralize } from './plural';

export const journeyCardText = {
  title: 'Journey card',
  share: 'Share',
  shareFailed: 'Couldn’t share the card. Check your phone’s free space and try again.',
  fileName: (date: string) => `Pennant-journey-${date}.png`,
  started: (date: string) => `started ${date}`,
  now: (dose: string) => `now ${dose.replace(/ mg$/, '\u00a0mg')}`,
  notStarted: 'Medication not started yet',
  weekNumber: (weekNumber: number) => `Week ${weekNumber}`,
  firstDay: 'Getting started',
  startWeight: 'Start',
  currentWeight: 'Now',
  targetWeight: 'Goal',
  doseCounts: { injection: 'Shots', oral: 'Pills', mixed: 'Doses' },
  dose: 'Dose',
  lastDose: 'Last dose',
  topSideEffects: 'Top side effects',
  noSideEffects: 'No side effects logged',
  sideEffectSummary: (entryCount: number, average: string) =>
    `${pluralize(entryCount, 'time')} · avg ${average} of 5`,
  photo: {
    add: 'Add a photo',
    addNew: 'New photo',
    choose: 'Photo on your card',
    remove: 'Remove photo',
  },
  report: 'Full report for your provider',
  reportHint: 'PDF with doses, weight and side effects',
};
