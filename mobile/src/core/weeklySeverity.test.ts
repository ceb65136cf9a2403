import { buildSideEffect } from '@dev/testing/records';

import { summarizeWeeklySeverity } from './weeklySeverity';

test('averages each week, and gives a week without entries no severity', () => {
  const sideEffects = [
    buildSideEffect('2027-01-03', { severity: 4 }),
    buildSideEffect('2027-01-09', { severity: 1 }),
  ];
  const lastWeek = { from: '2027-01-10', to: '2027-01-16' };
  expect(summarizeWeeklySeverity(sideEffects, lastWeek, 2)).toEqual([
    { range: { from: '2027-01-03', to: '2027-01-09' }, entryCount: 2, averageSeverity: 2.5 },
    { range: lastWeek, entryCount: 0, averageSeverity: null },
  ]);
});
