import { insertSkippedDose } from '@/db/skippedDoseRepository';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { buildSkippedDose, listReminderTimes } from '@dev/testing/schedules';
import { createTestContext, type TestOptions } from '@dev/testing/testContext';
import { setTimeZone } from '@dev/testing/timeZones';

import { getNotificationRoute } from './notificationId';
import { rescheduleReminders } from './rescheduleReminders';

/** Reschedules on January 11 at 10:00, by default after a shot on January 7. */
async function createScheduledContext(options: TestOptions = {}) {
  const context = await createTestContext({ shots: [buildShot('2027-01-07')], ...options });
  await rescheduleReminders(context);
  return context;
}

it('covers the next date, its follow-up and the 28 days after it', async () => {
  const { notifier } = await createScheduledContext();

  expect(listReminderTimes(notifier)).toEqual([
    '2027-01-14 09:00',
    '2027-01-15 09:00',
    '2027-01-21 09:00',
    '2027-01-28 09:00',
    '2027-02-04 09:00',
    '2027-02-11 09:00',
  ]);
});

it('keeps a daily medication within the 64 notifications of iOS', async () => {
  const { notifier } = await createScheduledContext({
    profile: buildProfile({ medication: buildMedication('rybelsus'), intervalDays: 1 }),
    shots: [buildShot('2027-01-11', { medicationId: 'rybelsus' })],
  });

  expect(notifier.scheduled).toHaveLength(29);
});

it.each([
  [0, 'Your shot is due today'],
  [12, 'Your shot is due tomorrow'],
  [48, 'Your shot is due on Thursday'],
])('with a lead of %d hours says "%s"', async (reminderLeadHours, expected) => {
  const { notifier } = await createScheduledContext({
    profile: buildProfile({ reminderLeadHours }),
  });

  expect(notifier.scheduled[0]?.title).toBe(expected);
});

it('names no medication by default', async () => {
  const { notifier } = await createScheduledContext();

  expect(JSON.stringify(notifier.scheduled)).not.toMatch(/zepbound/i);
});

it('says in each later reminder that no dose has been logged', async () => {
  const { notifier } = await createScheduledContext();

  expect(notifier.scheduled.slice(1).map(({ body }) => body)).toEqual(
    Array(5).fill(expect.stringMatching(/no dose has been logged since Jan 7/i)),
  );
});

it('routes only the first reminder to the shot form', async () => {
  const { notifier } = await createScheduledContext();

  const routes = notifier.scheduled.map(({ id }) => getNotificationRoute(id, '2027-01-14'));
  expect(routes).toEqual(['/log/shot', '/', '/', '/', '/', '/']);
});

it('routes a due reminder to Today once its date has passed', () => {
  expect(getNotificationRoute('due:2027-01-14', '2027-01-15')).toBe('/');
});

describe('once a label’s restart rule applies', () => {
  it('points to the provider instead of announcing the dose after two skipped ones', async () => {
    const { notifier } = await createScheduledContext({
      profile: buildProfile({ medication: buildMedication('wegovy') }),
      shots: [buildShot('2026-12-24', { medicationId: 'wegovy' })],
      seed: (db) => insertSkippedDose(db, buildSkippedDose('2027-01-07', 'wegovy')),
    });

    expect(notifier.scheduled[0]?.id).toBe('later_due:2027-01-14');
    expect(notifier.scheduled[0]?.body).toMatch(/Call your provider before your next dose/);
  });

  it('points to the provider from the fourth day without Saxenda', async () => {
    const { notifier } = await createScheduledContext({
      profile: buildProfile({ medication: buildMedication('saxenda'), intervalDays: 1 }),
      shots: [buildShot('2027-01-11', { medicationId: 'saxenda' })],
    });

    const firstIndex = notifier.scheduled.findIndex(({ body }) => body.includes('provider'));

    expect(listReminderTimes(notifier)[firstIndex]).toBe('2027-01-15 09:00');
  });
});

it('follows the phone to another time zone', async () => {
  const context = await createScheduledContext();

  setTimeZone('Asia/Kolkata');
  await rescheduleReminders(context);

  expect(context.notifier.scheduled[0]?.date).toEqual(new Date('2027-01-14T03:30:00Z'));
});

it('runs concurrent calls in sequence', async () => {
  const context = await createTestContext({ shots: [buildShot('2027-01-07')] });
  const calls: string[] = [];
  jest
    .spyOn(context.notifier, 'cancelAll')
    .mockImplementation(async () => void calls.push('cancel'));
  jest.spyOn(context.notifier, 'schedule').mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    calls.push('schedule');
  });

  await Promise.all([rescheduleReminders(context), rescheduleReminders(context)]);

  const expectedRun = ['cancel', ...Array<string>(6).fill('schedule')];
  expect(calls).toEqual([...expectedRun, ...expectedRun]);
});

it('keeps the pending reminders and records the failure when the read fails', async () => {
  const context = await createScheduledContext();

  context.connection.failingSqlPattern = /from "shots"/;
  await rescheduleReminders(context);

  expect(context.notifier.scheduled).toHaveLength(6);
  expect(context.reminderStore.getState().hasFailed).toBe(true);
});
