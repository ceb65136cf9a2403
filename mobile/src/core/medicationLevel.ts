import { findCatalogMedication, type Ingredient } from './catalog/catalog';
import { HOUR_MS } from './dates';
import type { MedicationChoice } from './records/medication';

export interface LevelDose {
  takenAt: number;
  doseMg: number;
}

export interface LevelSample {
  epochMs: number;
  levelMg: number;
}

interface Kinetics {
  halfLifeHours: number;
  /** Calculated so that a first dose peaks at `peakHours`. */
  absorptionRatePerHour: number;
  peakHours: number;
  getBioavailability(doseMg: number): number;
}

/** Half-life, time to peak and bioavailability are from section 12.3 of each US label. */
export const KINETICS: Record<Ingredient, Kinetics> = {
  semaglutide: {
    halfLifeHours: 168,
    absorptionRatePerHour: 0.0598,
    peakHours: 48,
    getBioavailability: () => 0.89,
  },
  tirzepatide: {
    halfLifeHours: 120,
    absorptionRatePerHour: 0.138,
    peakHours: 24,
    getBioavailability: () => 0.8,
  },
  dulaglutide: {
    halfLifeHours: 120,
    absorptionRatePerHour: 0.0513,
    peakHours: 48,
    getBioavailability: (doseMg) => (doseMg === 0.75 ? 0.65 : 0.47),
  },
  liraglutide: {
    halfLifeHours: 13,
    absorptionRatePerHour: 0.143,
    peakHours: 11,
    getBioavailability: () => 0.55,
  },
};

/** After this many half-lives, less than 0.01% of a dose remains. */
const LOOKBACK_HALF_LIFE_COUNT = 15;

/** Returns the age beyond which a dose of `ingredient` no longer affects a displayed level. */
export function getLookbackMs(ingredient: Ingredient): number {
  return LOOKBACK_HALF_LIFE_COUNT * KINETICS[ingredient].halfLifeHours * HOUR_MS;
}

/** Returns null for a pill, whose absorption varies too much, and for a custom medication. */
export function findModeledIngredient(medication: MedicationChoice): Ingredient | null {
  const catalogMedication = findCatalogMedication(medication.medicationId);
  return catalogMedication?.form === 'injection' ? catalogMedication.ingredient : null;
}

/**
 * Returns the amount in the body at each of `instants`, summed over `doses`; both ascend in time.
 * One dose contributes `F × dose × ka / (ka − ke) × (e^(−ke·t) − e^(−ka·t))`. Each exponential's
 * sum is carried forward, so the cost is linear in the number of doses plus instants.
 */
export function sampleLevels(
  ingredient: Ingredient,
  doses: readonly LevelDose[],
  instants: readonly number[],
): LevelSample[] {
  const { halfLifeHours, absorptionRatePerHour, getBioavailability } = KINETICS[ingredient];
  const eliminationRatePerHour = Math.LN2 / halfLifeHours;
  const rateRatio = absorptionRatePerHour / (absorptionRatePerHour - eliminationRatePerHour);
  let eliminationSum = 0;
  let absorptionSum = 0;
  let currentEpochMs = -Infinity;
  let doseIndex = 0;

  function decaySums(epochMs: number): void {
    const elapsedHours = (epochMs - currentEpochMs) / HOUR_MS;
    eliminationSum *= Math.exp(-eliminationRatePerHour * elapsedHours);
    absorptionSum *= Math.exp(-absorptionRatePerHour * elapsedHours);
    currentEpochMs = epochMs;
  }

  return instants.map((epochMs) => {
    for (let dose = doses[doseIndex]; dose && dose.takenAt <= epochMs; dose = doses[++doseIndex]) {
      decaySums(dose.takenAt);
      const coefficient = getBioavailability(dose.doseMg) * dose.doseMg * rateRatio;
      eliminationSum += coefficient;
      absorptionSum += coefficient;
    }
    decaySums(epochMs);
    return { epochMs, levelMg: eliminationSum - absorptionSum };
  });
}

export interface LevelWindow {
  fromEpochMs: number;
  nowEpochMs: number;
  toEpochMs: number;
}

/** Both series contain `currentSample`, so that their lines join. */
export interface LevelCurve {
  history: LevelSample[];
  currentSample: LevelSample;
  forecast: LevelSample[];
}

const GRID_INTERVAL_COUNT = 120;

/** Samples `window` on a regular grid, and at each dose's trough and approximate peak. */
export function buildLevelCurve(
  ingredient: Ingredient,
  doses: readonly LevelDose[],
  { fromEpochMs, nowEpochMs, toEpochMs }: LevelWindow,
): LevelCurve {
  const peakDelayMs = KINETICS[ingredient].peakHours * HOUR_MS;
  const gridInstants = Array.from(
    { length: GRID_INTERVAL_COUNT + 1 },
    (_, index) => fromEpochMs + ((toEpochMs - fromEpochMs) * index) / GRID_INTERVAL_COUNT,
  );
  const doseInstants = doses
    .flatMap(({ takenAt }) => [takenAt, takenAt + peakDelayMs])
    .filter((epochMs) => epochMs >= fromEpochMs && epochMs <= toEpochMs);
  const instants = [...new Set([...gridInstants, ...doseInstants, nowEpochMs])].sort(
    (first, second) => first - second,
  );
  const samples = sampleLevels(ingredient, doses, instants);
  const currentIndex = instants.indexOf(nowEpochMs);
  return {
    history: samples.slice(0, currentIndex + 1),
    currentSample: samples[currentIndex] ?? { epochMs: nowEpochMs, levelMg: 0 },
    forecast: samples.slice(currentIndex),
  };
}
