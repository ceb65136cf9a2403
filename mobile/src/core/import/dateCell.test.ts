import { isDateCell, parseDateCell } from './dateCell';
import { formatSecondOfDay, parseTimeCell } from './timeCell';

describe('parseDateCell', () => {
  it.each([
    '2026-08-15',
    '2026/8/15',
    '2026.08.15 06:41:10',
    '2026-08-15T06:41:10.250+02:00',
    '20260815',
    '15.08.2026',
    '15/8/26',
    '15 Aug 2026',
    '15-Aug-26',
    'August 15th, 2026',
    'Sat, Aug 15, 2026 at 6:41 AM',
    '46249',
    '1786795200',
    '1786795200000',
  ])('reads %s', (text) => {
    expect(parseDateCell(text).day_first?.date).toBe('2026-08-15');
  });

  it.each([
    '2026-02-29',
    '13/13/2026',
    '15/08/202',
    '2026-08-15 noon',
    '15 Aug',
    '0026-08-15',
    '84',
  ])('rejects %s', (text) => {
    expect(isDateCell(text)).toBe(false);
  });
});

describe('parseTimeCell', () => {
  it.each([
    ['8:05', '08:05:00'],
    ['20.15', '20:15:00'],
    ['12:00 AM', '00:00:00'],
    ['12:30:45\u202fp.m.', '12:30:45'],
    ['9pm', '21:00:00'],
    ['0.75', '18:00:00'],
  ])('reads %s as %s', (text, expected) => {
    expect(formatSecondOfDay(parseTimeCell(text)?.secondOfDay ?? NaN)).toBe(expected);
  });

  it.each([
    ['06:00Z', 0],
    ['06:00 +05:30', 330],
    ['06:00-0400', -240],
    ['06:00', null],
  ])('reads the offset of %s', (text, expected) => {
    expect(parseTimeCell(text)?.utcOffsetMinutes).toBe(expected);
  });

  it.each(['24:00', '8:61', '13:00 PM', '8', '06:00+99'])('rejects %s', (text) => {
    expect(parseTimeCell(text)).toBeNull();
  });
});
