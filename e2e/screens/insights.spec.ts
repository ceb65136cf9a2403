import { expect, test } from '@playwright/test';

import { buildProfile, buildSideEffect } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('an insight and its history', async ({ page }) => {
  await openApp(page, '/insights', { history: 'sixMonths', plan: 'yearly' });
  await captureScreen(page, 'insights-start');
  await clickButton(page, 'Get insight');
  await captureScreen(page, 'insights-consent');
  await clickButton(page, 'Agree and send');
  await expect(page.getByText(/left today/)).toBeVisible();
  await captureScreen(page, 'insights-answer');
  await clickButton(page, 'Sources');
  await captureScreen(page, 'insights-sources');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await clickButton(page, 'Past answers');
  await captureScreen(page, 'insights-history');
  await clickButton(page, /after your dose|day of your dose/);
  await captureScreen(page, 'insights-past-answer');
});

test('insight failures', async ({ page, context }) => {
  await openApp(page, '/insights', { history: 'newUser', plan: 'yearly' });
  await context.setOffline(true);
  await clickButton(page, 'Get insight');
  await captureScreen(page, 'insights-offline');
  await context.setOffline(false);

  await page.route('**/insights', (route) =>
    route.fulfill({ status: 504, json: { code: 'model_timeout' } }),
  );
  await clickButton(page, 'Try again');
  await clickButton(page, 'Agree and send');
  await captureScreen(page, 'insights-timeout');

  const responses = {
    'service-error': { status: 502, json: { code: 'model_unavailable' } },
    unconfirmed: { status: 403, json: { code: 'subscription_required' } },
    'daily-limit': { status: 429, json: { code: 'daily_limit_reached' } },
    refused: { status: 200, json: { text: '' } },
  };
  for (const [name, response] of Object.entries(responses)) {
    await page.route('**/insights', (route) => route.fulfill(response));
    await clickButton(page, 'Try again');
    await captureScreen(page, `insights-${name}`);
  }

  await page.route('**/insights', () => undefined);
  await clickButton(page, 'Try again');
  await captureScreen(page, 'insights-writing');
});

test('the urgent banner and an empty history', async ({ page }) => {
  const sideEffects = [buildSideEffect('2027-01-10', { kind: 'vomiting', severity: 4 })];
  const history = { profile: buildProfile(), sideEffects };
  await openApp(page, '/insights', { history, plan: 'yearly', now: FIXED_NOW });
  await captureScreen(page, 'insights-urgent');
  await clickButton(page, 'Past answers');
  await captureScreen(page, 'insights-history-empty');
});

test('a past answer that does not exist', async ({ page }) => {
  await openApp(page, '/insights/unknown', { history: 'newUser', plan: 'yearly' });
  await captureScreen(page, 'insights-past-answer-missing');
});
