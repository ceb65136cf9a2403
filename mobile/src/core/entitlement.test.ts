import { getYearlySavingPercent, isHonoredOffline, type Entitlement } from './entitlement';

const entitlement: Entitlement = {
  active: true,
  plan: 'monthly',
  expires_at: '2027-01-08T12:00:00Z',
};

test.each([
  ['2027-01-11T12:00:00.000Z', true],
  ['2027-01-11T12:00:00.001Z', false],
])('at %s a cache that expired on January 8 at noon is honored: %s', (instant, expected) => {
  expect(isHonoredOffline(entitlement, new Date(instant))).toBe(expected);
});

test.each([{ active: false }, { expires_at: null }])('a cache with %j is not honored', (change) => {
  expect(isHonoredOffline({ ...entitlement, ...change }, new Date('2027-01-01'))).toBe(false);
});

test.each([
  [29.99, 4.99, 49],
  [30, 5, 50],
  [70, 5, 0],
  [30, 0, 0],
])('%d a year against %d a month saves %d%%', (yearlyPrice, monthlyPrice, expected) => {
  expect(getYearlySavingPercent(yearlyPrice, monthlyPrice)).toBe(expected);
});
