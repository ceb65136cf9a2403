import type { MedicationForm } from '@/core/catalog/catalog';
import type { MetricType } from '@/core/records/metric';
import type { ShotSite } from '@/core/records/shot';
import { isStandardKind, type StandardSideEffectKind } from '@/core/records/sideEffect';

export const metricNames: Record<MetricType, string> = {
  weight: 'Weight',
  calories: 'Calories',
  protein: 'Protein',
  water: 'Water',
  fiber: 'Fiber',
  exercise: 'Exercise',
  steps: 'Steps',
  carbs: 'Carbs',
  fat: 'Fat',
};

export const siteNames: Record<ShotSite, string> = {
  abd_l: 'Abdomen, left',
  abd_r: 'Abdomen, right',
  thigh_l: 'Thigh, left',
  thigh_r: 'Thigh, right',
  arm_l: 'Upper arm, left',
  arm_r: 'Upper arm, right',
  none: 'Site not recorded',
};

/** The word for one dose of a medication, in lower case. */
export const doseNouns: Record<MedicationForm, string> = { injection: 'shot', oral: 'pill' };

const sideEffectNames: Record<StandardSideEffectKind, string> = {
  nausea: 'Nausea',
  heartburn: 'Heartburn',
  food_noise: 'Food noise',
  suppressed_appetite: 'Suppressed appetite',
  vomiting: 'Vomiting',
  constipation: 'Constipation',
  diarrhea: 'Diarrhea',
  fatigue: 'Fatigue',
  headache: 'Headache',
  abdominal_pain: 'Abdominal pain',
  injection_site_reaction: 'Injection-site reaction',
};

export function getSideEffectName(kind: string): string {
  return isStandardKind(kind) ? sideEffectNames[kind] : kind;
}

const severityNames = ['Very mild', 'Mild', 'Moderate', 'Severe', 'Very severe'];

export function getSeverityName(severity: number): string {
  return severityNames[Math.round(severity) - 1] ?? String(severity);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
