import medications from './medications.json';

export const MEDICATION_FORMS = ['injection', 'oral'] as const;
export type MedicationForm = (typeof MEDICATION_FORMS)[number];

export const INGREDIENTS = ['semaglutide', 'tirzepatide', 'dulaglutide', 'liraglutide'] as const;
export type Ingredient = (typeof INGREDIENTS)[number];

export interface CatalogMedication {
  id: string;
  name: string;
  ingredient: Ingredient;
  form: MedicationForm;
  frequencyDays: number;
  /** Ascending. Empty for a compounded medication, which has no label. */
  doseStepsMg: number[];
  /** The label's maximum; for a compounded medication, its ingredient's injectable maximum. */
  maxDoseMg: number;
  /** The label's minimum gap between two doses; null when it states none. */
  minimumGapDays: number | null;
  hasLabel: boolean;
  /** Whether the quiz ranks it and the library has its profile. */
  isRanked: boolean;
  summary: string;
}

/** The catalog test validates the JSON file against this type's schema. */
export const CATALOG = medications as readonly CatalogMedication[];

export function findCatalogMedication(medicationId: string): CatalogMedication | undefined {
  return CATALOG.find((medication) => medication.id === medicationId);
}
