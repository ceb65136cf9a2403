import { GERMAN_LOCALE } from '@dev/testing/testServices';

import { createDateFormatter } from './dateFormatter';

const TODAY = '2027-01-11';

const formatter = createDateFormatter({ ...GERMAN_LOCALE, languageTag: 'en-US' });

it.each([
  ['2027-01-10', 'Yesterday'],
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-14', 'Thu, Jan 14'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formats %s relative to today as %s', (date, expectedText) => {
  expect(formatter.formatRelativeDate(date, TODAY)).toBe(expectedText);
});

it.each([
  ['2027-01-03', '2027-01-09', 'Jan 3 – Jan 9'],
  ['2026-12-27', '2027-01-02', 'Dec 27, 2026 – Jan 2, 2027'],
  ['2026-11-01', '2026-11-07', 'Nov 1 – Nov 7, 2026'],
  ['2027-01-03', '2027-01-03', 'Jan 3'],
])('formats the range from %s to %s as %s', (from, to, expectedText) => {
  expect(formatter.formatDateRange({ from, to }, TODAY)).toBe(expectedText);
});

it('formats a time on the 24-hour clock of the locale', () => {
  expect(createDateFormatter(GERMAN_LOCALE).formatClockTime('20:05')).toBe('20:05');
});

it('uses the Gregorian calendar in a locale whose default is another', () => {
  const thaiFormatter = createDateFormatter({ ...GERMAN_LOCALE, languageTag: 'th-TH' });
  expect(thaiFormatter.formatDate(TODAY, 'monthYear')).toContain('2027');
});
