import fc from 'fast-check';

import { buildDateSeries, buildSchedule, type ScheduleOptions } from '@dev/testing/schedules';
import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { addDays, countDaysBetween } from './dates';
import { getDoseStatus, listDueDates } from './schedule';

// 2027-01-04 is a Monday.
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const MONDAYS: ScheduleOptions = { scheduleMode: 'weekdays', scheduleWeekdays: [1] };
const SUNDAYS_AND_THURSDAYS: ScheduleOptions = {
  scheduleMode: 'weekdays',
  scheduleWeekdays: [0, 4],
};

describe('following the history', () => {
  const shotDates = buildDateSeries('2026-12-05', [10, 10, 10]);

  it('repeats the inferred interval', () => {
    expect(listDueDates(buildSchedule(shotDates), JANUARY)).toEqual(['2027-01-14', '2027-01-24']);
  });

  it('ignores gaps before the history start', () => {
    const schedule = buildSchedule(shotDates, { intervalDays: 5, historyStartDate: '2027-01-04' });
    expect(schedule.recurrence).toEqual({ basis: 'default', intervalDays: 5 });
  });

  it('still counts from the last shot when the history start is after it', () => {
    expect(buildSchedule(shotDates, { historyStartDate: '2027-01-08' }).nextDate).toBe(
      '2027-01-11',
    );
  });

  it('is overridden by a fixed interval', () => {
    expect(buildSchedule(shotDates, { scheduleMode: 'fixed_interval' }).nextDate).toBe(
      '2027-01-11',
    );
  });
});

describe.each(TIME_ZONES)('fixed weekdays in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('alternate Thursday and Sunday', () => {
    const schedule = buildSchedule(['2027-01-14', '2027-01-17'], SUNDAYS_AND_THURSDAYS);
    expect(listDueDates(schedule, JANUARY)).toEqual([
      '2027-01-21',
      '2027-01-24',
      '2027-01-28',
      '2027-01-31',
    ]);
  });

  it('keep the usual weekday after a late shot', () => {
    expect(buildSchedule(['2027-01-04', '2027-01-14'], MONDAYS).nextDate).toBe('2027-01-18');
  });

  it('pass over a weekday inside the label’s minimum gap', () => {
    expect(buildSchedule(['2027-01-04', '2027-01-16'], MONDAYS).nextDate).toBe('2027-01-25');
  });

  it('treat an early shot as the upcoming one', () => {
    expect(buildSchedule(['2027-01-04', '2027-01-08'], MONDAYS).nextDate).toBe('2027-01-18');
  });

  it('treat each of two early shots in a row as the upcoming one', () => {
    const schedule = buildSchedule(['2027-01-04', '2027-01-08', '2027-01-15'], MONDAYS);

    expect(schedule.nextDate).toBe('2027-01-25');
  });

  it('treat an early shot after a skip as the upcoming one', () => {
    const options = { ...MONDAYS, skippedDates: ['2027-01-11'] };

    expect(buildSchedule(['2027-01-04', '2027-01-15'], options).nextDate).toBe('2027-01-25');
  });

  it('never predict the day after a weekly shot without a label', () => {
    const options = { ...MONDAYS, medicationId: 'compounded_semaglutide' };
    expect(buildSchedule(['2027-01-10'], options).nextDate).toBe('2027-01-18');
  });
});

it('keeps one fixed weekday per dose while each is taken up to 3 days early or late', () => {
  const offsetsArbitrary = fc.array(fc.integer({ min: -3, max: 3 }), {
    minLength: 1,
    maxLength: 12,
  });

  fc.assert(
    fc.property(offsetsArbitrary, (offsets) => {
      const shotDates = [0, ...offsets].map((offset, week) =>
        addDays('2027-01-04', week * 7 + offset),
      );
      const gaps = shotDates
        .slice(1)
        .map((date, index) => countDaysBetween(shotDates[index] ?? date, date));
      fc.pre(gaps.every((gap) => gap >= 3));

      expect(buildSchedule(shotDates, MONDAYS).nextDate).toBe(
        addDays('2027-01-04', shotDates.length * 7),
      );
    }),
    { seed: 20270111 },
  );
});

describe('a moved dose', () => {
  const movedDose = { afterDate: '2027-01-04', date: '2027-01-13' };

  it('shifts the later dates of an interval', () => {
    expect(listDueDates(buildSchedule(['2027-01-04'], { movedDose }), JANUARY)).toEqual([
      '2027-01-13',
      '2027-01-20',
      '2027-01-27',
    ]);
  });

  it.each(['2027-01-07', '2027-01-08', '2027-01-13'])(
    'to %s keeps the later fixed weekdays',
    (date) => {
      const schedule = buildSchedule(['2027-01-04'], {
        ...MONDAYS,
        movedDose: { ...movedDose, date },
      });
      expect(listDueDates(schedule, JANUARY)).toEqual([date, '2027-01-18', '2027-01-25']);
    },
  );

  it('replaces its fixed weekday once it is taken', () => {
    const options = { ...MONDAYS, movedDose: { ...movedDose, date: '2027-01-07' } };

    expect(buildSchedule(['2027-01-04', '2027-01-07'], options).nextDate).toBe('2027-01-18');
  });

  it('replaces the fixed weekday that follows a skip', () => {
    const schedule = buildSchedule(['2027-01-04'], {
      ...MONDAYS,
      skippedDates: ['2027-01-11'],
      movedDose: { ...movedDose, date: '2027-01-15' },
    });

    expect(listDueDates(schedule, JANUARY)).toEqual(['2027-01-15', '2027-01-25']);
  });

  it('can be skipped', () => {
    const schedule = buildSchedule(['2027-01-04'], { movedDose, skippedDates: ['2027-01-13'] });

    expect(schedule).toMatchObject({ nextDate: '2027-01-20', isMoved: false });
  });

  it('ends with the next shot', () => {
    expect(buildSchedule(['2027-01-04', '2027-01-12'], { movedDose })).toMatchObject({
      nextDate: '2027-01-19',
      isMoved: false,
    });
  });
});

describe('a skipped dose', () => {
  it('moves the prediction and leaves the last dose', () => {
    expect(buildSchedule(['2027-01-04'], { skippedDates: ['2027-01-11'] })).toMatchObject({
      lastDoseDate: '2027-01-04',
      nextDate: '2027-01-18',
    });
  });

  it('covers the missed doses before it', () => {
    const schedule = buildSchedule(['2027-01-04'], { skippedDates: ['2027-01-25'] });
    expect(schedule.nextDate).toBe('2027-02-01');
  });

  it('does not stretch the interval', () => {
    const shotDates = buildDateSeries('2027-01-04', [7, 14]);
    expect(buildSchedule(shotDates, { skippedDates: ['2027-01-18'] }).nextDate).toBe('2027-02-01');
  });

  it('gives way to a later shot', () => {
    const schedule = buildSchedule(['2027-01-04', '2027-01-12'], { skippedDates: ['2027-01-11'] });
    expect(schedule).toMatchObject({ nextDate: '2027-01-19', skippedDose: null });
  });
});

it.each([
  ['2027-01-04', 'taken_today'],
  ['2027-01-10', 'upcoming'],
  ['2027-01-11', 'due_today'],
  ['2027-01-12', 'overdue'],
])('on %s a weekly dose from January 4 is %s', (today, expected) => {
  expect(getDoseStatus(buildSchedule(['2027-01-04']), today)).toBe(expected);
});
