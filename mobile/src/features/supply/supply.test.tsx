import { screen } from '@testing-library/react-native';

import type { Supply } from '@/core/records/supply';
import { upsertSupply } from '@/db/supplyRepository';
import { buildShot } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { buildSupply, listReminderTimes } from '@dev/testing/schedules';
import { enterText, pickDate, pressControl, setSwitch } from '@dev/testing/userActions';

const BOX_COUNT_LABEL = 'Pens, vials or syringes in the box';

/** Starts on January 11, after a shot on January 4. */
function renderSupply(url: string, supply?: Supply) {
  return renderApp({
    url,
    shots: [buildShot('2027-01-04')],
    seed: async (db) => supply && upsertSupply(db, supply),
  });
}

it('is absent from Today until a supply is added', async () => {
  await renderSupply('/');

  expect(screen.queryByText(/shots? left/)).toBeNull();
});

it('shows the doses left and the run-out date of a new box, with a refill reminder', async () => {
  const { notifier } = await renderSupply('/supply');

  await pressControl('Add supply');
  await enterText(BOX_COUNT_LABEL, '4');
  await pressControl('3 days', 'radio');
  await pressControl('Save');

  expect(screen.getByText('4 shots left')).toBeOnTheScreen();
  expect(screen.getByText('Refill needed by Mon, Feb 8')).toBeOnTheScreen();
  expect(listReminderTimes(notifier)).toContain('2027-02-05 09:00');
});

it('counts down on Today when a shot is logged', async () => {
  await renderSupply('/', buildSupply());
  expect(screen.getByText('3 shots left')).toBeOnTheScreen();

  await pressControl('Log shot');
  await pressControl('Save shot');

  expect(screen.getByText('2 shots left')).toBeOnTheScreen();
});

it('dates the label’s limit from the first use of a pen', async () => {
  await renderSupply('/supply');

  await pressControl('Add supply');
  await pressControl('Multi-dose pen', 'radio');
  await enterText('Doses in the pen', '4');
  await setSwitch('Already started', true);
  await pickDate('2027-01-04', 'First used');
  await pressControl('Save');

  expect(screen.getByText('3 of 4 left')).toBeOnTheScreen();
  expect(screen.getByText('Opened, use by Feb 3, 2027')).toBeOnTheScreen();
});

it('warns on Today of an expired supply and stops counting it', async () => {
  await renderSupply('/', buildSupply({ expiresOn: '2027-01-10' }));

  expect(screen.getByText('No shots left')).toBeOnTheScreen();
  expect(screen.getByText(/past its date/)).toBeOnTheScreen();
});

it.each(['0', '2.5', '366'])('rejects a dose count of %s', async (text) => {
  await renderSupply('/supply/edit');

  await enterText(BOX_COUNT_LABEL, text);
  await pressControl('Save');

  expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
});

it('cancels the refill reminder with the deleted supply', async () => {
  const { notifier } = await renderSupply('/supply', buildSupply());
  const refillReminder: unknown = expect.objectContaining({ title: 'Time to plan a refill' });
  expect(notifier.scheduled).toContainEqual(refillReminder);

  await pressControl(/3 of 4 left/);
  await pressControl('Delete');

  expect(screen.getByText('Never run out')).toBeOnTheScreen();
  expect(notifier.scheduled).not.toContainEqual(refillReminder);
});
