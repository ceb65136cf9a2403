import { OTHER_MEDICATION_ID, pickMedication } from './records/medication';
import { applyMedication, isCurrentMedication, type Profile } from './records/profile';
import type { Shot } from './records/shot';

/** `other_medication` is applied only after the user confirms it. */
export type MedicationChange = 'none' | 'dose' | 'medication' | 'other_medication';

/** Whether `shot` is at or after the instant at which the user last set the medication directly. */
export function overridesChoice(shot: Shot, { medicationSetAt }: Profile): boolean {
  return medicationSetAt === null || shot.takenAt >= medicationSetAt;
}

/** Returns how the profile must change to follow `newestShot`. */
export function detectMedicationChange(profile: Profile, newestShot: Shot): MedicationChange {
  if (!overridesChoice(newestShot, profile)) return 'none';
  if (isCurrentMedication(newestShot, profile)) {
    return profile.doseMg === newestShot.doseMg ? 'none' : 'dose';
  }
  return newestShot.medicationId === OTHER_MEDICATION_ID ? 'other_medication' : 'medication';
}

/** Makes the medication and dose of `shot` current, and retains what the user set directly. */
export function followShot(profile: Profile, shot: Shot): Profile {
  const { medication, doseMg, overriddenChoice } = profile;
  return {
    ...applyMedication(profile, pickMedication(shot), shot.doseMg),
    overriddenChoice: overriddenChoice ?? { medication, doseMg },
  };
}

/** Reverses `followShot`. */
export function restoreChoice(profile: Profile): Profile {
  const { medication, doseMg } = profile.overriddenChoice ?? profile;
  const restored = medication ? applyMedication(profile, medication, doseMg) : profile;
  return { ...restored, medication, doseMg, overriddenChoice: null };
}
