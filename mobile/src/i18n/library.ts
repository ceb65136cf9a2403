import type { CatalogMedication, MedicationForm } from '@/core/catalog/catalog';
import type { TreatmentAim } from '@/core/catalog/profiles';
import { DAYS_PER_WEEK } from '@/core/dates';
import type { QuizOption } from '@/core/records/quizResult';

import { doseNouns } from './names';
import { pluralize } from './plural';

const aimNames: Record<TreatmentAim, string> = {
  weight: 'Weight management',
  diabetes: 'Type 2 diabetes',
};

const conditionNames: Record<QuizOption<'conditions'>, string> = {
  heart: 'Lower heart risk',
  sleep_apnea: 'Sleep apnea',
  kidney: 'Kidney protection',
  liver: 'MASH liver disease',
};

const formNames: Record<MedicationForm, string> = { injection: 'Shot', oral: 'Pill' };

const instructions: Record<MedicationForm, string> = {
  injection:
    'It goes under the skin of the abdomen, thigh or upper arm, at any time of day, with or without food. Use a different site each time.',
  oral: 'It is swallowed whole in the morning, on an empty stomach, with no more than 4 oz (118\u00a0ml) of plain water. Wait at least 30 minutes before food, drink or other pills.',
};

export const libraryText = {
  title: 'Research library',
  intro: 'Plain-language profiles from each medication’s US label. They work offline.',
  aimNames,
  conditionNames,
  formNames,
  instructions,
  section: 'Section',
  sections: { overview: 'Overview', dosing: 'Dosing', warnings: 'Warnings' },
  boxedWarning: 'It carries a boxed warning about thyroid tumors, and some people must not use it.',
  readWarnings: 'Read the warnings',
  yours: 'Yours',
  armHelp: 'A shot in the arm goes in the back of it, and another person should give it.',
  frequency: (frequencyDays: number) => (frequencyDays === 1 ? 'Once a day' : 'Once a week'),
  regimen: ({ frequencyDays, form }: CatalogMedication) =>
    `${frequencyDays === 1 ? 'Daily' : 'Weekly'} ${doseNouns[form]}`,
  stepLength: (dayCount: number) =>
    dayCount % DAYS_PER_WEEK === 0
      ? pluralize(dayCount / DAYS_PER_WEEK, 'week')
      : pluralize(dayCount, 'day'),
  percent: (value: string) => `${value}%`,
  fields: {
    ingredient: 'Active ingredient',
    form: 'Form',
    frequency: 'How often',
    regimen: 'Taken as',
    maker: 'Made by',
    aim: 'Approved for',
    conditions: 'Other approved uses, for some people',
    doseRange: 'Dose range',
    stepLength: 'Shortest time at each dose',
    weightLoss: 'Average weight loss in a trial',
    overview: 'What it’s for',
    doseSteps: 'Dose steps',
    instructions: 'How it’s taken',
    missedDose: 'If a dose is missed',
    storage: 'Storage',
    sideEffects: 'Common side effects',
    trials: 'Trial results',
  },
  doseStepNote: (stepLength: string) =>
    `Each step lasts at least ${stepLength}. Your provider decides every dose change.`,
  placebo: 'Placebo',
  placeboRate: (percent: string) => `placebo ${percent}`,
  sideEffectNote: (dose: string) => `How many people had each, in trials of ${dose}.`,
  trialName: (name: string, weekCount: number) => `${name} · ${pluralize(weekCount, 'week')}`,
  trialNote: 'Average weight lost by people without diabetes. Your own results may differ.',
  noTrials: 'It isn’t approved for weight management, so no weight-loss trial is shown here.',
  notAdvice: 'For information only. Your provider decides which medication and dose suit you.',
  missing: {
    title: 'No profile for this medication',
    message: 'The library covers seven medications.',
    action: 'Open the library',
  },
  compare: {
    title: 'Compare',
    open: 'Compare side by side',
    choose: 'Choose a medication',
    change: (name: string) => `Change ${name}`,
    none: 'None',
    notListed: 'Not listed',
    notApproved: 'Not approved for weight',
    doseRange: (lowest: string, highest: string) => `${lowest}–${highest}`,
    trialDetail: (dose: string, weekCount: number, placebo: string) =>
      `${dose}, ${pluralize(weekCount, 'week')}\nPlacebo ${placebo}`,
    rateDetail: (dose: string, placebo: string) => `At ${dose}\nPlacebo ${placebo}`,
    note: 'These figures come from different trials with different people, so they can’t show which medication works better or is gentler.',
  },
};

export const labelText = {
  currentAsOf: (date: string) => `Current as of ${date}`,
  refreshing: 'Checking for updates…',
  refreshFailed: (date: string) => `Couldn’t check for updates. This is the text from ${date}.`,
  source: (name: string) => `Full label on ${name}`,
  labelDate: (date: string) => `US label dated ${date}`,
  linkFailed: 'Couldn’t open the link.',
};

export const safetyText = {
  title: 'Medication warnings',
  note: 'This is a summary. Read the leaflet that came with your medication, and ask your provider or pharmacist about anything unclear.',
  noMedication: {
    title: 'No medication yet',
    message: 'Once you log a dose or choose a medication in Settings, its warnings appear here.',
    action: 'Log a dose',
  },
  otherMedication: {
    title: (name: string) => `No label for ${name}`,
    message:
      'Read the leaflet that came with it, and ask your provider or pharmacist about its warnings.',
  },
};
