import { getMedicationName, isSameMedication } from '@/core/records/medication';
import { DEFAULT_PROFILE } from '@/core/records/profile';
import type { Shot } from '@/core/records/shot';
import { listShotWarnings, MAX_DUPLICATE_WINDOW_MS, type ShotWarning } from '@/core/shotWarnings';
import type { Db } from '@/db/database';
import { findProfile } from '@/db/profileRepository';
import { findPrecedingShot, findShotById, listShotsByInstant } from '@/db/shotRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { shotsText } from '@/i18n/shots';

const text = shotsText.warnings;

function isSameDose(first: Shot, second: Shot): boolean {
  return (
    isSameMedication(first, second) &&
    first.doseMg === second.doseMg &&
    first.takenAt === second.takenAt
  );
}

/** An edit of only the site, pain or note raises no warning again. */
export async function loadShotWarnings(db: Db, shot: Shot): Promise<ShotWarning[]> {
  const storedShot = await findShotById(db, shot.id);
  if (storedShot && isSameDose(storedShot, shot)) return [];
  const profile = (await findProfile(db)) ?? DEFAULT_PROFILE;
  return listShotWarnings({
    shot,
    profile,
    shotsInWindow: await listShotsByInstant(
      db,
      shot.takenAt - MAX_DUPLICATE_WINDOW_MS,
      shot.takenAt + MAX_DUPLICATE_WINDOW_MS,
    ),
    precedingShot: await findPrecedingShot(db, shot),
  });
}

function describeWarning(context: AppContext, shot: Shot, warning: ShotWarning): string {
  const { formatDose, formatRelativeDate, formatTime } = context.formatter;
  const dose = formatDose(shot.doseMg);
  switch (warning.kind) {
    case 'nearby_shot': {
      const { localDate, takenAt, utcOffsetMinutes } = warning.nearbyShot;
      return text.nearbyShot(
        getMedicationName(warning.nearbyShot),
        formatRelativeDate(localDate, context.todayStore.getState()),
        formatTime(takenAt, utcOffsetMinutes),
      );
    }
    case 'above_maximum': {
      const { hasLabel, name, ingredient, maxDoseMg } = warning.medication;
      return hasLabel
        ? text.aboveMaximum(dose, name, formatDose(maxDoseMg))
        : text.aboveIngredientMaximum(dose, ingredient, formatDose(maxDoseMg));
    }
    case 'skipped_step':
      return text.skippedStep(dose, formatDose(warning.previousDoseMg));
  }
}

/** Asks once about everything unusual in `shot`. Resolves to true when it should be saved. */
export async function confirmShot(context: AppContext, shot: Shot): Promise<boolean> {
  const warnings = await context.database.read((db) => loadShotWarnings(db, shot));
  if (warnings.length === 0) return true;
  return context.requestConfirmation({
    title: text.title,
    message: warnings.map((warning) => describeWarning(context, shot, warning)).join('\n\n'),
    confirmLabel: text.confirm,
    cancelLabel: text.cancel,
  });
}
