import { normalizeToken } from './cellText';

export interface TimeOfDay {
  secondOfDay: number;
  /** Null for a wall-clock time in the phone's zone. */
  utcOffsetMinutes: number | null;
}

export const SECONDS_PER_DAY = 86_400;

const TIME_PATTERN =
  /^(\d\d?)(?:[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)? ?([+-][\d:]+)?$/;

/** A spreadsheet stores a time as a fraction of a day. */
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;

/** Returns the offset of `+05:30`, `-0500` or `+01` in minutes, or null for other text. */
export function parseUtcOffset(text: string): number | null {
  const [, sign, hours, minutes = '0'] = /^([+-])(\d\d?):?([0-5]\d)?$/.exec(text) ?? [];
  if (!hours || Number(hours) > 16) return null;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - magnitude : magnitude;
}

function toHourOfDay(hour: number, meridiem: string | undefined): number | null {
  if (!meridiem) return hour < 24 ? hour : null;
  return hour >= 1 && hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : null;
}

/** Parses a 12-hour or 24-hour time with an optional zone. Returns null for other text. */
export function parseTimeCell(text: string): TimeOfDay | null {
  const token = normalizeToken(text).toLowerCase();
  if (DAY_FRACTION_PATTERN.test(token)) {
    const secondOfDay = Math.round(Number(token.replace(',', '.')) * SECONDS_PER_DAY);
    return { secondOfDay: Math.min(secondOfDay, SECONDS_PER_DAY - 1), utcOffsetMinutes: null };
  }

  const [, hourText, minuteText, secondText, meridiem, utcName, offsetText] =
    TIME_PATTERN.exec(token) ?? [];
  if (!minuteText && !meridiem) return null;
  const hour = toHourOfDay(Number(hourText), meridiem);
  const minute = Number(minuteText ?? 0);
  const second = Number(secondText ?? 0);
  if (hour === null || minute > 59 || second > 59) return null;

  const secondOfDay = hour * 3600 + minute * 60 + second;
  if (!offsetText) return { secondOfDay, utcOffsetMinutes: utcName ? 0 : null };
  const utcOffsetMinutes = parseUtcOffset(offsetText);
  return utcOffsetMinutes === null ? null : { secondOfDay, utcOffsetMinutes };
}

/** Returns `HH:mm:ss`. */
export function formatSecondOfDay(secondOfDay: number): string {
  return new Date(secondOfDay * 1000).toISOString().slice(11, 19);
}
