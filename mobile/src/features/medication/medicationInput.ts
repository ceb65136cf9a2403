import { findCatalogMedication, type MedicationForm } from '@/core/catalog/catalog';
import { OTHER_MEDICATION_ID, type MedicationChoice } from '@/core/records/medication';
import type { Formatter } from '@/i18n/formatter';
import { DOSE_FRACTION_DIGITS } from '@/i18n/numberFormatter';

/** The medication and dose fields of a form. */
export interface MedicationInput {
  /** Empty until one is chosen. */
  medicationId: string;
  customName: string;
  form: MedicationForm;
  doseText: string;
  /** NaN while `doseText` is not a number. Kept apart, so that a stored dose is never parsed. */
  doseMg: number;
}

export function createMedicationInput(
  { formatInput }: Formatter,
  medication: MedicationChoice | null,
  doseMg: number | null,
): MedicationInput {
  return {
    medicationId: medication?.medicationId ?? '',
    customName: medication?.customName ?? '',
    form: medication?.form ?? 'injection',
    doseText: doseMg === null ? '' : formatInput(doseMg, DOSE_FRACTION_DIGITS),
    doseMg: doseMg ?? NaN,
  };
}

/** Choosing another medication clears the dose: milligrams do not carry over between products. */
export function selectMedication(input: MedicationInput, medicationId: string): MedicationInput {
  if (medicationId === input.medicationId) return input;
  const form = findCatalogMedication(medicationId)?.form ?? 'injection';
  return { medicationId, customName: '', form, doseText: '', doseMg: NaN };
}

export function toMedicationChoice(input: MedicationInput): MedicationChoice {
  const customName = input.medicationId === OTHER_MEDICATION_ID ? input.customName.trim() : null;
  return { medicationId: input.medicationId, customName, form: input.form };
}
