import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';
import { setTimeZone } from '@dev/testing/timeZones';

import { loadCalendarMonth } from './loadCalendarMonth';

const TODAY = '2027-01-11';

async function loadJanuary(options: TestOptions) {
  const { database } = await createTestContext(options);
  return database.read((db) => loadCalendarMonth(db, '2027-01-01', TODAY));
}

it('marks each predicted date of the month', async () => {
  expect(await loadJanuary({ shots: [buildShot('2027-01-07')] })).toEqual({
    '2027-01-07': ['shot'],
    '2027-01-14': ['predicted'],
    '2027-01-21': ['predicted'],
    '2027-01-28': ['predicted'],
  });
});

it('marks no prediction before today', async () => {
  const markersByDate = await loadJanuary({ shots: [buildShot('2026-12-28')] });

  expect(Object.keys(markersByDate)).toEqual([TODAY, '2027-01-18', '2027-01-25']);
});

it('marks a weight as a metric', async () => {
  const metrics = [buildMetric('weight', 90, '2027-01-03')];

  expect(await loadJanuary({ metrics })).toEqual({ '2027-01-03': ['metric'] });
});

it('keeps a record on its date after travel', async () => {
  setTimeZone('America/New_York');
  const sideEffects = [buildSideEffect('2027-01-05', { time: '23:30' })];
  setTimeZone('Pacific/Auckland');

  expect(await loadJanuary({ sideEffects })).toEqual({ '2027-01-05': ['sideEffect'] });
});
