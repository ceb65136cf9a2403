import { fireEvent, screen } from '@testing-library/react-native';

import { listMetricEntries } from '@/db/metricRepository';
import { buildMetric, buildProfile } from '@dev/testing/records';
import { flushUpdates, renderApp, type TestApp } from '@dev/testing/renderApp';
import { GERMAN_LOCALE } from '@dev/testing/testServices';
import { enterText, pickDate, pressControl } from '@dev/testing/userActions';

import { TICK_SPACING } from './RulerScale';

const TODAY = '2027-01-11';
const YESTERDAY = '2027-01-10';
const WEIGHT_URL = '/log/metric?type=weight';
const WATER_URL = '/log/metric?type=water';
const US_PROFILE = buildProfile({ weightUnit: 'lb', waterUnit: 'oz' });

async function readValues({ database }: TestApp, date = TODAY): Promise<number[]> {
  const entries = await database.read((db) => listMetricEntries(db, date));
  return entries.map((entry) => entry.value);
}

describe('an amount', () => {
  it.each([
    ['Water', '30 ml of water'],
    ['Protein', '30 g of protein'],
    ['Calories', '30 kcal'],
    ['Fiber', '30 g of fiber'],
    ['Exercise', '30 min of exercise'],
    ['Steps', '30 steps'],
    ['Carbs', '30 g of carbs'],
    ['Fat', '30 g of fat'],
  ])('of %s is saved in its unit', async (name, expectedAmount) => {
    await renderApp({ url: '/log/metric' });

    await pressControl(name, 'radio');
    await enterText('Amount', '30');
    await pressControl(`Save ${name.toLowerCase()}`);

    expect(screen.getByText(`Added ${expectedAmount}`)).toBeOnTheScreen();
  });

  it('in ounces is stored in milliliters', async () => {
    const app = await renderApp({ url: WATER_URL, profile: US_PROFILE });

    await pressControl('16 oz', 'radio');
    await pressControl('Save water');

    expect(await readValues(app)).toEqual([16 * 29.5735]);
  });

  it('previews the total of the day', async () => {
    await renderApp({ url: WATER_URL, metrics: [buildMetric('water', 500, TODAY)] });

    await enterText('Amount', '330');

    expect(screen.getByText('830 ml')).toBeOnTheScreen();
  });

  it('is refused inline when the steps of the day would pass the limit', async () => {
    const metrics = [buildMetric('steps', 60_000, TODAY)];
    const app = await renderApp({ url: '/log/metric?type=steps', metrics });

    await enterText('Amount', '50,000');
    await pressControl('Save steps');

    expect(screen.getByText('A day can have at most 100,000 steps.')).toBeOnTheScreen();
    expect(await readValues(app)).toEqual([60_000]);
  });

  it('is refused inline on a future date', async () => {
    await renderApp({ url: `${WATER_URL}&date=2027-01-12` });

    await enterText('Amount', '250');
    await pressControl('Save water');

    expect(screen.getByText('That date is in the future.')).toBeOnTheScreen();
  });

  it('stays in the field after a failed save', async () => {
    const app = await renderApp({ url: WATER_URL });
    app.connection.failingSqlPattern = /^insert/i;

    await enterText('Amount', '420');
    await pressControl('Save water');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('420')).toBeOnTheScreen();
  });
});

