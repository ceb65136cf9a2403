import { buildShot } from '@dev/testing/records';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { listDoseDates, removeSkippedGaps } from './doseDates';

describe.each(TIME_ZONES)('a dose after midnight in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it.each([
    ['03:59', '2027-01-10'],
    ['04:00', '2027-01-11'],
  ])('at %s counts for %s on a daily medication', (time, expected) => {
    expect(listDoseDates([buildShot('2027-01-11', { time })], true)).toEqual([expected]);
  });

  it('keeps its date when the previous date has a dose', () => {
    const shots = [buildShot('2027-01-11', { time: '01:00' }), buildShot('2027-01-10')];
    expect(listDoseDates(shots, true)).toEqual(['2027-01-10', '2027-01-11']);
  });

  it('keeps its date on a weekly medication', () => {
    const shots = [buildShot('2027-01-11', { time: '01:00' })];
    expect(listDoseDates(shots, false)).toEqual(['2027-01-11']);
  });
});

it('keeps the date of a dose after travel', () => {
  setTimeZone('Pacific/Auckland');
  const shot = buildShot('2027-01-11', { time: '08:00' });
  setTimeZone('America/New_York');
  expect(listDoseDates([shot], true)).toEqual(['2027-01-11']);
});

it('removes only the gap that contains a skipped dose', () => {
  const dates = ['2027-01-01', '2027-01-09', '2027-01-25', '2027-02-03'];
  expect(removeSkippedGaps(dates, ['2027-01-17'])).toEqual([
    '2027-01-17',
    '2027-01-25',
    '2027-02-03',
  ]);
});
