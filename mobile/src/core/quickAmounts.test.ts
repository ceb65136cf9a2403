import { getUsualAmount, listQuickAmounts } from './quickAmounts';

it('offers water in whole ounces to a user of ounces', () => {
  const [firstAmount] = listQuickAmounts('water', { weightUnit: 'lb', waterUnit: 'oz' });
  expect(firstAmount).toBe(8 * 29.5735);
});

it.each([
  ['keeps the default without entries', [], 250],
  ['keeps the default for an amount logged twice', [500, 500, 330], 250],
  ['adopts an amount logged three times', [330, 500, 500, 500], 500],
  ['prefers the newer of two equally frequent amounts', [330, 500, 330, 500, 330, 500], 330],
  ['never adopts zero', [0, 0, 0], 250],
])('%s', (_title, recentValues, expectedAmount) => {
  expect(getUsualAmount(recentValues, 250)).toBe(expectedAmount);
});
