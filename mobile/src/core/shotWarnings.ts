import { CATALOG, findCatalogMedication, type CatalogMedication } from './catalog/catalog';
import { DAY_MS, HOUR_MS } from './dates';
import { isSameMedication, OTHER_MEDICATION_ID } from './records/medication';
import { getFrequencyDays, isCurrentMedication, type Profile } from './records/profile';
import type { Shot } from './records/shot';

/** A reason to ask for confirmation before a shot is saved. */
export type ShotWarning =
  | { kind: 'nearby_shot'; nearbyShot: Shot }
  | { kind: 'above_maximum'; medication: CatalogMedication }
  | { kind: 'skipped_step'; previousDoseMg: number };

/** Half a day, because consecutive daily doses are often less than 24 hours apart. */
const DAILY_WINDOW_MS = 12 * HOUR_MS;

/** No medication has a longer duplicate window. */
export const MAX_DUPLICATE_WINDOW_MS =
  Math.max(...CATALOG.map(({ minimumGapDays }) => minimumGapDays ?? 1)) * DAY_MS;

/** Returns how close another dose must be to `shot`, on either side, to count as a duplicate. */
function getDuplicateWindowMs(shot: Shot, profile: Profile): number {
  if (getFrequencyDays(shot, profile) === 1) return DAILY_WINDOW_MS;
  const minimumGapDays = findCatalogMedication(shot.medicationId)?.minimumGapDays ?? 0;
  // A gap of exactly the label's minimum is permitted.
  return Math.max(DAY_MS, minimumGapDays * DAY_MS - 1);
}

interface WarningInput {
  shot: Shot;
  profile: Profile;
  /** The stored shots within `MAX_DUPLICATE_WINDOW_MS` of `shot`. */
  shotsInWindow: readonly Shot[];
  /** The stored shot of the same medication that precedes `shot`. */
  precedingShot: Shot | null;
}

/** Between two catalog medications, the longer of their windows applies. */
function findNearbyShot({ shot, profile, shotsInWindow }: WarningInput): Shot | undefined {
  const getDistanceMs = (other: Shot) => Math.abs(other.takenAt - shot.takenAt);
  function getWindowMs(other: Shot): number {
    const windowMs = getDuplicateWindowMs(shot, profile);
    if (shot.medicationId === OTHER_MEDICATION_ID) return windowMs;
    return Math.max(windowMs, getDuplicateWindowMs(other, profile));
  }
  return shotsInWindow
    .filter((other) => other.id !== shot.id)
    .filter((other) => other.medicationId !== OTHER_MEDICATION_ID || isSameMedication(other, shot))
    .filter((other) => getDistanceMs(other) <= getWindowMs(other))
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
