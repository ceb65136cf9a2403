import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  setNow(now: Date): void;
}

/** Stands still until `setNow` moves it. */
export function createFakeClock(initialNow: Date): FakeClock {
  let epochMs = initialNow.getTime();
  return {
    now: () => new Date(epochMs),
    setNow(now) {
      epochMs = now.getTime();
    },
  };
}
