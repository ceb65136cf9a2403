import fc from 'fast-check';

import { computeValueAxis } from './valueAxis';

test.each([
  [197.4, 228, [190, 200, 210, 220, 230]],
  [0, 0.73, [0, 0.2, 0.4, 0.6, 0.8]],
  [0.1, 0.3, [0.1, 0.15, 0.2, 0.25, 0.3]],
])('%d to %d has round ticks', (min, max, expectedTicks) => {
  expect(computeValueAxis({ min, max }).ticks).toEqual(expectedTicks);
});

test('a single value is centered in the minimum span', () => {
  expect(computeValueAxis({ min: 80, max: 80 }, { minSpan: 4 }).ticks).toEqual([
    78, 79, 80, 81, 82,
  ]);
});

test('widening a series of zeros adds no negative tick', () => {
  expect(computeValueAxis({ min: 0, max: 0 }).domain).toEqual({ min: 0, max: 1 });
});

test('the axis encloses the data within the tick limit', () => {
  const valueArbitrary = fc.integer({ min: 0, max: 10_000_000 }).map((value) => value / 100);
  const limitArbitrary = fc.integer({ min: 3, max: 8 });
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, limitArbitrary, (first, second, maxTickCount) => {
      const dataDomain = { min: Math.min(first, second), max: Math.max(first, second) };
      const { domain, ticks } = computeValueAxis(dataDomain, { maxTickCount });
      expect(domain.min).toBeLessThanOrEqual(dataDomain.min);
      expect(domain.max).toBeGreaterThanOrEqual(dataDomain.max);
      expect(ticks.length).toBeLessThanOrEqual(maxTickCount);
    }),
    { seed: 1 },
  );
});
