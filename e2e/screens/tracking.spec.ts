import { test } from '@playwright/test';

import { buildMetric, buildProfile } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Calendar', async ({ page }) => {
  await openApp(page, '/calendar', { history: 'sixMonths', now: FIXED_NOW });
  await page.getByRole('radio', { name: 'Thursday, January 7' }).click();
  await captureScreen(page, 'calendar-full');
  await clickButton(page, /^Water/);
  await captureScreen(page, 'calendar-metric-entries');
  await clickButton(page, 'Close');
  await clickButton(page, 'Add to this day');
  await captureScreen(page, 'calendar-add');
  await clickButton(page, 'Close');
  await clickButton(page, 'Next month');
  await page.getByRole('radio', { name: 'Predicted shot' }).first().click();
  await captureScreen(page, 'calendar-predicted');
});

test('Calendar without entries', async ({ page }) => {
  await openApp(page, '/calendar', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'calendar-empty');
});

test('Log metric', async ({ page }) => {
  await openApp(page, '/log/metric', { history: 'sixMonths', now: FIXED_NOW });
  const weightField = page.getByRole('textbox', { name: 'Weight' });
  await weightField.fill('196.8');
  await captureScreen(page, 'log-weight');
  await weightField.fill('5');
  await clickButton(page, 'Save weight');
  await captureScreen(page, 'log-weight-error');
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByRole('radio', { name: '12 oz' }).click();
  await captureScreen(page, 'log-water');
});

test('Log steps', async ({ page }) => {
  await openApp(page, '/log/metric?type=steps', { history: 'newUser', now: FIXED_NOW });
  await captureScreen(page, 'log-steps');
});

test('Edit a weight in stone', async ({ page }) => {
  const entry = buildMetric('weight', 88.2, '2027-01-10');
  const metrics = [buildMetric('weight', 88, '2027-01-03'), entry];
  const history = { profile: buildProfile({ weightUnit: 'st' }), metrics };
  await openApp(page, `/log/metric?id=${entry.id}`, { history, now: FIXED_NOW });
  await captureScreen(page, 'edit-weight-stone');
});

test('Log side effect', async ({ page }) => {
  await openApp(page, '/log/side-effect', { history: 'newUser', now: FIXED_NOW });
  await page.getByRole('radio', { name: 'Nausea' }).click();
  await captureScreen(page, 'log-side-effect');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Dizziness');
  await page.getByRole('radio', { name: 'Very severe' }).click();
  await captureScreen(page, 'log-side-effect-urgent');
  await clickButton(page, 'Save side effect');
  await clickButton(page, 'When to get help');
  await captureScreen(page, 'red-flags');
  await clickButton(page, 'Back');
  await captureScreen(page, 'today-urgent');
});
