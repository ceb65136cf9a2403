import { screen } from '@testing-library/react-native';

import { buildMetric, buildProfile } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { enterText, pressControl } from '@dev/testing/userActions';

const TODAY = '2027-01-11';

function getWaterTile(total: string) {
  return screen.getByRole('button', { name: `Water today: ${total}` });
}

describe('the water tile', () => {
  it('shows 750 ml after 500 ml and then 250 ml are logged', async () => {
    await renderApp();

    for (const amount of ['500', '250']) {
      await pressControl('Add an entry');
      await pressControl('Water');
      await enterText('Amount', amount);
      await pressControl('Save water');
    }

    expect(getWaterTile('750 ml')).toHaveTextContent(/^750 ml/);
  });

  it('logs the usual water in one tap', async () => {
    await renderApp();

    await pressControl('Add 250 ml of water');

    expect(getWaterTile('250 ml')).toBeOnTheScreen();
  });

  it('takes back a mistaken tap on Undo', async () => {
    await renderApp();

    await pressControl('Add 250 ml of water');
    await pressControl('Undo');

    expect(getWaterTile('0 ml')).toBeOnTheScreen();
  });

  it('offers the amount that the user logs most', async () => {
    const dates = ['2027-01-08', '2027-01-09', '2027-01-10'];
    await renderApp({ metrics: dates.map((date) => buildMetric('water', 600, date)) });

    expect(screen.getByRole('button', { name: 'Add 600 ml of water' })).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    const app = await renderApp();
    app.connection.failingSqlPattern = /^insert/i;

    await pressControl('Add 250 ml of water');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('the latest weight', () => {
  it('is logged in three taps plus typing', async () => {
    await renderApp();

    await pressControl('Add an entry');
    await pressControl('Weight');
    expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
    await enterText('Weight', '88.5');
    await pressControl('Save weight');

    expect(
      screen.getByRole('button', { name: /^Latest weight: 88.5 kg, Today/ }),
    ).toBeOnTheScreen();
  });

  it('shows the change from the start weight', async () => {
    const profile = buildProfile({ startWeightKg: 100 });
    await renderApp({ profile, metrics: [buildMetric('weight', 92.5, TODAY)] });

    expect(screen.getByText('↓ 7.5 kg')).toBeOnTheScreen();
  });

  it('is asked for when there is none', async () => {
    await renderApp();

    await pressControl(/^Log your first weight/);

    expect(screen.getByRole('heading', { name: 'Log weight' })).toBeOnTheScreen();
  });
});

describe('the totals of the week', () => {
  const metrics = [
    buildMetric('water', 900, '2027-01-09'),
    buildMetric('water', 1000, '2027-01-10'),
    buildMetric('water', 500, TODAY),
  ];

  it('are compared with the daily target times the days elapsed', async () => {
    const goal = { targetWeightKg: null, dailyTargets: { water: 2000 }, createdAt: 0 };
    await renderApp({ metrics, goal });

    expect(screen.getByLabelText('Water: 1,500 ml, of 4,000')).toBeOnTheScreen();
  });

  it('come with the daily average when there is no target', async () => {
    await renderApp({ metrics });

    expect(screen.getByLabelText('Water: 1,500 ml, 750 a day')).toBeOnTheScreen();
  });
});
