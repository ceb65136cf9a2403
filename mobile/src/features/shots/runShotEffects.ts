import {
  detectMedicationChange,
  followShot,
  overridesChoice,
  restoreChoice,
} from '@/core/currentMedication';
import { getMedicationName, isSameMedication } from '@/core/records/medication';
import { hasCustomSchedule, isCurrentMedication, type Profile } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import { findNewestTreatmentShot } from '@/db/medicationShotRepository';
import { findProfile } from '@/db/profileRepository';
import { findNewestShot } from '@/db/shotRepository';
import { updateProfile } from '@/features/profile/updateProfile';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { shotsText } from '@/i18n/shots';

const TOAST_CHANNEL = 'medication';

/** Applies `update` to the profile, and states the resulting medication and dose if they changed. */
async function changeMedication(
  context: AppContext,
  profile: Profile,
  update: (profile: Profile) => Profile,
): Promise<void> {
  await updateProfile(context, update);
  const updatedProfile = update(profile);
  const { medication, doseMg } = updatedProfile;
  if (!medication || doseMg === null) return;
  const isUnchangedMedication = isCurrentMedication(medication, profile);
  if (isUnchangedMedication && doseMg === profile.doseMg) return;

  const dose = context.formatter.formatDose(doseMg);
  const isScheduleReset = hasCustomSchedule(profile) && !hasCustomSchedule(updatedProfile);
  const message = isUnchangedMedication
    ? shotsText.doseChanged(dose)
    : shotsText.medicationChanged(getMedicationName(medication), dose, isScheduleReset);
  context.showToast({ message, tone: 'info', channel: TOAST_CHANNEL });
}

/** Returns the newest shot, unless it is a one-off: a custom medication that the user declines. */
async function findFollowedShot(
  context: AppContext,
  profile: Profile,
  previousNewestShot: Shot | null,
): Promise<Shot | null> {
  const shot = await context.database.read(findNewestShot);
  if (!shot || detectMedicationChange(profile, shot) !== 'other_medication') return shot;

  const wasDeclined =
    previousNewestShot?.id === shot.id && isSameMedication(previousNewestShot, shot);
  const isAdopted =
    !wasDeclined && (await context.requestConfirmation(shotsText.adopt(getMedicationName(shot))));
  return isAdopted
    ? shot
    : context.database.read((db) => findNewestTreatmentShot(db, profile.medication));
}

async function followNewestShot(
  context: AppContext,
  previousNewestShot: Shot | null,
): Promise<void> {
  const profile = await context.database.read(findProfile);
  if (!profile) return;
  const shot = await findFollowedShot(context, profile, previousNewestShot);
  const now = context.clock.now();
  if (!shot || !overridesChoice(shot, profile)) {
    if (!profile.overriddenChoice) return;
    await changeMedication(context, profile, (stored) => restoreChoice(stored, now));
  } else if (detectMedicationChange(profile, shot) !== 'none') {
    await changeMedication(context, profile, (stored) => followShot(stored, shot, now));
  }
}

/**
 * Brings the profile, the screens and the reminders in line with the shots. Never rejects.
 * `previousNewestShot` is the newest shot before the change; it raises no question again.
 */
export async function runShotEffects(
  context: AppContext,
  previousNewestShot: Shot | null = null,
): Promise<void> {
  await followNewestShot(context, previousNewestShot).catch(() =>
    context.showToast({ message: shotsText.followFailed, tone: 'error', channel: TOAST_CHANNEL }),
  );
  await Promise.all([refreshRecords(context, 'shots'), rescheduleReminders(context)]);
}
