import { buildMedication, buildShot, buildSideEffect } from '@dev/testing/records';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';

import { loadInsights } from './loadInsights';

async function loadSummary(options: TestOptions) {
  const { database } = await createTestContext(options);
  return (await database.read((db) => loadInsights(db, '2027-01-11'))).summary;
}

test('a later shot of "Other" does not hide the current medication’s last dose', async () => {
  const otherShot = buildShot('2027-01-09', { ...buildMedication('other'), customName: 'B12' });

  const summary = await loadSummary({ shots: [buildShot('2027-01-07'), otherShot] });

  expect(summary).toMatchObject({ medication: 'zepbound', last_dose_mg: 2.5, days_since_dose: 4 });
});

test('a dose of the previous medication is left out', async () => {
  const shots = [buildShot('2027-01-07', { medicationId: 'wegovy', doseMg: 2.4 })];

  expect(await loadSummary({ shots })).toMatchObject({
    medication: 'zepbound',
    last_dose_mg: null,
    days_since_dose: null,
  });
});

test('a dose from before a switch to another medication and back is left out', async () => {
  const shots = [buildShot('2026-06-01'), buildShot('2027-01-07', { medicationId: 'wegovy' })];

  expect(await loadSummary({ shots })).toMatchObject({ last_dose_mg: null, days_since_dose: null });
});

test('a side effect dated tomorrow counts as 0 days ago', async () => {
  const summary = await loadSummary({ sideEffects: [buildSideEffect('2027-01-12')] });

  expect(summary.side_effects).toEqual([{ kind: 'nausea', severity: 2, days_ago: 0 }]);
});
