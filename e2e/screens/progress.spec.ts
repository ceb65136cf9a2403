import { test, type Page } from '@playwright/test';

import { addDays } from '@/core/dates';
import {
  buildMedication,
  buildMetric,
  buildProfile,
  buildShot,
  buildSideEffect,
} from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

test('Progress with six months of history', async ({ page }) => {
  await openApp(page, '/progress', { history: 'sixMonths', now: FIXED_NOW, plan: 'yearly' });
  await captureScreen(page, 'week-current');
  await clickButton(page, 'Previous week');
  await page.getByRole('img', { name: 'Logged on Thursday' }).waitFor();
  await captureScreen(page, 'week-previous');
  await selectOption(page, 'Results');
  await captureScreen(page, 'results-full');
  await selectOption(page, 'Journey');
  await captureScreen(page, 'journey-full');
  await clickButton(page, 'Goals');
  await captureScreen(page, 'goals-projected');
});

test('Results with five years of history', async ({ page }) => {
  const options = { history: 'fiveYears', now: FIXED_NOW, plan: 'yearly' } as const;
  await openApp(page, '/progress?section=results', options);
  await captureScreen(page, 'results-five-years');
  await selectOption(page, '3 months');
  await page.getByRole('img', { name: /^Weight chart/ }).click();
  await page.getByRole('img', { name: /^Average side-effect severity/ }).click();
  await captureScreen(page, 'results-touched');
});

test('Progress without entries', async ({ page }) => {
  await openApp(page, '/progress', { history: 'newUser', now: FIXED_NOW, plan: 'yearly' });
  await captureScreen(page, 'week-empty');
  await selectOption(page, 'Results');
  await captureScreen(page, 'results-empty');
  await selectOption(page, 'Journey');
  await captureScreen(page, 'journey-empty');
  await clickButton(page, 'Goals');
  await page.getByLabel('Target weight', { exact: true }).fill('5');
  await page.getByLabel('Steps, steps a day').fill('200000');
  await clickButton(page, 'Save goals');
  await captureScreen(page, 'goals-invalid');
});

test('Progress in the first days of a daily pill, in stone', async ({ page }) => {
  const history = {
    profile: buildProfile({ medication: buildMedication('rybelsus'), doseMg: 3, weightUnit: 'st' }),
    shots: ['2027-01-10', '2027-01-11'].map((date) =>
      buildShot(date, { medicationId: 'rybelsus', doseMg: 3 }),
    ),
    metrics: [buildMetric('weight', 96, '2026-11-20'), buildMetric('weight', 95, '2027-01-10')],
    goal: { targetWeightKg: 80, dailyTargets: {}, createdAt: 0 },
  };
  await openApp(page, '/progress', { history, now: FIXED_NOW, plan: 'yearly' });
  await captureScreen(page, 'week-pill');
  await selectOption(page, 'Results');
  await captureScreen(page, 'results-two-weights');
  await selectOption(page, '1 month');
  await captureScreen(page, 'results-one-weight');
});

test('Progress without Plus', async ({ page }) => {
  await openApp(page, '/progress?section=results', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'results-locked');
  await selectOption(page, 'Journey');
  await captureScreen(page, 'journey-locked');
});

test('Progress of someone who has not started', async ({ page }) => {
  const history = {
    profile: buildProfile({ medication: null, doseMg: null }),
    metrics: [buildMetric('weight', 104.5, '2027-01-11')],
  };
  await openApp(page, '/progress', { history, now: FIXED_NOW, plan: 'yearly' });
  await captureScreen(page, 'week-not-started');
  await selectOption(page, 'Results');
  await captureScreen(page, 'results-not-started');
  await clickButton(page, 'Journey card');
  await captureScreen(page, 'journey-card-not-started');
});

test.describe('with a decimal comma', () => {
  test.use({ locale: 'de-DE' });

  test('Progress and Calendar after two weeks of a daily pill', async ({ page }) => {
    const dates = Array.from({ length: 14 }, (_, index) => addDays('2026-12-29', index));
    const history = {
      profile: buildProfile({
        medication: buildMedication('rybelsus'),
        doseMg: 3,
        intervalDays: 1,
      }),
      shots: dates.map((date) => buildShot(date, { medicationId: 'rybelsus', doseMg: 3 })),
      metrics: dates.flatMap((date, index) => [
        buildMetric('weight', 96.4 - index / 10, date),
        buildMetric('water', 1250 + 250 * (index % 3), date),
      ]),
      sideEffects: [buildSideEffect('2027-01-05'), buildSideEffect('2027-01-11')],
      goal: { targetWeightKg: 82.5, dailyTargets: { water: 2000 }, createdAt: 0 },
    };
    await openApp(page, '/progress', { history, now: FIXED_NOW, plan: 'yearly' });
    await captureScreen(page, 'week-german');
    await selectOption(page, 'Results');
    await captureScreen(page, 'results-german');
    await page.getByRole('tab', { name: 'Calendar' }).click();
    await captureScreen(page, 'calendar-german');
  });
});
