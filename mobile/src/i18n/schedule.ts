import type { Profile } from '@/core/records/profile';

import { medicationText } from './medication';
import { capitalizeText } from './names';
import { pluralize } from './plural';

const { describeInterval } = medicationText;

const modeNames: Record<Profile['scheduleMode'], string> = {
  history: 'Follow my history',
  fixed_interval: 'Fixed interval',
  weekdays: 'Fixed weekdays',
};

const modeDescriptions: Record<Profile['scheduleMode'], string> = {
  history: 'Learns your rhythm from the doses you log.',
  fixed_interval: 'A set number of days after each dose.',
  weekdays: 'The same days, even after a late dose.',
};

/** `noun` is `shot` or `pill`. */
export const scheduleText = {
  card: {
    next: (noun: string) => `Next ${noun}`,
    nextIn: (noun: string, dayCount: number) =>
      `Next ${noun} ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}`,
    wasDue: (noun: string) => `${capitalizeText(noun)} was due`,
    days: (dayCount: number) => (dayCount === 1 ? 'day' : 'days'),
    daysLate: (dayCount: number) => (dayCount === 1 ? 'day late' : 'days late'),
    due: 'Due',
    taken: 'Taken',
    openHint: 'Opens your schedule and history',
    remindersPaused: 'Reminders are paused',
    log: (noun: string) => `Log ${noun}`,
    logMetric: 'Log metric',
    logSideEffect: 'Log side effect',
    firstTitle: (noun: string) => `Log your first ${noun}`,
    firstMessage: 'Your countdown and reminders start from there.',
    switchMessage: (name: string, date: string) =>
      `You last logged ${name} on ${date}. Ask your provider when to start.`,
    notStartedTitle: 'Ready when you are',
    notStartedMessage: 'Track your weight and habits now, and add a medication when you start.',
    addMedication: 'Add my medication',
    alreadyStarted: 'I’ve taken my first dose',
  },
  basis: {
    history: (intervalDays: number) => `${describeInterval(intervalDays)}, from your history`,
    default: (intervalDays: number) => `${describeInterval(intervalDays)}, from your settings`,
    fixed_interval: (intervalDays: number) => `${describeInterval(intervalDays)}, fixed`,
    weekdays: (names: readonly string[]) =>
      `Every ${names.join(names.length > 2 ? ', ' : ' and ')}`,
    label: (frequencyDays: number) =>
      `The label’s schedule is once a ${frequencyDays === 1 ? 'day' : 'week'}`,
    minimumGapEnd: (date: string, time: string) => `The label’s minimum gap ends ${date}, ${time}`,
    nightDose: (time: string, date: string) => `Your ${time} dose counts for ${date}`,
    moved: 'Moved by you',
    skipped: (date: string) => `You skipped ${date}`,
  },
  title: 'Schedule and reminders',
  change: 'Change schedule',
  lastDose: (date: string) => `Last dose: ${date}`,
  modeNames,
  modeDescriptions,
  noMedication: {
    title: 'No schedule yet',
    message: 'Add your medication, and Pennant will count down to each dose.',
  },
  edit: {
    title: 'Schedule',
    intervalHints: {
      history:
        'Used until you have 3 doses logged. Changing it restarts the history at your last dose.',
      fixed_interval: 'A late or early dose moves the following ones with it.',
    },
    weekdays: 'Dose days',
    labelDiffers: (name: string, frequencyDays: number) =>
      `The ${name} label’s schedule is once a ${frequencyDays === 1 ? 'day' : 'week'}. Follow a different one only with your provider.`,
    saved: 'Schedule saved',
  },
  minimumGap: (name: string, dayCount: number) =>
    `The ${name} label asks for at least ${pluralize(dayCount, 'day')} between doses.`,
  move: {
    title: 'Move next dose',
    subtitle: 'For travel or a busy day',
    date: 'New date',
    current: (date: string) => `Your next dose is due ${date}.`,
    intervalHint: 'Later doses count from the day you take this one.',
    weekdaysHint: 'Later doses stay on your usual days.',
    saved: (date: string) => `Next dose moved to ${date}`,
    reset: 'Undo the move',
    resetDone: 'Back to the usual date',
  },
  skip: {
    title: 'Skip this dose',
    subtitle: 'Counts down to the one after',
    saved: 'Marked as skipped',
    undo: 'Undo the skip',
    undone: 'No longer skipped',
  },
};
