import { buildMedication } from '@dev/testing/records';

import { INGREDIENTS, type Ingredient } from './catalog/catalog';
import { DAY_MS, HOUR_MS } from './dates';
import {
  buildLevelCurve,
  findModeledIngredient,
  getLookbackMs,
  KINETICS,
  sampleLevels,
  type LevelDose,
} from './medicationLevel';

function computeLevel(ingredient: Ingredient, doses: LevelDose[], hours: number): number {
  return sampleLevels(ingredient, doses, [hours * HOUR_MS])[0]?.levelMg ?? NaN;
}

function buildWeeklyDoses(doseCount: number): LevelDose[] {
  return Array.from({ length: doseCount }, (_, index) => ({
    takenAt: index * 7 * DAY_MS,
    doseMg: 1,
  }));
}

describe('sampleLevels', () => {
  it('gives 1.74 mg at 24 h after 2.5 mg of tirzepatide', () => {
    expect(computeLevel('tirzepatide', [{ takenAt: 0, doseMg: 2.5 }], 24)).toBeCloseTo(1.74, 2);
  });

  it('gives 0.73 mg at 48 h after 1 mg of semaglutide', () => {
    expect(computeLevel('semaglutide', buildWeeklyDoses(1), 48)).toBeCloseTo(0.73, 2);
  });

  it('accumulates weekly semaglutide to twice the first trough', () => {
    const doses = buildWeeklyDoses(30);
    const steadyTroughMg = computeLevel('semaglutide', doses, 30 * 168);
    expect(steadyTroughMg / computeLevel('semaglutide', doses, 168)).toBeCloseTo(2, 2);
  });

  it('uses the higher bioavailability of dulaglutide only at 0.75 mg', () => {
    const lowDoseLevelMg = computeLevel('dulaglutide', [{ takenAt: 0, doseMg: 0.75 }], 48);
    const highDoseLevelMg = computeLevel('dulaglutide', [{ takenAt: 0, doseMg: 1.5 }], 48);
    expect(highDoseLevelMg / lowDoseLevelMg).toBeCloseTo((2 * 0.47) / 0.65);
  });

  it('is zero before the first dose', () => {
    expect(computeLevel('semaglutide', buildWeeklyDoses(3), -1)).toBe(0);
  });

  it.each(INGREDIENTS)('peaks at the label’s time for a first dose of %s', (ingredient) => {
    const instants = Array.from({ length: 100 }, (_, hours) => hours * HOUR_MS);
    const levels = sampleLevels(ingredient, buildWeeklyDoses(1), instants).map(
      ({ levelMg }) => levelMg,
    );
    expect(levels.indexOf(Math.max(...levels))).toBe(KINETICS[ingredient].peakHours);
  });

  it.each(INGREDIENTS)('leaves under 0.01% of a %s dose after the lookback', (ingredient) => {
    const hours = getLookbackMs(ingredient) / HOUR_MS;
    expect(computeLevel(ingredient, buildWeeklyDoses(1), hours)).toBeLessThan(0.0001);
  });
});

describe('findModeledIngredient', () => {
  it('returns the ingredient of an injection', () => {
    expect(findModeledIngredient(buildMedication('wegovy'))).toBe('semaglutide');
  });

  it.each(['rybelsus', 'other'])('returns null for %s', (medicationId) => {
    expect(findModeledIngredient(buildMedication(medicationId))).toBeNull();
  });
});

describe('buildLevelCurve', () => {
  const window = { fromEpochMs: DAY_MS, nowEpochMs: 10.3 * DAY_MS, toEpochMs: 20 * DAY_MS };
  const curve = buildLevelCurve('semaglutide', buildWeeklyDoses(3), window);

  it('joins the history and the forecast at the current instant', () => {
    expect(curve.currentSample.epochMs).toBe(window.nowEpochMs);
    expect([curve.history.at(-1), curve.forecast[0]]).toEqual([
      curve.currentSample,
      curve.currentSample,
    ]);
  });

  it('samples the trough at each dose', () => {
    expect(curve.history.map(({ epochMs }) => epochMs)).toContain(7 * DAY_MS);
  });
});
