import { screen } from '@testing-library/react-native';

import { buildMetric, buildProfile, buildShot, buildSideEffect } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { pressControl } from '@dev/testing/userActions';

// Today is Monday, January 11, the second day of a week that starts on Sunday.
const url = '/progress';

test('a week without entries offers to log a shot', async () => {
  const app = await renderApp({ url });
  expect(screen.getByText('A fresh week')).toBeVisible();
  await pressControl('Log shot');
  expect(app.getPathname()).toBe('/log/shot');
});

test('someone who has not started sees no card for shots', async () => {
  const profile = buildProfile({ medication: null, doseMg: null });
  await renderApp({ url, profile, metrics: [buildMetric('weight', 100, '2027-01-11')] });
  expect(screen.getByText('Side effects')).toBeVisible();
  expect(screen.queryByText('Shots')).toBeNull();
});

test('the weight is compared with the last one of the week before', async () => {
  const metrics = [
    buildMetric('weight', 101, '2027-01-04'),
    buildMetric('weight', 100, '2027-01-08'),
    buildMetric('weight', 99.2, '2027-01-11'),
  ];
  await renderApp({ url, metrics });
  expect(screen.getByText('↓ 0.8 kg')).toBeVisible();
  expect(screen.getByText('Was 100 kg on Jan 8')).toBeVisible();
});

describe('a daily metric', () => {
  beforeEach(async () => {
    const metrics = [
      buildMetric('water', 1000, '2027-01-05'),
      buildMetric('water', 1000, '2027-01-11'),
      buildMetric('water', 500, '2027-01-11'),
    ];
    const goal = { targetWeightKg: null, dailyTargets: { water: 2000 }, createdAt: 0 };
    await renderApp({ url, metrics, goal });
  });

  test('is compared with its target for the days elapsed', () => {
    expect(screen.getByText('1,500 of 4,000 ml · target 2,000 ml a day')).toBeVisible();
  });

  test('is compared with the week before over logged days only', () => {
    expect(screen.getByText('Up 500 ml a day from the week before')).toBeVisible();
  });

  test('has a chart that reads each day to a screen reader', () => {
    const name = /^Water by day\. Sunday: not logged\. Monday: 1,500 ml/;
    expect(screen.getByRole('img', { name })).toBeVisible();
  });
});

test('side effects are counted by kind and against the week before', async () => {
  const dates = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-10', '2027-01-11'];
  await renderApp({ url, sideEffects: dates.map((date) => buildSideEffect(date)) });
  expect(screen.getByText('2 times · mild on average')).toBeVisible();
  expect(screen.getByText('1 fewer than the week before, so far')).toBeVisible();
});

test('weeks page from the current one back to that of the first entry', async () => {
  await renderApp({ url, shots: [buildShot('2026-12-31')] });
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
  await pressControl('Previous week');
  expect(screen.getByText('Nothing logged that week')).toBeVisible();
  await pressControl('Previous week');
  expect(screen.getByText('Dec 27, 2026 – Jan 2, 2027')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Logged on Thursday' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  const app = await renderApp({
    url,
    shots: [buildShot('2027-01-10')],
    configure: ({ connection }) => (connection.failingSqlPattern = /side_effects/),
  });
  app.connection.failingSqlPattern = null;
  await pressControl('Try again');
  expect(screen.getByText('1 logged')).toBeVisible();
});
