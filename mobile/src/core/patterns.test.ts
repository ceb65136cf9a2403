import { buildShot, buildSideEffect } from '@dev/testing/records';

import { findPainBySite, findSideEffectPatterns, selectPatternShots } from './patterns';
import type { InjectionSite } from './records/shot';

const shots = ['2027-01-22', '2027-01-15', '2027-01-08', '2027-01-01'].map((date) =>
  buildShot(date),
);
const nausea = ['2027-01-02', '2027-01-09', '2027-01-17'].map((date) => buildSideEffect(date));

function buildRatedShots(site: InjectionSite, ratings: (number | null)[]) {
  return ratings.map((pain) => buildShot('2027-01-01', { site, pain }));
}

describe('findSideEffectPatterns', () => {
  test('counts entries by their day after the preceding shot', () => {
    expect(findSideEffectPatterns(shots, nausea)).toEqual([
      { kind: 'nausea', entryCountsByDay: [0, 2, 1, 0, 0, 0, 0], entryCount: 3, peakDays: [1] },
    ]);
  });

  test('an entry earlier on the day of a shot does not count for that shot', () => {
    const earlyEntry = buildSideEffect('2027-01-08', { time: '07:00' });
    expect(findSideEffectPatterns(shots, [...nausea, earlyEntry])[0]?.entryCount).toBe(3);
  });

  test('three shots are too few', () => {
    expect(findSideEffectPatterns(shots.slice(1), nausea)).toEqual([]);
  });

  test('two entries are too few', () => {
    expect(findSideEffectPatterns(shots, nausea.slice(1))).toEqual([]);
  });
});

test('selectPatternShots stops at a daily medication', () => {
  const history = [...shots, buildShot('2026-12-30', { medicationId: 'saxenda' }), ...shots];
  expect(selectPatternShots(history)).toEqual(shots);
});

describe('findPainBySite', () => {
  test('averages rated shots only, least painful site first', () => {
    const ratedShots = [
      ...buildRatedShots('abd_l', [3, 4, 5, null]),
      ...buildRatedShots('thigh_r', [0, 0, 3]),
      ...buildRatedShots('arm_l', [9, 9, null]),
    ];
    expect(findPainBySite(ratedShots)).toEqual([
      { site: 'thigh_r', averagePain: 1, ratingCount: 3 },
      { site: 'abd_l', averagePain: 4, ratingCount: 3 },
    ]);
  });

  test('one site has nothing to be compared with', () => {
    expect(findPainBySite(buildRatedShots('abd_l', [3, 4, 5]))).toEqual([]);
  });
});
