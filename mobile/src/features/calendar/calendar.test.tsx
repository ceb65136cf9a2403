import { screen } from '@testing-library/react-native';

import {
  buildMetric,
  buildProfile,
  buildMedication,
  buildShot,
  buildSideEffect,
} from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, pressControl, setAppState } from '@dev/testing/userActions';

const DATE = '2027-01-07';
const DAY_NAME = 'Thursday, January 7';
const url = '/calendar';

function getDayCell(name: string) {
  return screen.getByRole('radio', { name });
}

function selectDay(name = DAY_NAME): Promise<void> {
  return pressControl(new RegExp(`^${name}\\b`), 'radio');
}

it('lists a shot and a side effect, and drops the marker of the deleted side effect', async () => {
  const sideEffects = [buildSideEffect(DATE, { severity: 3 })];
  await renderApp({ url, shots: [buildShot(DATE)], sideEffects });

  await pressControl(`${DAY_NAME}, Shot, Side effect`, 'radio');
  expect(screen.getByRole('button', { name: /^Zepbound/ })).toBeOnTheScreen();
  await pressControl('Nausea');
  await pressControl('Delete');

  expect(getDayCell(`${DAY_NAME}, Shot`)).toBeOnTheScreen();
});

it('lists the entries of a day in time order', async () => {
  await renderApp({
    url,
    shots: [buildShot(DATE, { time: '20:00' })],
    sideEffects: [buildSideEffect(DATE, { time: '06:00' })],
    metrics: [buildMetric('protein', 30, DATE)],
  });

  await selectDay();

  const titles = screen.getAllByText(/^(Zepbound|Nausea|Protein)$/);
  expect(titles.map((title) => title.children[0])).toEqual(['Nausea', 'Protein', 'Zepbound']);
});

it('shows the change since the preceding weight', async () => {
  const metrics = [buildMetric('weight', 90, '2027-01-04'), buildMetric('weight', 89.4, DATE)];
  await renderApp({ url, metrics });

  await selectDay();

  expect(screen.getByText('↓ 0.6 kg since Mon')).toBeOnTheScreen();
});

it('edits one of several entries behind a total', async () => {
  const metrics = [buildMetric('water', 500, DATE), buildMetric('water', 250, DATE)];
  await renderApp({ url, metrics });
  await selectDay();

  await pressControl('2 entries');
  await pressControl(/^250 ml/);
  await enterText('Amount', '300');
  await pressControl('Save water');

  expect(screen.getByText('800 ml')).toBeOnTheScreen();
});

describe('on a past day', () => {
  beforeEach(async () => {
    await renderApp({ url });
    await selectDay();
    await pressControl('Add to this day');
  });

  it('adds a weight', async () => {
    await pressControl('Weight');
    await enterText('Weight', '90');
    await pressControl('Save weight');

    expect(getDayCell(`${DAY_NAME}, Metric`)).toBeOnTheScreen();
  });

  it('adds a side effect', async () => {
    await pressControl('Side effect');
    await pressControl('Headache', 'radio');
    await pressControl('Save side effect');

    expect(getDayCell(`${DAY_NAME}, Side effect`)).toBeOnTheScreen();
  });

  it('adds a shot', async () => {
    await pressControl('Shot');
    await pressControl('Save shot');

    expect(getDayCell(`${DAY_NAME}, Shot`)).toBeOnTheScreen();
  });
});

it('offers no entry on a future day', async () => {
  await renderApp({ url });

  await selectDay('Friday, January 15');

  expect(screen.queryByRole('button', { name: /this day/ })).not.toBeOnTheScreen();
});

it('continues the predictions in the next month', async () => {
  await renderApp({ url, shots: [buildShot(DATE)] });

  await pressControl('Next month');

  expect(getDayCell('Thursday, February 4, Predicted shot')).toBeOnTheScreen();
});

it('calls an oral dose a pill', async () => {
  const profile = buildProfile({ medication: buildMedication('rybelsus'), intervalDays: 1 });
  const shots = [buildShot('2027-01-11', { medicationId: 'rybelsus' })];
  await renderApp({ url, profile, shots });

  expect(getDayCell('Tuesday, January 12, Predicted pill')).toBeOnTheScreen();
});

it('pages back across a year and returns to today', async () => {
  await renderApp({ url });

  await pressControl('Previous month');
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();

  await pressControl('Go to today');
  expect(getDayCell('Monday, January 11, Today')).toBeChecked();
});

it('follows today into a new month', async () => {
  const app = await renderApp({ url });

  app.clock.setNow(new Date('2027-02-01T08:00'));
  await setAppState('active');

  expect(getDayCell('Monday, February 1, Today')).toBeChecked();
});

it('recovers from a failed read on retry', async () => {
  const app = await renderApp({ url });
  app.connection.failingSqlPattern = /metric_entries/;
  await pressControl('Next month');

  app.connection.failingSqlPattern = null;
  await pressControl('Try again');

  expect(getDayCell('Monday, February 1')).toBeOnTheScreen();
});
