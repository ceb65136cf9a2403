import { computeWeightChange } from './weightChange';

const weights = [
  { date: '2027-01-01', weightKg: 100 },
  { date: '2027-01-15', weightKg: 98 },
];

test('compares the last weight with the first', () => {
  expect(computeWeightChange(weights)).toEqual({ changeKg: -2, percent: -2, weeklyChangeKg: -1 });
});

test('an undated baseline changes the total but not the weekly rate', () => {
  expect(computeWeightChange(weights, 112)).toEqual({
    changeKg: -14,
    percent: -12.5,
    weeklyChangeKg: -1,
  });
});

test('less than a week has no weekly rate', () => {
  const recentWeights = [...weights.slice(1), { date: '2027-01-21', weightKg: 97 }];
  expect(computeWeightChange(recentWeights)?.weeklyChangeKg).toBeNull();
});

test('one weight that is its own baseline has no change', () => {
  expect(computeWeightChange(weights.slice(0, 1), 100)).toBeNull();
});
