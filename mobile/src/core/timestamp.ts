import {
  getLocalPosition,
  toClockTime,
  toLocalInstant,
  type ClockTime,
  type IsoDate,
  type LocalPosition,
} from './dates';

/** An instant with the zone context in which it was recorded. */
export interface Timestamp extends LocalPosition {
  epochMs: number;
}

export function createTimestamp(instant: Date): Timestamp {
  return { epochMs: instant.getTime(), ...getLocalPosition(instant) };
}

/** Returns the timestamp at which the phone's current zone shows `time` on `date`. */
export function createLocalTimestamp(date: IsoDate, time: ClockTime): Timestamp {
  return createTimestamp(toLocalInstant(date, time));
}

export function getTimestampTime({ epochMs, utcOffsetMinutes }: Timestamp): ClockTime {
  return toClockTime(epochMs, utcOffsetMinutes);
}

/** Returns the default timestamp of a new entry: `now`, or the same wall-clock time on `date`. */
export function createEntryTimestamp(now: Date, date?: IsoDate): Timestamp {
  const timestamp = createTimestamp(now);
  if (date === undefined || date === timestamp.localDate) return timestamp;
  return createLocalTimestamp(date, getTimestampTime(timestamp));
}
