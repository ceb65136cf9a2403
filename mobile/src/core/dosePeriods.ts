import { addDays, DAYS_PER_WEEK, type IsoDate } from './dates';
import { isSameMedication, pickMedication, type MedicationChoice } from './records/medication';
import type { WeightPoint } from './records/metric';
import { MAX_INTERVAL_DAYS } from './records/profile';
import type { Shot } from './records/shot';
import { computeWeightChange, type WeightChange } from './weightChange';

export type DatedDose = Pick<Shot, keyof MedicationChoice | 'doseMg' | 'localDate'>;

/** A run of consecutive shots of one medication and dose. */
export interface DosePeriod {
  medication: MedicationChoice;
  doseMg: number;
  firstShotDate: IsoDate;
  lastShotDate: IsoDate;
  /**
   * The next period's `firstShotDate`, or the longest interval after `lastShotDate` if that is
   * earlier: weights long after the last shot belong to no dose. It can be in the future.
   */
  endDate: IsoDate;
  shotCount: number;
}

export interface WeightSegment {
  /** Null for weights before the first shot or after a period's `endDate`. */
  period: DosePeriod | null;
  weights: WeightPoint[];
}

/** `shots` are oldest first, and so is the result. */
export function groupDosePeriods(shots: readonly DatedDose[]): DosePeriod[] {
  const runs: Omit<DosePeriod, 'endDate'>[] = [];
  for (const shot of shots) {
    const run = runs[runs.length - 1];
    if (run && run.doseMg === shot.doseMg && isSameMedication(run.medication, shot)) {
      run.lastShotDate = shot.localDate;
      run.shotCount += 1;
    } else {
      runs.push({
        medication: pickMedication(shot),
        doseMg: shot.doseMg,
        firstShotDate: shot.localDate,
        lastShotDate: shot.localDate,
        shotCount: 1,
      });
    }
  }
  return runs.map((run, index) => {
    const latestEndDate = addDays(run.lastShotDate, MAX_INTERVAL_DAYS);
    const nextStartDate = runs[index + 1]?.firstShotDate ?? latestEndDate;
    return { ...run, endDate: nextStartDate < latestEndDate ? nextStartDate : latestEndDate };
  });
}

/** Returns how many of `weights`, which ascend by date, are dated on or before `date`. */
function countWeightsThrough(weights: readonly WeightPoint[], date: IsoDate): number {
  let lowIndex = 0;
  let highIndex = weights.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((weights[middleIndex]?.date ?? date) <= date) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

/**
 * Measures from the latest weight in the week up to the period's first shot, or else from the
 * first weight after it, to the last weight through `endDate`. `weights` ascend by date.
 */
export function computePeriodChange(
  period: DosePeriod,
  weights: readonly WeightPoint[],
): WeightChange | null {
  const earlierCount = countWeightsThrough(weights, period.firstShotDate);
  const baseline = weights[earlierCount - 1];
  const isBaselineRecent =
    baseline !== undefined && baseline.date >= addDays(period.firstShotDate, -DAYS_PER_WEEK);
  const startIndex = isBaselineRecent ? earlierCount - 1 : earlierCount;
  return computeWeightChange(
    weights.slice(startIndex, countWeightsThrough(weights, period.endDate)),
  );
}

/**
 * Splits `weights` by the period of each date; both inputs are oldest first. Each segment but the
 * last also ends with the next segment's first weight, so that their lines join.
 */
export function splitWeightsByPeriod(
  weights: readonly WeightPoint[],
  periods: readonly DosePeriod[],
): WeightSegment[] {
  const segments: WeightSegment[] = [];
  let startedCount = 0;
  for (const weight of weights) {
    let nextPeriod = periods[startedCount];
    while (nextPeriod && nextPeriod.firstShotDate <= weight.date) {
      startedCount += 1;
      nextPeriod = periods[startedCount];
    }
    const latestPeriod = periods[startedCount - 1];
    const period = latestPeriod && weight.date <= latestPeriod.endDate ? latestPeriod : null;
    const segment = segments[segments.length - 1];
    segment?.weights.push(weight);
    if (segment?.period !== period) segments.push({ period, weights: [weight] });
  }
  return segments;
}
