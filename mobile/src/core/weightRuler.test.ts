import { weightKgSchema } from './records/fields';
import { toStoredValue, WEIGHT_UNITS } from './units';
import { clampTickIndex, getTickWeightKg, toTickIndex } from './weightRuler';

it('rounds a weight to the nearest tenth of the unit', () => {
  expect(toTickIndex(82.46, 'kg')).toBe(825);
});

it('counts tenths of a pound for a user of stone', () => {
  expect(getTickWeightKg(1510, 'st')).toBe(toStoredValue(151, 'lb'));
});

describe.each(WEIGHT_UNITS)('in %s', (unit) => {
  it.each([-Infinity, Infinity])('clamps the index %d to a valid weight', (tickIndex) => {
    const weightKg = getTickWeightKg(clampTickIndex(tickIndex, unit), unit);
    expect(weightKgSchema.safeParse(weightKg).success).toBe(true);
  });
});
