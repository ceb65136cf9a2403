import { buildMetric, buildShot, buildSideEffect } from '@dev/testing/records';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';

import { loadReport, type ReportPeriod } from './loadReport';

async function loadHistoryReport(period: ReportPeriod, options: TestOptions) {
  const { database } = await createTestContext(options);
  return database.read((db) => loadReport(db, period, '2027-01-11'));
}

describe('loadReport', () => {
  it('includes only the shots of the period', async () => {
    const shots = [buildShot('2026-12-11'), buildShot('2026-12-12')];
    expect((await loadHistoryReport('1m', { shots })).shots).toEqual([shots[1]]);
  });

  it('starts the whole history at the first entry', async () => {
    const report = await loadHistoryReport('all', {
      shots: [buildShot('2026-08-06')],
      metrics: [buildMetric('weight', 100, '2026-07-30')],
    });
    expect(report.range).toEqual({ from: '2026-07-30', to: '2027-01-11' });
  });

  it('attributes a side effect to a dose taken just before the period', async () => {
    const { sideEffectTable } = await loadHistoryReport('1m', {
      shots: [buildShot('2026-12-11')],
      sideEffects: [buildSideEffect('2026-12-12')],
    });
    expect(sideEffectTable.rows[0]?.tallies.map(({ entryCount }) => entryCount)).toEqual([1, 0]);
  });

  it('rates only the doses since the switch to the current medication', async () => {
    const shots = [
      buildShot('2026-11-01'),
      buildShot('2026-12-20', { medicationId: 'saxenda' }),
      buildShot('2026-12-31'),
      buildShot('2027-01-07'),
    ];
    const { onTimeRate } = await loadHistoryReport('all', { shots });
    expect(onTimeRate).toMatchObject({ onTimeCount: 1, dueCount: 1 });
  });
});
