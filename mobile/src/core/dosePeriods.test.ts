import { buildShot } from '@dev/testing/records';

import { computePeriodChange, groupDosePeriods, splitWeightsByPeriod } from './dosePeriods';

const periods = groupDosePeriods([
  buildShot('2027-01-01'),
  buildShot('2027-01-08'),
  buildShot('2027-01-15', { doseMg: 5 }),
]);

function buildWeights(weightsByDate: Record<string, number>) {
  return Object.entries(weightsByDate).map(([date, weightKg]) => ({ date, weightKg }));
}

function listChanges(weightsByDate: Record<string, number>) {
  const weights = buildWeights(weightsByDate);
  return periods.map((period) => computePeriodChange(period, weights)?.changeKg);
}

describe('groupDosePeriods', () => {
  test('a period ends at the next one, or 30 days after its last shot', () => {
    expect(periods).toMatchObject([
      { doseMg: 2.5, firstShotDate: '2027-01-01', endDate: '2027-01-15', shotCount: 2 },
      { doseMg: 5, firstShotDate: '2027-01-15', endDate: '2027-02-14', shotCount: 1 },
    ]);
  });

  test('returning to an earlier dose starts a new period', () => {
    const shots = [2.5, 5, 2.5].map((doseMg) => buildShot('2027-01-01', { doseMg }));
    expect(groupDosePeriods(shots).map(({ doseMg }) => doseMg)).toEqual([2.5, 5, 2.5]);
  });

  test('another medication at the same dose starts a new period', () => {
    const shots = [buildShot('2027-01-01'), buildShot('2027-01-08', { medicationId: 'mounjaro' })];
    expect(groupDosePeriods(shots)).toHaveLength(2);
  });

  test('custom names match ignoring case', () => {
    const shots = ['Trial pen', 'TRIAL PEN'].map((customName) =>
      buildShot('2027-01-01', { medicationId: 'other', customName }),
    );
    expect(groupDosePeriods(shots)).toHaveLength(1);
  });
});

describe('computePeriodChange', () => {
  test('adjacent periods share a weight, so that their changes add up to the total', () => {
    expect(listChanges({ '2026-12-30': 100, '2027-01-14': 98, '2027-01-20': 95 })).toEqual([
      -2, -3,
    ]);
  });

  test('a weight from long before the period is not its baseline', () => {
    const [changeKg] = listChanges({ '2026-06-01': 120, '2027-01-03': 100, '2027-01-10': 99 });
    expect(changeKg).toBe(-1);
  });

  test('a period with one weight has no result', () => {
    expect(listChanges({ '2027-01-14': 98 })).toEqual([undefined, undefined]);
  });
});

describe('splitWeightsByPeriod', () => {
  test('segments join, and weights outside every period have no dose', () => {
    const weights = buildWeights({
      '2026-12-20': 101,
      '2027-01-01': 100,
      '2027-01-08': 99,
      '2027-01-15': 98,
      '2027-03-01': 97,
    });
    const actual = splitWeightsByPeriod(weights, periods).map((segment) => [
      segment.period?.doseMg,
      segment.weights.map(({ weightKg }) => weightKg),
    ]);
    expect(actual).toEqual([
      [undefined, [101, 100]],
      [2.5, [100, 99, 98]],
      [5, [98, 97]],
      [undefined, [97]],
    ]);
  });
});
