import { applyInterval, applyMedication, isCurrentMedication } from '@/core/records/profile';
import { findNewestShot } from '@/db/shotRepository';
import { toMedicationChoice } from '@/features/medication/medicationInput';
import type { RegimenInput } from '@/features/medication/regimen';
import { updateProfile } from '@/features/profile/updateProfile';
import type { AppContext } from '@/features/runtime/appContext';
import { changeInterval } from '@/features/schedule/saveSchedulePattern';

/** The choice outranks every shot logged so far. */
export function saveRegimen(context: AppContext, regimen: RegimenInput): Promise<void> {
  const medication = toMedicationChoice(regimen.medication);
  return updateProfile(context, async (profile, db) => {
    const newestShot = await findNewestShot(db);
    const updatedProfile = {
      ...applyMedication(profile, medication, regimen.medication.doseMg),
      overriddenChoice: null,
      replacedSchedules: [],
      // A shot can be dated up to an hour ahead of the clock.
      medicationSetAt: Math.max(context.clock.now().getTime(), (newestShot?.takenAt ?? 0) + 1),
    };
    return isCurrentMedication(medication, profile)
      ? changeInterval(db, updatedProfile, regimen.intervalDays)
      : applyInterval(updatedProfile, regimen.intervalDays);
  });
}
