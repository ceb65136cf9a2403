import fc from 'fast-check';

import { toEpochDay } from '../dates';
import { computeTimeTicks } from './timeTicks';

function listTickLabels(from: string, to: string): string[] {
  const ticks = computeTimeTicks({ min: toEpochDay(from), max: toEpochDay(to) });
  return ticks.map(({ date, style }) => `${date} ${style}`);
}

test('a single date has one tick', () => {
  expect(listTickLabels('2027-01-11', '2027-01-11')).toEqual(['2027-01-11 monthDay']);
});

test('weekly ticks count back from the last date', () => {
  expect(listTickLabels('2026-12-24', '2027-01-11')).toEqual([
    '2026-12-28 monthDay',
    '2027-01-04 monthDay',
    '2027-01-11 monthDay',
  ]);
});

test('several months have a tick on the first of each', () => {
  expect(listTickLabels('2026-09-06', '2027-01-11')).toEqual([
    '2026-10-01 month',
    '2026-11-01 month',
    '2026-12-01 month',
    '2027-01-01 month',
  ]);
});

test('several years have a tick on each first of January', () => {
  expect(listTickLabels('2024-02-01', '2027-01-11')).toEqual([
    '2025-01-01 year',
    '2026-01-01 year',
    '2027-01-01 year',
  ]);
});

test('any span has from one tick to the limit, all inside the domain', () => {
  const spanArbitrary = fc.oneof(fc.nat(400), fc.nat(20_000));
  fc.assert(
    fc.property(
      fc.nat(21_000),
      spanArbitrary,
      fc.integer({ min: 3, max: 7 }),
      (min, span, limit) => {
        const ticks = computeTimeTicks({ min, max: min + span }, limit);
        expect(ticks.length).toBeGreaterThan(0);
        expect(ticks.length).toBeLessThanOrEqual(limit);
        expect(ticks.filter(({ x }) => x < min || x > min + span)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
