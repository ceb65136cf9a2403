import { DAY_MS } from './dates';
import {
  isSameMedication,
  OTHER_MEDICATION_ID,
  pickMedication,
  type MedicationChoice,
} from './records/medication';
import {
  applyMedication,
  hasCustomSchedule,
  isCurrentMedication,
  scheduleSettingsSchema,
  type Profile,
} from './records/profile';
import type { Shot } from './records/shot';

/** A shot of the previous medication up to this long after a switch corrects that switch. */
const CORRECTION_WINDOW_MS = DAY_MS;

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

function hasResettableSettings(profile: Profile): boolean {
  const { historyStartDate, movedDose, reminderLeadHours } = profile;
  return (
    hasCustomSchedule(profile) ||
    historyStartDate !== null ||
    movedDose !== null ||
    reminderLeadHours > 0
  );
}

/** Returns the entry for the schedule that a switch at `now` replaces, or none for a preset. */
function archiveSchedule(profile: Profile, now: Date): Profile['replacedSchedules'] {
  const { medication } = profile;
  if (!medication || !hasResettableSettings(profile)) return [];
  const settings = scheduleSettingsSchema.parse(profile);
  return [{ medication, replacedAt: now.getTime(), settings }];
}

interface MedicationSource {
  medication: MedicationChoice;
  doseMg: number | null;
  /** The instant of the shot or of the user's choice. */
  epochMs: number;
}

/** A correction of a switch restores the replaced schedule. Any other switch applies the preset. */
function switchMedication(
  profile: Profile,
  { medication, doseMg, epochMs }: MedicationSource,
  now: Date,
): Profile {
  const updatedProfile = applyMedication(profile, medication, doseMg);
  if (isCurrentMedication(medication, profile)) return updatedProfile;
  const { replacedSchedules } = profile;
  const entry = replacedSchedules.find((other) => isSameMedication(other.medication, medication));
  const isCorrection = entry !== undefined && epochMs < entry.replacedAt + CORRECTION_WINDOW_MS;
  return {
    ...updatedProfile,
    ...(isCorrection && entry.settings),
    replacedSchedules: [
      ...replacedSchedules.filter((other) => other !== entry),
      ...archiveSchedule(profile, now),
    ],
  };
}

/** Makes the medication and dose of `shot` current, and retains what the user set directly. */
export function followShot(profile: Profile, shot: Shot, now: Date): Profile {
  const { medication, doseMg, overriddenChoice } = profile;
  const source = { medication: pickMedication(shot), doseMg: shot.doseMg, epochMs: shot.takenAt };
  return {
    ...switchMedication(profile, source, now),
    overriddenChoice: overriddenChoice ?? { medication, doseMg },
  };
}

/** Reverses `followShot`. */
export function restoreChoice(profile: Profile, now: Date): Profile {
  const { medication, doseMg } = profile.overriddenChoice ?? profile;
  const epochMs = profile.medicationSetAt ?? profile.createdAt;
  const restored = medication
    ? switchMedication(profile, { medication, doseMg, epochMs }, now)
    : {
        ...profile,
        replacedSchedules: [...profile.replacedSchedules, ...archiveSchedule(profile, now)],
      };
  return { ...restored, medication, doseMg, overriddenChoice: null };
}
