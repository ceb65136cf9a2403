import { z } from 'zod/v3';

import { findCatalogMedication, MEDICATION_FORMS } from '../catalog/catalog';
import { reportAs } from '../validation';
import { idSchema, nameSchema } from './fields';

export const OTHER_MEDICATION_ID = 'other';

/** A catalog medication, or `other` with the user's name for it. */
export const medicationChoiceSchema = z
  .object({
    medicationId: idSchema.refine(
      (id) => id === OTHER_MEDICATION_ID || findCatalogMedication(id) !== undefined,
    ),
    customName: nameSchema.nullable(),
    form: z.enum(MEDICATION_FORMS),
  })
  .refine(
    (choice) => (choice.medicationId === OTHER_MEDICATION_ID) === (choice.customName !== null),
    reportAs('name_required', 'customName'),
  );

export type MedicationChoice = z.infer<typeof medicationChoiceSchema>;

/** Copies only the medication fields of `record`. */
export function pickMedication(record: MedicationChoice): MedicationChoice {
  return { medicationId: record.medicationId, customName: record.customName, form: record.form };
}

/** Returns a key that is equal for the same medication; custom names match ignoring case. */
export function getMedicationKey({ medicationId, customName }: MedicationChoice): string {
  return customName === null ? medicationId : `${medicationId}:${customName.trim().toLowerCase()}`;
}

export function isSameMedication(first: MedicationChoice, second: MedicationChoice): boolean {
  return getMedicationKey(first) === getMedicationKey(second);
}

export function getMedicationName({ medicationId, customName }: MedicationChoice): string {
  return customName ?? findCatalogMedication(medicationId)?.name ?? medicationId;
}

/** Returns the interval that choosing `medication` presets. */
export function getPresetIntervalDays(medication: MedicationChoice): number {
  const fallbackDays = medication.form === 'oral' ? 1 : 7;
  return findCatalogMedication(medication.medicationId)?.frequencyDays ?? fallbackDays;
}
