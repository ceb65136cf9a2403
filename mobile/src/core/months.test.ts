import { addMonths, getMonthRange } from './months';

it('includes the leap day in the month range', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

it('clamps an added month to its last day', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});
