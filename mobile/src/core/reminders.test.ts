import { setTimeZone, TIME_ZONES } from '@dev/testing/timeZones';

import { listDates, toLocalDate, toLocalInstant, toLocalTime } from './dates';
import { planReminders, type ReminderInput } from './reminders';

/** Returns each planned reminder as `kind date time` on the phone's wall clock. */
function describePlan(overrides: Partial<ReminderInput>): string[] {
  return planReminders({
    dueDates: ['2027-03-15'],
    reminderTime: '09:00',
    leadHours: 0,
    now: toLocalInstant('2027-03-08', '08:00'),
    ...overrides,
  }).map(({ kind, date }) => `${kind} ${toLocalDate(date)} ${toLocalTime(date)}`);
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('plans each due date and one follow-up after the first, in order', () => {
    expect(describePlan({ dueDates: ['2027-03-15', '2027-03-22', '2027-03-29'] })).toEqual([
      'due 2027-03-15 09:00',
      'follow_up 2027-03-16 09:00',
      'due 2027-03-22 09:00',
      'due 2027-03-29 09:00',
    ]);
  });

  it.each([
    ['2027-03-14', '2027-03-13'],
    ['2027-03-28', '2027-03-27'],
    ['2027-04-04', '2027-04-03'],
    ['2027-11-07', '2027-11-06'],
  ])('puts a 24-hour lead for %s at the same time on the day before', (dueDate, expected) => {
    expect(describePlan({ dueDates: [dueDate], leadHours: 24 })[0]).toBe(`due ${expected} 09:00`);
  });

  it('applies the lead to the due reminder only', () => {
    expect(describePlan({ leadHours: 12 })).toEqual([
      'due 2027-03-14 21:00',
      'follow_up 2027-03-16 09:00',
    ]);
  });

  it('omits the follow-up when a due reminder fires that day', () => {
    const dueDates = listDates({ from: '2027-03-15', to: '2027-03-16' });
    expect(describePlan({ dueDates })).toEqual(['due 2027-03-15 09:00', 'due 2027-03-16 09:00']);
  });

  it('omits the follow-up when a lead brings a due reminder onto that day', () => {
    expect(describePlan({ dueDates: ['2027-03-15', '2027-03-18'], leadHours: 48 })).toEqual([
      'due 2027-03-13 09:00',
      'due 2027-03-16 09:00',
    ]);
  });

  it('drops an instant equal to now', () => {
    expect(describePlan({ now: toLocalInstant('2027-03-15', '09:00') })).toEqual([
      'follow_up 2027-03-16 09:00',
    ]);
  });
});

it('keeps 09:00 in New York after the clocks change', () => {
  setTimeZone('America/New_York');
  const now = new Date('2027-03-08T14:00:00Z');
  const [first] = planReminders({
    dueDates: ['2027-03-15'],
    reminderTime: '09:00',
    leadHours: 0,
    now,
  });
  expect(first).toEqual({
    date: new Date('2027-03-15T13:00:00Z'),
    dueDate: '2027-03-15',
    kind: 'due',
  });
});

it('plans nothing without a due date', () => {
  expect(describePlan({ dueDates: [] })).toEqual([]);
});
