import { buildMedication, buildShot, buildSideEffect } from '@dev/testing/records';

import { buildInsightSummary } from './insightSummary';

const history = {
  medication: buildMedication('zepbound'),
  lastShot: null,
  sideEffects: [],
  today: '2027-01-11',
};

test('a user who has not started sends no medication and no dose', () => {
  expect(buildInsightSummary({ ...history, medication: null })).toEqual({
    medication: null,
    last_dose_mg: null,
    days_since_dose: null,
    side_effects: [],
  });
});

test('a dose dated tomorrow counts as 0 days ago', () => {
  const summary = buildInsightSummary({ ...history, lastShot: buildShot('2027-01-12') });

  expect(summary.days_since_dose).toBe(0);
});

test('only the newest 100 side effects are sent', () => {
  const recentEntries = Array.from({ length: 100 }, () => buildSideEffect('2027-01-10'));
  const sideEffects = [buildSideEffect('2027-01-01'), ...recentEntries];

  const summary = buildInsightSummary({ ...history, sideEffects });

  expect(summary.side_effects.map((entry) => entry.days_ago)).toEqual(Array(100).fill(1));
});
