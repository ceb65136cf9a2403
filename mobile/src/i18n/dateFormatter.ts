import {
  countDaysBetween,
  toClockTime,
  type ClockTime,
  type DateRange,
  type IsoDate,
} from '@/core/dates';
import type { Locale } from '@/core/locale';

import { commonText } from './common';

const DATE_STYLES = {
  /** Jan 14 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 14 */
  longMonthDay: { month: 'long', day: 'numeric' },
  /** Jan 14, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Thu, Jan 14 */
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thursday, January 14 */
  longWeekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan 2027 */
  shortMonthYear: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const RELATIVE_DAY_NAMES = new Map([
  [-1, commonText.yesterday],
  [0, commonText.today],
  [1, commonText.tomorrow],
]);

function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** Every format works in UTC on wall-clock values, so none depends on the phone's zone. */
export function createDateFormatter({ languageTag, uses24HourClock }: Locale) {
  const formatsByName = new Map<string, Intl.DateTimeFormat>();

  function getFormat(name: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
    const format =
      formatsByName.get(name) ??
      new Intl.DateTimeFormat(languageTag, { ...options, calendar: 'gregory', timeZone: 'UTC' });
    formatsByName.set(name, format);
    return format;
  }

  function formatDate(date: IsoDate, style: DateStyle): string {
    return getFormat(style, DATE_STYLES[style]).format(Date.parse(date));
  }

  /** Formats `date` in `style`, or with its year when that is not the year of `today`. */
  function formatShortDate(date: IsoDate, today: IsoDate, style: DateStyle = 'monthDay'): string {
    return formatDate(date, isSameYear(date, today) ? style : 'monthDayYear');
  }

  /** Returns `Today`, `Yesterday`, `Tomorrow` or the date, with its year when that differs. */
  function formatRelativeDate(date: IsoDate, today: IsoDate): string {
    return (
      RELATIVE_DAY_NAMES.get(countDaysBetween(today, date)) ??
      formatShortDate(date, today, 'weekdayMonthDay')
    );
  }

  /** Omits the year when `from` and `to` are both in the year of `today`. */
  function formatDateRange({ from, to }: DateRange, today: IsoDate): string {
    const endText = isSameYear(from, to)
      ? formatShortDate(to, today)
      : formatDate(to, 'monthDayYear');
    return from === to ? endText : `${formatShortDate(from, to)} – ${endText}`;
  }

  function formatClockTime(time: ClockTime): string {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    const format = getFormat('time', { hour: 'numeric', minute: '2-digit', hourCycle });
    return format.format(Date.parse(`1970-01-01T${time}:00Z`));
  }

  return {
    formatDate,
    formatShortDate,
    formatRelativeDate,
    formatDateRange,
    formatClockTime,
    /** Formats the wall-clock time at which a record happened. */
    formatTime: (epochMs: number, utcOffsetMinutes: number) =>
      formatClockTime(toClockTime(epochMs, utcOffsetMinutes)),
  };
}
