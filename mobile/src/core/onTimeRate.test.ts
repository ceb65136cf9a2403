import { buildDateSeries, buildSchedule } from '@dev/testing/schedules';

import { computeOnTimeRate } from './onTimeRate';
import type { Profile } from './records/profile';

const SUNDAY = '2026-11-01';

function computeRateForGaps(gaps: number[], overrides: Partial<Profile> = {}) {
  const schedule = buildSchedule([SUNDAY], { scheduleMode: 'fixed_interval', ...overrides });
  return computeOnTimeRate(schedule, buildDateSeries(SUNDAY, gaps));
}

describe('computeOnTimeRate', () => {
  it('is null for a single dose', () => {
    expect(computeRateForGaps([])).toBeNull();
  });

  it('counts a weekly dose within one day of its date as on time', () => {
    expect(computeRateForGaps([7, 8, 6])).toMatchObject({ onTimeCount: 3, dueCount: 3 });
  });

  it('counts a weekly dose two days early or late as not on time', () => {
    expect(computeRateForGaps([5, 9])).toMatchObject({ onTimeCount: 0, dueCount: 2 });
  });

  it('counts each due date that passed without a dose', () => {
    expect(computeRateForGaps([7, 21])).toMatchObject({ onTimeCount: 2, dueCount: 4 });
  });

  it('gives a daily dose no tolerance', () => {
    expect(computeRateForGaps([1, 2, 1], { intervalDays: 1 })).toEqual({
      onTimeCount: 3,
      dueCount: 4,
      toleranceDays: 0,
    });
  });

  it('follows fixed weekdays', () => {
    const rate = computeRateForGaps([4, 3, 4, 3], {
      scheduleMode: 'weekdays',
      scheduleWeekdays: [0, 4],
    });
    expect(rate).toMatchObject({ onTimeCount: 4, dueCount: 4 });
  });
});
