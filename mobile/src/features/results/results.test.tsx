import { fireEvent, screen, within } from '@testing-library/react-native';

import { addDays } from '@/core/dates';
import {
  buildMedication,
  buildMetric,
  buildProfile,
  buildShot,
  buildSideEffect,
} from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import type { TestOptions } from '@dev/testing/testContext';
import { pressControl } from '@dev/testing/userActions';

const metrics = [
  buildMetric('weight', 100, '2026-11-02'),
  buildMetric('weight', 96, '2026-12-14'),
  buildMetric('weight', 90, '2027-01-11'),
];
const shotDates = ['2026-12-14', '2026-12-21', '2026-12-28', '2027-01-04'];

function renderResults(options: TestOptions) {
  return renderApp({
    url: '/progress?section=results',
    configure: ({ billing }) => billing.grantPlan('yearly'),
    ...options,
  });
}

test('without weights, it offers to log one', async () => {
  const app = await renderResults({});
  await pressControl('Log weight');
  expect(app.getPathname()).toBe('/log/metric');
});

test('a single weight says why there is no change', async () => {
  await renderResults({ metrics: metrics.slice(-1) });
  expect(screen.getByText(/^It takes two weights/)).toBeVisible();
});

test('all time counts from the start weight', async () => {
  await renderResults({ metrics, profile: buildProfile({ startWeightKg: 120 }) });
  expect(screen.getByLabelText('Total change: −30 kg')).toBeVisible();
  expect(screen.getByLabelText('Percent: −25 %')).toBeVisible();
  expect(screen.getByLabelText('Per week: −1 kg')).toBeVisible();
});

test('a shorter range counts and draws only its own weights', async () => {
  await renderResults({ metrics });
  await pressControl('1 month', 'radio');
  expect(screen.getByLabelText('Change: −6 kg')).toBeVisible();
  const name = 'Weight chart: 96 kg on Dec 14, 2026 to 90 kg on Jan 11, 2027';
  expect(screen.getByRole('img', { name })).toBeVisible();
});

function measureWeightChart() {
  const chart = screen.getByRole('img', { name: /^Weight chart/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
  return chart;
}

test('the weight axis is in stone for a user of stone', async () => {
  await renderResults({ metrics, profile: buildProfile({ weightUnit: 'st' }) });
  const chart = measureWeightChart();
  expect(within(chart).getByText('15 st 0', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a tap on the weight chart reads the nearest weight', async () => {
  await renderResults({ metrics });
  const chart = measureWeightChart();
  const touchEvent = { nativeEvent: { locationX: 170, pageX: 200, pageY: 300 } };
  fireEvent(chart, 'responderGrant', touchEvent);
  fireEvent(chart, 'responderRelease', touchEvent);
  expect(within(chart).getByText('96 kg', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([1, 2, 2000])('a chart of %d weights is drawn with its dose', async (weightCount) => {
  const weights = Array.from({ length: weightCount }, (_, daysAgo) =>
    buildMetric('weight', 90 + daysAgo / 100, addDays('2027-01-11', -daysAgo)),
  );
  await renderResults({ metrics: weights, shots: [buildShot('2027-01-04')] });
  const chart = measureWeightChart();
  expect(within(chart).getByText('2.5 mg', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('each dose has its own result, newest first', async () => {
  const shots = ['2026-11-02', '2026-12-07'].map((date) => buildShot(date));
  await renderResults({ metrics, shots: [...shots, buildShot('2026-12-14', { doseMg: 5 })] });
  const results = screen.getAllByText(/^−\d kg$/).map((element) => element.children[0]);
  expect(results).toEqual(['−6 kg', '−4 kg']);
});

test('severity is averaged by week', async () => {
  const sideEffects = [1, 4].map((severity) => buildSideEffect('2027-01-05', { severity }));
  await renderResults({ sideEffects });
  expect(
    screen.getByRole('img', { name: /Week of Jan 3: severity 2\.5 of 5, 2 entries/ }),
  ).toBeVisible();
});

test('averages count logged days only', async () => {
  await renderResults({
    metrics: [buildMetric('protein', 60, '2027-01-02'), buildMetric('protein', 100, '2027-01-09')],
  });
  expect(screen.getByText('80 g')).toBeVisible();
  expect(screen.getByText('2 days logged')).toBeVisible();
});

describe('patterns', () => {
  test('each frequent side effect has a pattern that states its data', async () => {
    const sideEffects = [
      ...['2026-12-15', '2026-12-22', '2026-12-29', '2027-01-06'].map((date) =>
        buildSideEffect(date),
      ),
      ...shotDates.slice(1).map((date) => buildSideEffect(date, { kind: 'fatigue' })),
    ];
    await renderResults({ shots: shotDates.map((date) => buildShot(date)), sideEffects });
    expect(screen.getByText('Last 4 shots')).toBeVisible();
    expect(screen.getByText('Most often 1 day after a shot, from 4 entries.')).toBeVisible();
    await pressControl('Fatigue', 'radio');
    expect(screen.getByText('Most often on shot day, from 3 entries.')).toBeVisible();
  });

  test('with too little data, it says how much is needed', async () => {
    await renderResults({ shots: shotDates.slice(2).map((date) => buildShot(date)) });
    expect(screen.getByText('A pattern needs 4 shots. You’ve logged 2 so far.')).toBeVisible();
  });

  test('pain by site states how many ratings it has', async () => {
    const shots = shotDates.flatMap((date) => [
      buildShot(date, { site: 'abd_l', pain: 1 }),
      buildShot(date, { site: 'thigh_r', pain: 4 }),
    ]);
    await renderResults({ shots });
    expect(screen.getByText('From 8 rated shots')).toBeVisible();
    expect(screen.getByText('4 of 10 · 4 ratings')).toBeVisible();
  });

  test('a custom medication that is injected daily has no pattern by day', async () => {
    const medication = { medicationId: 'other', customName: 'Victoza', form: 'injection' } as const;
    await renderResults({ profile: buildProfile({ medication, intervalDays: 1 }) });
    expect(screen.getByText('Pain by site')).toBeVisible();
    expect(screen.queryByText(/by day after shot/)).toBeNull();
  });

  test('someone who has not started has neither pattern', async () => {
    await renderResults({ profile: buildProfile({ medication: null, doseMg: null }) });
    expect(screen.getByText('Results by dose')).toBeVisible();
    expect(screen.queryByText(/by day after shot|Pain by site/)).toBeNull();
  });

  test('a daily pill has neither pattern', async () => {
    await renderResults({ profile: buildProfile({ medication: buildMedication('rybelsus') }) });
    expect(screen.getByText('Results by dose')).toBeVisible();
    expect(screen.queryByText(/by day after shot|Pain by site/)).toBeNull();
  });
});
