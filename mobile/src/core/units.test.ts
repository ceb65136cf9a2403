import fc from 'fast-check';

import {
  fromStoredValue,
  getDisplayUnit,
  LB_PER_STONE,
  roundToDigits,
  toStoneAndPounds,
  toStoredValue,
} from './units';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

it('stores 1 lb as 0.45359237 kg', () => {
  expect(toStoredValue(1, 'lb')).toBe(0.45359237);
});

it('stores 1 oz as 29.5735 ml', () => {
  expect(toStoredValue(1, 'oz')).toBe(29.5735);
});

it.each(['lb', 'oz'] as const)('reads back any one-decimal amount in %s', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 9000 }), (tenthCount) => {
      const storedValue = toStoredValue(tenthCount / 10, unit);
      expect(roundToDigits(fromStoredValue(storedValue, unit), 1)).toBe(tenthCount / 10);
    }),
    PROPERTY_OPTIONS,
  );
});

it('carries 63.49 kg up to 10 st 0 lb', () => {
  expect(toStoneAndPounds(63.49)).toEqual({ stone: 10, pounds: 0 });
});

it('keeps the pounds of any weight below one stone', () => {
  fc.assert(
    fc.property(fc.double({ min: 20, max: 400, noNaN: true }), (weightKg) => {
      expect(toStoneAndPounds(weightKg).pounds).toBeLessThan(LB_PER_STONE);
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  ['weight', 'lb'],
  ['water', 'oz'],
  ['protein', 'g'],
] as const)('displays %s in %s for a user of stone and ounces', (type, expectedUnit) => {
  expect(getDisplayUnit(type, { weightUnit: 'st', waterUnit: 'oz' })).toBe(expectedUnit);
});
