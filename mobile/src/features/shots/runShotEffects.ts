import { detectMedicationChange } from '@/core/currentMedication';
import { getMedicationName, pickMedication } from '@/core/records/medication';
import { applyMedication } from '@/core/records/profile';
import { findProfile } from '@/db/profileRepository';
import { findNewestShot } from '@/db/shotRepository';
import { updateProfile } from '@/features/profile/updateProfile';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { shotsText } from '@/i18n/shots';

const TOAST_CHANNEL = 'medication';

async function followNewestShot(context: AppContext): Promise<void> {
  const [profile, shot] = await context.database.read(
    async (db) => [await findProfile(db), await findNewestShot(db)] as const,
  );
  if (!profile || !shot) return;
  const change = detectMedicationChange(profile, shot);
  if (change === 'none') return;

  const name = getMedicationName(shot);
  if (
    change === 'other_medication' &&
    !(await context.requestConfirmation(shotsText.adopt(name)))
  ) {
    // Dating the current choice after this shot keeps the question from being repeated.
    return updateProfile(context, { medicationSetAt: shot.takenAt + 1 });
  }

  await updateProfile(context, (stored) =>
    applyMedication(stored, pickMedication(shot), shot.doseMg),
  );
  const dose = context.formatter.formatDose(shot.doseMg);
  const message =
    change === 'dose' ? shotsText.doseChanged(dose) : shotsText.medicationChanged(name, dose);
  context.showToast({ message, tone: 'info', channel: TOAST_CHANNEL });
}

/** Brings the profile, the screens and the reminders in line with the shots. Never rejects. */
export async function runShotEffects(context: AppContext): Promise<void> {
  await followNewestShot(context).catch(() =>
    context.showToast({ message: shotsText.followFailed, tone: 'error', channel: TOAST_CHANNEL }),
  );
  await Promise.all([refreshRecords(context, 'shots'), rescheduleReminders(context)]);
}
