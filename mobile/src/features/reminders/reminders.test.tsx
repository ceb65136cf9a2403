import { act, screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/notifier';
import { buildProfile, buildShot } from '@dev/testing/records';
import { flushUpdates, renderApp, restartApp, type TestApp } from '@dev/testing/renderApp';
import { listReminderTimes } from '@dev/testing/schedules';
import type { TestOptions } from '@dev/testing/testContext';
import { setTimeZone } from '@dev/testing/timeZones';
import { pickDate, pickTime, pressControl, setAppState, setSwitch } from '@dev/testing/userActions';

/** Starts on January 11 at 10:00, by default after a shot on January 7. */
function renderWithShot(options: TestOptions & { url?: string } = {}): Promise<TestApp> {
  return renderApp({ shots: [buildShot('2027-01-07')], ...options });
}

function renderWithPermission(permission: NotificationPermission): Promise<TestApp> {
  return renderWithShot({ configure: ({ notifier }) => (notifier.permission = permission) });
}

async function logShot(): Promise<void> {
  await pressControl('Log shot');
  await pressControl('Save shot');
}

async function tapReminder({ notifier }: TestApp, index: number): Promise<void> {
  act(() => notifier.tapNotification(notifier.scheduled[index]?.id ?? ''));
  await flushUpdates();
}

describe('a change to the shots', () => {
  it('keeps 09:00 in New York after the clocks change', async () => {
    setTimeZone('America/New_York');
    const { notifier } = await renderApp({ now: '2027-03-08T10:00' });

    await logShot();

    expect(notifier.scheduled[0]?.date).toEqual(new Date('2027-03-15T09:00:00-04:00'));
  });

  it('keeps the upcoming reminder when an old shot is backfilled', async () => {
    const { notifier } = await renderWithShot();

    await pressControl('Log shot');
    await pickDate('2026-12-31');
    await pressControl('Save shot');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-14 09:00');
  });

  it('cancels every reminder when the only shot is deleted', async () => {
    const shot = buildShot('2027-01-07');
    const { notifier } = await renderApp({ shots: [shot], url: `/log/shot?id=${shot.id}` });
    expect(notifier.scheduled).not.toEqual([]);

    await pressControl('Delete');

    expect(notifier.scheduled).toEqual([]);
  });

  it('cancels the day’s reminder when the shot is logged before it', async () => {
    const { notifier } = await renderWithShot({ now: '2027-01-14T07:30' });
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-14 09:00');

    await logShot();

    expect(listReminderTimes(notifier)[0]).toBe('2027-01-21 09:00');
  });
});

describe('a scheduling failure', () => {
  it('keeps the saved shot and shows on Today', async () => {
    await renderApp({ configure: ({ notifier }) => (notifier.shouldFail = true) });

    await logShot();

    expect(screen.getByText('Next shot in 7 days')).toBeOnTheScreen();
    expect(screen.getByText('Reminders couldn’t be set')).toBeOnTheScreen();
  });

  it('ends with a successful retry', async () => {
    const { notifier } = await renderWithShot({
      configure: (services) => (services.notifier.shouldFail = true),
    });

    notifier.shouldFail = false;
    await pressControl('Try again');

    expect(screen.queryByText('Reminders couldn’t be set')).toBeNull();
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-14 09:00');
  });
});

describe('the permission', () => {
  it('links to the system settings when denied', async () => {
    const { systemLinks } = await renderWithPermission('denied');

    await pressControl('Open settings');

    expect(systemLinks.settingsOpenCount).toBe(1);
  });

  it('takes effect on foreground after a grant in the system settings', async () => {
    const { notifier } = await renderWithPermission('denied');

    notifier.permission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-14 09:00');
  });

  it('can be requested from Today when not yet asked', async () => {
    const { notifier } = await renderWithPermission('undetermined');

    await pressControl('Remind me');

    expect(listReminderTimes(notifier)[0]).toBe('2027-01-14 09:00');
  });

  it('is no longer asked for once the user declines reminders', async () => {
    await renderWithPermission('denied');

    await pressControl('No reminders');

    expect(screen.queryByText('Reminders are off')).toBeNull();
  });
});

describe('a tap', () => {
  it('on the due reminder opens the shot form', async () => {
    const app = await renderWithShot();

    await tapReminder(app, 0);

    expect(app.getPathname()).toBe('/log/shot');
  });

  it.each(['/schedule', '/calendar'])('on the follow-up opens Today from %s', async (url) => {
    const app = await renderWithShot({ url });

    await tapReminder(app, 1);

    expect(app.getPathname()).toBe('/');
  });

  it('that launches the app opens the shot form above Today', async () => {
    const app = await renderWithShot({
      configure: ({ notifier }) => notifier.tapNotification('due:2027-01-14'),
    });
    expect(app.getPathname()).toBe('/log/shot');

    await pressControl('Close');

    expect(app.getPathname()).toBe('/');
  });
});

describe('the reminder settings', () => {
  it('move the reminder to the chosen time and lead', async () => {
    const { notifier } = await renderWithShot({ url: '/schedule' });

    await pickTime('18:30', 'Reminder time');
    await pressControl('24 hours before', 'radio');

    expect(listReminderTimes(notifier)[0]).toBe('2027-01-13 18:30');
  });

  it('keep the lead below a daily interval', async () => {
    const profile = buildProfile({ intervalDays: 1, reminderLeadHours: 23 });
    await renderWithShot({ url: '/schedule', profile });

    expect(screen.getByRole('button', { name: 'Increase advance notice' })).toBeDisabled();
    expect(screen.queryByRole('radio', { name: '24 hours before' })).toBeNull();
  });

  it('name the medication on request', async () => {
    const { notifier } = await renderWithShot({ url: '/schedule' });

    await setSwitch('Name the medication', true);

    expect(notifier.scheduled[0]?.title).toBe('Your Zepbound shot is due today');
  });

  it('keep reminders paused after a restart, and say so on Today', async () => {
    const app = await renderWithShot({ url: '/schedule' });

    await setSwitch('Pause reminders', true);
    await restartApp(app);

    expect(app.notifier.scheduled).toEqual([]);
    expect(screen.getByText('Reminders are paused')).toBeOnTheScreen();
  });
});
