declare const setProcessTimeZone: (timeZone: string) => void;

/** Zones on both sides of UTC, with and without daylight saving and whole-hour offsets. */
export const TIME_ZONES = [
  'UTC',
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Pacific/Auckland',
];

/** Sets the phone's zone until the current test ends. Each test starts in UTC. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
