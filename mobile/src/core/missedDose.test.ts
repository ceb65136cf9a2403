import { buildSchedule, type ScheduleOptions } from '@dev/testing/schedules';

import { addDays } from './dates';
import { getMissedDoseGuidance } from './missedDose';

const LAST_DOSE_DATE = '2027-01-04';

function getGuidanceKind(daysSinceDose: number, options: ScheduleOptions): string | undefined {
  const schedule = buildSchedule([LAST_DOSE_DATE], options);
  return getMissedDoseGuidance(schedule, addDays(LAST_DOSE_DATE, daysSinceDose))?.kind;
}

describe.each([
  { medicationId: 'ozempic', limitDays: 5 },
  { medicationId: 'wegovy', limitDays: 5 },
  { medicationId: 'mounjaro', limitDays: 4 },
  { medicationId: 'zepbound', limitDays: 4 },
  { medicationId: 'trulicity', limitDays: 4 },
])('$medicationId', ({ medicationId, limitDays }) => {
  it('has no guidance on the due date', () => {
    expect(getGuidanceKind(7, { medicationId })).toBeUndefined();
  });

  it.each([
    [limitDays - 1, 'within_limit'],
    [limitDays, 'at_limit'],
    [limitDays + 1, 'past_limit'],
  ])('%d days late is %s', (delayDays, expected) => {
    expect(getGuidanceKind(7 + delayDays, { medicationId })).toBe(expected);
  });
});

it.each([
  ['wegovy', 14, 'past_limit'],
  ['wegovy', 15, 'wegovy_long_gap'],
  ['zepbound', 14, 'past_limit'],
  ['zepbound', 15, 'multiple_missed'],
  ['saxenda', 1, undefined],
  ['saxenda', 2, 'saxenda_skip'],
  ['saxenda', 3, 'saxenda_at_gap_limit'],
  ['saxenda', 4, 'saxenda_long_gap'],
  ['rybelsus', 1, undefined],
  ['rybelsus', 2, 'tablet_skip'],
  ['wegovy_pill', 20, 'tablet_skip'],
  ['ozempic_pill', 2, 'tablet_skip'],
  ['compounded_tirzepatide', 8, 'no_label'],
])('%s, %d days after the last dose, gives %s', (medicationId, daysSinceDose, expected) => {
  expect(getGuidanceKind(daysSinceDose, { medicationId })).toBe(expected);
});

it('keeps the restart rule after the missed doses are skipped', () => {
  const options = { medicationId: 'wegovy', skippedDates: ['2027-01-18'] };
  expect(getGuidanceKind(16, options)).toBe('wegovy_long_gap');
});

it('ends with a skip when no restart rule applies', () => {
  expect(getGuidanceKind(9, { skippedDates: ['2027-01-11'] })).toBeUndefined();
});

it('applies the label to a single fixed weekday', () => {
  const options: ScheduleOptions = { scheduleMode: 'weekdays', scheduleWeekdays: [1] };
  expect(getGuidanceKind(8, options)).toBe('within_limit');
});

it.each<[string, ScheduleOptions]>([
  ['a 5-day interval', { intervalDays: 5 }],
  ['two weekdays', { scheduleMode: 'weekdays', scheduleWeekdays: [1, 4] }],
  ['a moved dose', { movedDose: { afterDate: LAST_DOSE_DATE, date: '2027-01-12' } }],
])('quotes no label rule for %s', (_description, options) => {
  expect(getGuidanceKind(9, options)).toBe('off_label_schedule');
});
