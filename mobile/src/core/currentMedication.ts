import { isSameMedication, OTHER_MEDICATION_ID } from './records/medication';
import type { Profile } from './records/profile';
import type { Shot } from './records/shot';

/** `other_medication` is applied only after the user confirms it. */
export type MedicationChange = 'none' | 'dose' | 'medication' | 'other_medication';

/** Returns how the profile must change to follow `newestShot`. */
export function detectMedicationChange(profile: Profile, newestShot: Shot): MedicationChange {
  const { medication, medicationSetAt, doseMg } = profile;
  if (medicationSetAt !== null && medicationSetAt > newestShot.takenAt) return 'none';
  if (medication && isSameMedication(medication, newestShot)) {
    return doseMg === newestShot.doseMg ? 'none' : 'dose';
  }
  return newestShot.medicationId === OTHER_MEDICATION_ID ? 'other_medication' : 'medication';
}
