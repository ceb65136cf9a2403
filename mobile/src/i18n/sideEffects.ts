import { getSeverityName, getSideEffectName } from './names';

const severityDescriptions = [
  'Barely noticeable',
  'Noticeable, but it doesn’t get in the way',
  'It gets in the way of some things',
  'It makes the day hard to get through',
  'It’s unbearable, or stops you doing anything',
];

export const sideEffectsText = {
  logTitle: 'Log side effect',
  editTitle: 'Edit side effect',
  save: 'Save side effect',
  kindQuestion: 'What are you feeling?',
  kindRequired: 'Choose a side effect.',
  customKind: 'Other',
  customName: 'Name',
  customNameHint: 'It will be in this list next time.',
  severity: 'Severity',
  severityValue: (severity: number) => `${severity} · ${getSeverityName(severity)}`,
  severityLabel: (severity: number) => `${severity}, ${getSeverityName(severity)}`,
  severityDescription: (severity: number) => severityDescriptions[severity - 1],
  saved: (kind: string) => `${getSideEffectName(kind)} logged`,
  updated: (kind: string) => `${getSideEffectName(kind)} updated`,
  deleted: (kind: string) => `${getSideEffectName(kind)} deleted`,
  urgent: {
    title: 'Please get medical advice now',
    formTitle: 'A symptom this strong needs medical advice',
    advice: 'Contact your provider, or call emergency services if you feel very unwell.',
    logged: (kind: string, severity: number) =>
      `You logged ${getSeverityName(severity).toLowerCase()} ${getSideEffectName(kind).toLowerCase()} in the last 48 hours.`,
  },
  recent: {
    title: 'Recent side effects',
    add: 'Add',
    addLabel: 'Add a side effect',
    empty: 'None logged. If something comes up, note it here to spot patterns later.',
  },
};
