import { computeGoalProgress } from './goalProgress';

const today = '2027-01-11';

test.each([
  ['partway', 100, 98, { completedRatio: 0.2, remainingKg: 8 }],
  ['above the start weight', 100, 103, { completedRatio: 0, remainingKg: 13 }],
  ['past the target', 100, 88, { completedRatio: 1, remainingKg: 0 }],
  ['above a target that equals the start weight', 90, 92, { completedRatio: 0, remainingKg: 2 }],
])('progress to 90 kg when %s', (_, startKg, weightKg, expected) => {
  const input = { weights: [{ date: today, weightKg }], targetWeightKg: 90, today };
  expect(computeGoalProgress(input, startKg)).toMatchObject(expected);
});

test('the start weight is the current weight until one is logged', () => {
  const progress = computeGoalProgress({ weights: [], targetWeightKg: 90, today }, 100);
  expect(progress).toMatchObject({ currentWeightKg: 100, remainingKg: 10, completedRatio: 0 });
});