describe('a weight', () => {
  const yesterdayWeight = buildMetric('weight', 90, YESTERDAY);

  it('of 5 kg shows an inline error and saves nothing', async () => {
    const app = await renderApp({ url: WEIGHT_URL });

    await enterText('Weight', '5');
    await pressControl('Save weight');

    expect(screen.getByText('Enter a weight between 20 kg and 400 kg.')).toBeOnTheScreen();
    expect(await readValues(app)).toEqual([]);
  });

  it('has its range stated in the unit of the user', async () => {
    await renderApp({ url: WEIGHT_URL, profile: US_PROFILE });

    await enterText('Weight', '30');
    await pressControl('Save weight');

    expect(screen.getByText('Enter a weight between 44.1 lb and 881.8 lb.')).toBeOnTheScreen();
  });

  it('of 151 lb reads back as 151', async () => {
    await renderApp({ url: WEIGHT_URL, profile: US_PROFILE });

    await enterText('Weight', '151');
    await pressControl('Save weight');
    await pressControl('Calendar', 'tab');
    await pressControl(/^Weight/);

    expect(screen.getByDisplayValue('151')).toBeOnTheScreen();
  });

  it('accepts a decimal comma', async () => {
    const app = await renderApp({ url: WEIGHT_URL, locale: GERMAN_LOCALE });

    await enterText('Weight', '82,5');
    await pressControl('Save weight');

    expect(await readValues(app)).toEqual([82.5]);
  });

  it('of 63.49 kg opens as 10 st 0 lb', async () => {
    const entry = buildMetric('weight', 63.49, TODAY);
    const profile = buildProfile({ weightUnit: 'st' });
    await renderApp({ url: `/log/metric?id=${entry.id}`, metrics: [entry], profile });

    expect(screen.getByLabelText('Weight, Stone')).toHaveDisplayValue('10');
    expect(screen.getByLabelText('Weight, Pounds')).toHaveDisplayValue('0');
  });

  it('shows its change since the last entry while it is typed', async () => {
    await renderApp({ url: WEIGHT_URL, metrics: [yesterdayWeight] });

    await enterText('Weight', '89.4');

    expect(screen.getByText('↓ 0.6 kg since last entry')).toBeOnTheScreen();
  });

  it('follows a drag of the ruler from the last entry', async () => {
    await renderApp({ url: WEIGHT_URL, metrics: [yesterdayWeight] });
    const ruler = screen.getByRole('slider', { name: 'Weight ruler' });

    fireEvent(ruler, 'responderGrant', { nativeEvent: { pageX: 100 } });
    fireEvent(ruler, 'responderMove', { nativeEvent: { pageX: 100 + 7 * TICK_SPACING } });
    await flushUpdates();

    expect(screen.getByDisplayValue('89.3')).toBeOnTheScreen();
  });

  it('is adjustable on the ruler with a screen reader', async () => {
    await renderApp({ url: WEIGHT_URL, metrics: [yesterdayWeight] });

    fireEvent(screen.getByRole('slider', { name: 'Weight ruler' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await flushUpdates();

    expect(screen.getByText('↑ 0.1 kg since last entry')).toBeOnTheScreen();
  });

  it('warns that it replaces the weight of its date', async () => {
    await renderApp({ url: `${WEIGHT_URL}&date=${YESTERDAY}`, metrics: [yesterdayWeight] });

    expect(screen.getByText('Replaces the 90 kg logged for this day.')).toBeOnTheScreen();
  });

  it.each([
    ['Replace', [90]],
    ['Cancel', [89]],
  ])('moved onto a date with a weight asks first, and obeys %s', async (answer, expectedValues) => {
    const metrics = [yesterdayWeight, buildMetric('weight', 89, TODAY)];
    const app = await renderApp({ url: `/log/metric?id=${yesterdayWeight.id}`, metrics });

    await pickDate(TODAY);
    await pressControl('Save weight');
    await pressControl(answer);

    expect(await readValues(app)).toEqual(expectedValues);
  });
});

describe('a stored entry', () => {
  it.each([
    ['weight', 82.3456, US_PROFILE],
    ['weight', 82.3456, buildProfile({ weightUnit: 'st' })],
    ['water', 500, US_PROFILE],
  ] as const)('of %s keeps its value when saved in another unit', async (type, value, profile) => {
    const entry = buildMetric(type, value, TODAY);
    const app = await renderApp({ url: `/log/metric?id=${entry.id}`, metrics: [entry], profile });

    await pressControl(`Save ${type}`);

    expect(screen.getByText(/updated$/)).toBeOnTheScreen();
    expect(await readValues(app)).toEqual([value]);
  });

  it('opens for editing from the form of its day', async () => {
    const app = await renderApp({ url: WATER_URL, metrics: [buildMetric('water', 420, TODAY)] });

    await pressControl(/^420 ml/);
    await enterText('Amount', '450');
    await pressControl('Save water');

    expect(await readValues(app)).toEqual([450]);
  });

  it('is deleted, and comes back on Undo', async () => {
    const entry = buildMetric('protein', 30, TODAY);
    const app = await renderApp({ url: `/log/metric?id=${entry.id}`, metrics: [entry] });

    await pressControl('Delete');
    expect(await readValues(app)).toEqual([]);

    await pressControl('Undo');
    expect(await readValues(app)).toEqual([30]);
  });

  it('that no longer exists is reported', async () => {
    await renderApp({ url: '/log/metric?id=missing' });

    expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  });
});

it('closes without a question when only the type was changed', async () => {
  const app = await renderApp();
  await pressControl('Add an entry');
  await pressControl('Water');

  await pressControl('Protein', 'radio');
  await pressControl('Close');

  expect(app.getPathname()).toBe('/');
});
