import { computeGoalProgress } from './goalProgress';

const today = '2027-01-11';

test.each([
  ['partway', 100, 98, 0.2, 8],
  ['above the start weight', 100, 103, 0, 13],
  ['past the target', 100, 88, 1, 0],
  ['above a target that equals the start weight', 90, 92, 0, 2],
])('progress to 90 kg when %s', (_, startKg, weightKg, completedRatio, remainingKg) => {
  const input = { weights: [{ date: today, weightKg }], targetWeightKg: 90, today };
  expect(computeGoalProgress(input, startKg)).toMatchObject({ completedRatio, remainingKg });
});

test('the start weight is the current weight until one is logged', () => {
  const progress = computeGoalProgress({ weights: [], targetWeightKg: 90, today }, 100);
  expect(progress).toMatchObject({ currentWeightKg: 100, remainingKg: 10, completedRatio: 0 });
});
