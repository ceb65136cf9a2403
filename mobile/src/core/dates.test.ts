import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import {
  addDays,
  countDaysBetween,
  getLocalPosition,
  getWeekRange,
  toLocalDate,
  toLocalInstant,
} from './dates';

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('adds whole days across a daylight-saving change', () => {
    expect(addDays('2027-03-08', 28)).toBe('2027-04-05');
  });

  it('counts whole days across a daylight-saving change', () => {
    expect(countDaysBetween('2027-03-08', '2027-04-05')).toBe(28);
  });

  it.each(['00:00', '23:59'])('keeps %s on its local date', (time) => {
    expect(toLocalDate(toLocalInstant('2027-03-14', time))).toBe('2027-03-14');
  });
});

it('locates an instant in the current zone', () => {
  setTimeZone('America/New_York');
  expect(getLocalPosition(new Date('2027-01-12T03:00:00Z'))).toEqual({
    utcOffsetMinutes: -300,
    localDate: '2027-01-11',
  });
});

it.each([
  [0, { from: '2027-01-10', to: '2027-01-16' }],
  [1, { from: '2027-01-04', to: '2027-01-10' }],
])('starts the week of a Sunday on weekday %d', (firstWeekday, expected) => {
  expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(expected);
});
