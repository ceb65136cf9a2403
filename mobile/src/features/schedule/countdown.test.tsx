import { screen } from '@testing-library/react-native';

import { countShots } from '@/db/shotRepository';
import { buildMedication, buildProfile, buildShot } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { buildDateSeries, listReminderTimes } from '@dev/testing/schedules';
import { pressControl, setAppState } from '@dev/testing/userActions';

function buildShots(firstDate: string, gaps: number[]) {
  return buildDateSeries(firstDate, gaps).map((date) => buildShot(date));
}

function renderAfterShot(medicationId: string, date: string, intervalDays = 7) {
  return renderApp({
    profile: buildProfile({ medication: buildMedication(medicationId), intervalDays }),
    shots: [buildShot(date, { medicationId })],
  });
}

describe('the prediction', () => {
  it('is 7 days after the first shot, with a reminder at 09:00', async () => {
    const { notifier } = await renderApp();
    expect(screen.getByText('Log your first shot')).toBeOnTheScreen();

    await pressControl('Log shot');
    await pressControl('Save shot');

    expect(screen.getByText('Next shot in 7 days')).toBeOnTheScreen();
    expect(screen.getByText('Mon, Jan 18')).toBeOnTheScreen();
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-18 09:00');
  });

  it('follows five shots that are 10 days apart', async () => {
    await renderApp({ shots: buildShots('2026-11-28', [10, 10, 10, 10]) });

    expect(screen.getByText('Sun, Jan 17')).toBeOnTheScreen();
    expect(screen.getByText('Every 10 days, from your history')).toBeOnTheScreen();
  });

  it('excludes a pause of 30 days', async () => {
    await renderApp({ shots: buildShots('2026-11-17', [7, 7, 7, 30]) });

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
    expect(screen.getByText('Every 7 days, from your history')).toBeOnTheScreen();
  });

  it('names the label’s schedule when the interval differs', async () => {
    await renderAfterShot('zepbound', '2027-01-07', 5);

    expect(screen.getByText('The label’s schedule is once a week')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('becomes due on the predicted date', async () => {
    const app = await renderAfterShot('zepbound', '2027-01-07');
    expect(screen.getByHintText('Opens your schedule and history')).toHaveTextContent(
      /^3daysNext shotThu, Jan 14/,
    );

    app.clock.setNow(new Date('2027-01-14T07:00'));
    await setAppState('active');

    expect(screen.getByHintText('Opens your schedule and history')).toHaveTextContent(
      /^DueNext shotToday/,
    );
  });

  it('keeps an overdue date in the past', async () => {
    await renderAfterShot('zepbound', '2027-01-02');

    expect(screen.getByHintText('Opens your schedule and history')).toHaveTextContent(
      /^2days lateShot was dueSat, Jan 9/,
    );
  });

  it('says pill for an oral medication', async () => {
    await renderAfterShot('rybelsus', '2027-01-11', 1);

    expect(screen.getByText('Next pill tomorrow')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log pill' })).toBeOnTheScreen();
  });

  it('leads to the shot history', async () => {
    const app = await renderAfterShot('zepbound', '2027-01-07');

    await pressControl(/Next shot/);
    await pressControl(/Shot history/);

    expect(app.getPathname()).toBe('/shots');
  });

  it('states the hour at which the label’s minimum gap ends on the due date', async () => {
    await renderApp({
      profile: buildProfile({ scheduleMode: 'weekdays', scheduleWeekdays: [1] }),
      shots: [buildShot('2027-01-08', { time: '22:00' })],
    });

    expect(screen.getByText(/minimum gap ends Jan 11, 10:00.PM/)).toBeOnTheScreen();
  });

  it('says when a pill taken at night counts for the day before', async () => {
    await renderApp({
      profile: buildProfile({ medication: buildMedication('rybelsus'), intervalDays: 1 }),
      shots: [buildShot('2027-01-11', { medicationId: 'rybelsus', time: '03:30' })],
    });

    expect(screen.getByText(/Your 3:30.AM dose counts for Jan 10/)).toBeOnTheScreen();
  });

  it('names the last dose of the previous medication after a switch', async () => {
    await renderApp({ shots: [buildShot('2027-01-10', { medicationId: 'wegovy' })] });

    expect(screen.getByText(/Wegovy on Jan 10, 2027. Ask your provider/)).toBeOnTheScreen();
  });

  it.each([
    ['Add my medication', '/settings/medication'],
    ['I’ve taken my first dose', '/log/shot'],
    ['Log metric', '/log/metric'],
    ['Log side effect', '/log/side-effect'],
  ])('offers "%s" to a user who has not started', async (label, expectedPathname) => {
    const app = await renderApp({ profile: buildProfile({ medication: null, doseMg: null }) });

    await pressControl(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('missed-dose help', () => {
  it('quotes the label and points to the provider', async () => {
    await renderAfterShot('zepbound', '2027-01-02');

    expect(screen.getByText(/The Zepbound label says .* up to 4 days/)).toBeOnTheScreen();
    expect(screen.getByText(/ask your provider/)).toBeOnTheScreen();
  });

  it('says that a late shot moves the weekday unless the weekdays are fixed', async () => {
    await renderAfterShot('zepbound', '2027-01-02');

    expect(screen.getByText(/To keep your weekday, choose Fixed weekdays/)).toBeOnTheScreen();
  });

  it('quotes no label rule on another schedule', async () => {
    await renderAfterShot('zepbound', '2027-01-02', 5);

    expect(screen.queryByText(/label says/)).toBeNull();
    expect(screen.getByText(/Ask your provider/)).toBeOnTheScreen();
  });

  it('moves the prediction and the reminder on a skip, and stores no shot', async () => {
    const app = await renderAfterShot('zepbound', '2027-01-02');

    await pressControl('Mark as skipped');

    expect(screen.getByText('Sat, Jan 16')).toBeOnTheScreen();
    expect(listReminderTimes(app.notifier)[0]).toBe('2027-01-16 09:00');
    expect(await app.database.read(countShots)).toBe(1);
  });

  it('returns when the skip is undone', async () => {
    await renderAfterShot('zepbound', '2027-01-02');

    await pressControl('Mark as skipped');
    await pressControl('Undo');

    expect(screen.getByText('Shot was due')).toBeOnTheScreen();
  });

  it('still asks for a call after two missed Wegovy shots are skipped', async () => {
    await renderAfterShot('wegovy', '2026-12-24');

    await pressControl('Mark as skipped');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
    expect(screen.getByText('Call your provider before your next dose')).toBeOnTheScreen();
  });
});
