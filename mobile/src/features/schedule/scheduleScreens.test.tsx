import { fireEvent, screen } from '@testing-library/react-native';

import { buildShot } from '@dev/testing/records';
import { flushUpdates, renderApp } from '@dev/testing/renderApp';
import { listReminderTimes } from '@dev/testing/schedules';
import { pickDate, pressControl } from '@dev/testing/userActions';

const TEN_DAY_HISTORY = ['2026-12-18', '2026-12-28', '2027-01-07'];

function renderSchedule(shotDates: string[]) {
  return renderApp({ url: '/schedule', shots: shotDates.map((date) => buildShot(date)) });
}

async function chooseMode(name: RegExp): Promise<void> {
  await pressControl(/Change schedule/);
  await pressControl(name, 'radio');
}

describe('the schedule', () => {
  it('predicts Thursday after Sunday on fixed weekdays', async () => {
    const { notifier } = await renderSchedule(['2027-01-07', '2027-01-10']);

    await chooseMode(/Fixed weekdays/);
    await pressControl('Sunday', 'checkbox');
    await pressControl('Thursday', 'checkbox');
    await pressControl('Save');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
    expect(listReminderTimes(notifier).slice(0, 3)).toEqual([
      '2027-01-14 09:00',
      '2027-01-15 09:00',
      '2027-01-17 09:00',
    ]);
  });

  it('requires a weekday', async () => {
    const app = await renderSchedule(['2027-01-07']);

    await chooseMode(/Fixed weekdays/);
    await pressControl('Save');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/schedule/edit');
  });

  it('warns of weekdays inside the label’s minimum gap', async () => {
    await renderSchedule(['2027-01-07']);

    await chooseMode(/Fixed weekdays/);
    await pressControl('Saturday', 'checkbox');
    await pressControl('Sunday', 'checkbox');

    expect(screen.getByText(/at least 3 days between doses/)).toBeOnTheScreen();
  });

  it('ignores the history on a fixed interval', async () => {
    await renderSchedule(TEN_DAY_HISTORY);

    await chooseMode(/Fixed interval/);
    await pressControl('Save');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
  });

  it('restarts the history when the usual interval changes', async () => {
    await renderSchedule(TEN_DAY_HISTORY);

    await pressControl(/Change schedule/);
    await pressControl('Increase days between doses');
    await pressControl('Save');

    expect(screen.getByText('Every 8 days, from your settings')).toBeOnTheScreen();
  });
});

describe('the next dose', () => {
  async function moveNextDose(date: string): Promise<void> {
    await pressControl(/Move next dose/);
    await pickDate(date, 'New date');
    await pressControl('Save');
  }

  it('moves with its reminder', async () => {
    const { notifier } = await renderSchedule(['2027-01-07']);

    await moveNextDose('2027-01-16');

    expect(screen.getByText('Moved by you')).toBeOnTheScreen();
    expect(listReminderTimes(notifier)[0]).toBe('2027-01-16 09:00');
  });

  it('returns to its date when the move is undone', async () => {
    await renderSchedule(['2027-01-07']);

    await moveNextDose('2027-01-16');
    await pressControl('Undo the move');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
  });

  it('cannot move inside the label’s minimum gap', async () => {
    const app = await renderSchedule(['2027-01-10']);

    await moveNextDose('2027-01-12');

    expect(app.getPathname()).toBe('/schedule/move');
    expect(listReminderTimes(app.notifier)[0]).toBe('2027-01-17 09:00');
  });

  it('is skipped once on a double tap', async () => {
    await renderSchedule(['2027-01-07']);

    const skipButton = screen.getByRole('button', { name: /Skip this dose/ });
    fireEvent.press(skipButton);
    fireEvent.press(skipButton);
    await flushUpdates();
    expect(screen.getByText('Thu, Jan 21')).toBeOnTheScreen();
    await pressControl('Undo the skip');

    expect(screen.getByText('Thu, Jan 14')).toBeOnTheScreen();
  });
});
