import type { MedicationForm } from '@/core/catalog/catalog';

import { capitalizeText, doseNouns } from './names';
import { pluralize } from './plural';

function describeElapsedDays(dayCount: number): string {
  if (dayCount <= 0) return 'today';
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 14) return `${dayCount} days ago`;
  return `${pluralize(Math.floor(dayCount / 7), 'week')} ago`;
}

function getPainName(pain: number): string {
  if (pain === 0) return 'None';
  if (pain <= 3) return 'Mild';
  return pain <= 6 ? 'Moderate' : 'Severe';
}

export const shotsText = {
  logTitle: (form: MedicationForm) => `Log ${doseNouns[form]}`,
  editTitle: (form: MedicationForm) => `Edit ${doseNouns[form]}`,
  save: (form: MedicationForm) => `Save ${doseNouns[form]}`,
  saved: (form: MedicationForm) => `${capitalizeText(doseNouns[form])} saved`,
  deleted: (form: MedicationForm) => `${capitalizeText(doseNouns[form])} deleted`,
  doseChanged: (dose: string) => `Your current dose is now ${dose}`,
  medicationChanged: (name: string, dose: string, isScheduleReset: boolean) =>
    `Your current medication is now ${name}, ${dose}${isScheduleReset ? '. Your schedule was reset, so check it.' : ''}`,
  followFailed: 'Your current medication couldn’t be updated. Check it in Settings.',
  adopt: (name: string) => ({
    title: `Make ${name} your current medication?`,
    message: 'Your next date and your reminders will follow it. The entry is saved either way.',
    confirmLabel: 'Make it current',
    cancelLabel: 'Just this once',
  }),
  site: {
    label: 'Injection site',
    left: 'Left',
    right: 'Right',
    suggested: 'Suggested',
    lastShot: 'Your last shot',
    neverUsed: 'Not used yet',
    lastUsed: (dayCount: number) => `Last used ${describeElapsedDays(dayCount)}`,
  },
  pain: {
    label: 'Pain',
    notRated: 'Not rated',
    clear: 'Clear',
    clearLabel: 'Clear pain rating',
    describe: (pain: number) => `${pain} · ${getPainName(pain)}`,
  },
  pause: {
    title: 'It has been a while',
    message: (dayCount: number) =>
      `Your last dose was ${dayCount} days ago. After a break, check your dose with your provider before you take it.`,
  },
  warnings: {
    title: 'Check before you save',
    confirm: 'Save anyway',
    cancel: 'Go back',
    nearbyShot: (name: string, date: string, time: string) =>
      `You already logged ${name} close to this time: ${date}, ${time}.`,
    aboveMaximum: (dose: string, name: string, maximum: string) =>
      `${dose} is more than the highest dose on the ${name} label, ${maximum}.`,
    aboveIngredientMaximum: (dose: string, ingredient: string, maximum: string) =>
      `${dose} is more than the highest approved ${ingredient} injection, ${maximum}. Syringe units are not milligrams.`,
    skippedStep: (dose: string, previousDose: string) =>
      `${dose} is more than one step up from your previous dose, ${previousDose}.`,
  },
  history: {
    title: (form: MedicationForm) => (form === 'oral' ? 'Dose history' : 'Shot history'),
    emptyTitle: 'Nothing logged yet',
    emptyMessage: 'Each dose you log is listed here, where you can edit or delete it.',
  },
};
