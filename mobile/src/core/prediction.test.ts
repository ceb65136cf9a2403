import { buildDateSeries } from '@dev/testing/schedules';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { predictNextShot } from './prediction';

const WEEKLY = { baseIntervalDays: 7, minimumGapDays: 2 };

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    { gaps: [10, 10, 10, 10], base: 7, minimum: 2, intervalDays: 10, basis: 'history' },
    { gaps: [7, 7, 7, 30], base: 7, minimum: 2, intervalDays: 7, basis: 'history' },
    { gaps: [7, 8], base: 7, minimum: 2, intervalDays: 8, basis: 'history' },
    { gaps: [21, 21], base: 7, minimum: 2, intervalDays: 21, basis: 'history' },
    { gaps: [22, 40], base: 7, minimum: 2, intervalDays: 7, basis: 'default' },
    { gaps: [5, 5], base: 7, minimum: 3, intervalDays: 5, basis: 'history' },
    { gaps: [7, 3], base: 7, minimum: 3, intervalDays: 7, basis: 'default' },
    { gaps: [1, 1], base: 7, minimum: 3, intervalDays: 7, basis: 'default' },
    { gaps: [1, 2], base: 1, minimum: 1, intervalDays: 1, basis: 'default' },
    { gaps: [10], base: 7, minimum: 2, intervalDays: 7, basis: 'default' },
  ])('gaps $gaps on base $base give $intervalDays days by $basis', (row) => {
    const prediction = predictNextShot({
      shotDates: buildDateSeries('2027-03-05', row.gaps),
      baseIntervalDays: row.base,
      minimumGapDays: row.minimum,
    });
    expect(prediction).toMatchObject({ intervalDays: row.intervalDays, basis: row.basis });
  });

  it.each([
    ['2027-03-08', '2027-03-15'],
    ['2027-03-25', '2027-04-01'],
    ['2027-04-01', '2027-04-08'],
    ['2027-11-01', '2027-11-08'],
  ])('adds whole days to %s across a daylight-saving change', (shotDate, expected) => {
    expect(predictNextShot({ shotDates: [shotDate], ...WEEKLY })?.nextDate).toBe(expected);
  });
});

it('returns null without a shot', () => {
  expect(predictNextShot({ shotDates: [], ...WEEKLY })).toBeNull();
});

it('accepts dates in any order', () => {
  const shotDates = ['2027-01-21', '2027-01-01', '2027-01-11'];
  expect(predictNextShot({ shotDates, ...WEEKLY })?.nextDate).toBe('2027-01-31');
});

it('counts two shots on one date once', () => {
  const shotDates = ['2027-01-01', '2027-01-11', '2027-01-11'];
  expect(predictNextShot({ shotDates, ...WEEKLY })?.basis).toBe('default');
});

it('reads only the last five gaps', () => {
  const shotDates = buildDateSeries('2027-01-01', [14, 14, 14, 14, 14, 14, 9, 9, 9]);
  expect(predictNextShot({ shotDates, ...WEEKLY })?.intervalDays).toBe(9);
});
