import type { WaterUnit, WeightUnit } from '@/core/units';

import { pluralize } from './plural';

export const weightUnitNames: Record<WeightUnit, string> = { kg: 'kg', lb: 'lb', st: 'st and lb' };
export const waterUnitNames: Record<WaterUnit, string> = { ml: 'ml', oz: 'oz' };

export const settingsText = {
  title: 'Settings',
  saved: 'Saved',
  notSet: 'Not set',
  sections: {
    treatment: 'Treatment',
    body: 'Weight and units',
    app: 'App',
    data: 'Your data',
    about: 'About',
  },
  medication: {
    title: 'Medication and dose',
    notStarted: 'Not started yet',
    intervalHint:
      'Changing this starts your prediction afresh from your last dose. Your history is kept.',
    followNote:
      'New entries start with these. They also follow your newest logged dose. Only your provider decides a dose change.',
  },
  schedule: {
    title: 'Schedule and reminders',
    paused: 'Reminders paused',
    describe: (time: string) => `Reminder at ${time}`,
  },
  level: 'Estimated medication level',
  supply: { title: 'Supply', detail: 'Doses left and refill reminders' },
  sites: {
    title: 'Sites to skip',
    describe: (siteCount: number) => (siteCount === 0 ? 'None' : pluralize(siteCount, 'site')),
    intro:
      'Pennant won’t suggest a site that you skip, though you can still choose it. An arm shot can need a second person.',
    skip: (siteName: string) => `Skip ${siteName.toLowerCase()}`,
    keepOne: 'Leave at least one site to suggest.',
  },
  safety: { title: 'Safety information', detail: 'Warnings and when to get help' },
  goals: { title: 'Goals', detail: 'Target weight and daily targets' },
  startWeight: {
    title: 'Start weight',
    hint: 'Your progress is measured from here. Leave it empty to use your first logged weight.',
  },
  weightUnit: 'Weight unit',
  waterUnit: 'Water unit',
  theme: { label: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  backup: {
    title: 'Backup and data',
    never: 'No backup yet',
    last: (date: string) => `Last backup: ${date}`,
  },
  import: { title: 'Import a history', detail: 'From Shotsy, a scale or a spreadsheet' },
  deleteAll: 'Delete all data',
  about: {
    title: 'About Pennant',
    version: (version: string) => `Version ${version}`,
    purposeTitle: 'What Pennant is for',
    purpose:
      'Pennant records what you log and shows it back to you. It is not a medical device, gives no medical advice and never suggests a dose. Talk to your provider about your treatment, and call emergency services in an emergency.',
    sourcesTitle: 'Sources',
    sources:
      'Medication facts summarize the US prescribing information on DailyMed, from the National Library of Medicine. They have not been reviewed by a clinician, and labels differ in other countries. Medication names are trademarks of their makers, who are not affiliated with Pennant.',
  },
};
