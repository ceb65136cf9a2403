import { MINUTE_MS, toLocalInstant, type IsoDate } from '../dates';
import { createTimestamp, type Timestamp } from '../timestamp';
import type { FileDateTime } from './dateCell';
import { formatSecondOfDay } from './timeCell';

const NOON_SECOND_OF_DAY = 12 * 3600;

function createWallClockInstant(date: IsoDate, secondOfDay: number): Date {
  const clockTime = formatSecondOfDay(secondOfDay).slice(0, 5);
  return new Date(toLocalInstant(date, clockTime).getTime() + (secondOfDay % 60) * 1000);
}

export function createOffsetTimestamp(
  localDate: IsoDate,
  secondOfDay: number,
  utcOffsetMinutes: number,
): Timestamp {
  const epochMs = Date.parse(localDate) + secondOfDay * 1000 - utcOffsetMinutes * MINUTE_MS;
  return { epochMs, utcOffsetMinutes, localDate };
}

/**
 * Locates a time of the file. A UTC time moves to the phone's zone, and another offset is kept.
 * A date without a time is noon, or `now` on a day whose noon has not come.
 */
export function resolveTimestamp({ date, time }: FileDateTime, now: Date): Timestamp {
  if (!time) {
    const noon = createTimestamp(createWallClockInstant(date, NOON_SECOND_OF_DAY));
    if (noon.epochMs <= now.getTime()) return noon;
    const current = createTimestamp(now);
    return current.localDate === date ? current : noon;
  }
  const { secondOfDay, utcOffsetMinutes } = time;
  if (utcOffsetMinutes === null) return createTimestamp(createWallClockInstant(date, secondOfDay));
  const timestamp = createOffsetTimestamp(date, secondOfDay, utcOffsetMinutes);
  return utcOffsetMinutes === 0 ? createTimestamp(new Date(timestamp.epochMs)) : timestamp;
}

/** Returns the local date and a key that orders the times of that date. */
export function resolveLocalDate(
  dateTime: FileDateTime,
  now: Date,
): { date: IsoDate; sortKey: number } {
  const { date, time } = dateTime;
  // Zone lookups are slow on Hermes, and only a UTC time needs one.
  if (time?.utcOffsetMinutes !== 0) {
    return { date, sortKey: Date.parse(date) + (time?.secondOfDay ?? 0) * 1000 };
  }
  const { localDate, epochMs } = resolveTimestamp(dateTime, now);
  return { date: localDate, sortKey: epochMs };
}
