import { findCatalogMedication, type CatalogMedication } from './catalog/catalog';
import { DAY_MS, HOUR_MS } from './dates';
import { getPresetIntervalDays, isSameMedication, OTHER_MEDICATION_ID } from './records/medication';
import type { Profile } from './records/profile';
import type { Shot } from './records/shot';

/** A reason to ask for confirmation before a shot is saved. */
export type ShotWarning =
  | { kind: 'nearby_shot'; nearbyShot: Shot }
  | { kind: 'above_maximum'; medication: CatalogMedication }
  | { kind: 'skipped_step'; previousDoseMg: number };

/** Half a day, because consecutive daily doses are often less than 24 hours apart. */
const DAILY_WINDOW_MS = 12 * HOUR_MS;

function isCurrentMedication(shot: Shot, profile: Profile): boolean {
  return profile.medication !== null && isSameMedication(profile.medication, shot);
}

/** Returns how close another dose must be to `shot`, on either side, to count as a duplicate. */
export function getDuplicateWindowMs(shot: Shot, profile: Profile): number {
  const medication = findCatalogMedication(shot.medicationId);
  const usesProfileInterval = !medication && isCurrentMedication(shot, profile);
  const intervalDays = usesProfileInterval ? profile.intervalDays : getPresetIntervalDays(shot);
  if (intervalDays === 1) return DAILY_WINDOW_MS;
  // A gap of exactly the label's minimum is permitted.
  return Math.max(DAY_MS, (medication?.minimumGapDays ?? 0) * DAY_MS - 1);
}

interface WarningInput {
  shot: Shot;
  profile: Profile;
  /** The stored shots within `getDuplicateWindowMs` of `shot`. */
  shotsInWindow: readonly Shot[];
  /** The stored shot of the same medication that precedes `shot`. */
  precedingShot: Shot | null;
}

function findNearbyShot({ shot, shotsInWindow }: WarningInput): Shot | undefined {
  const getDistanceMs = (other: Shot) => Math.abs(other.takenAt - shot.takenAt);
  return shotsInWindow
    .filter((other) => other.id !== shot.id)
    .filter((other) => other.medicationId !== OTHER_MEDICATION_ID || isSameMedication(other, shot))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))[0];
}

function findDoseWarning({ shot, profile, precedingShot }: WarningInput): ShotWarning | null {
  const medication = findCatalogMedication(shot.medicationId);
  if (!medication) return null;
  if (shot.doseMg > medication.maxDoseMg) return { kind: 'above_maximum', medication };

  const profileDoseMg = isCurrentMedication(shot, profile) ? profile.doseMg : null;
  const previousDoseMg = precedingShot?.doseMg ?? profileDoseMg;
  if (previousDoseMg === null) return null;
  const nextStepMg = medication.doseStepsMg.find((stepMg) => stepMg > previousDoseMg) ?? Infinity;
  return shot.doseMg > nextStepMg ? { kind: 'skipped_step', previousDoseMg } : null;
}

export function listShotWarnings(input: WarningInput): ShotWarning[] {
  const nearbyShot = findNearbyShot(input);
  const warnings: (ShotWarning | null)[] = [
    nearbyShot ? { kind: 'nearby_shot', nearbyShot } : null,
    findDoseWarning(input),
  ];
  return warnings.filter((warning) => warning !== null);
}
