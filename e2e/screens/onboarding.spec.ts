import { test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('onboarding', async ({ page }) => {
  await openApp(page, '/', { now: FIXED_NOW });
  await captureScreen(page, 'onboarding-welcome');
  await clickButton(page, 'Get started');
  await captureScreen(page, 'onboarding-medication');
  await page.getByRole('radio', { name: 'Other' }).click();
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-other-errors');
  await clickButton(page, 'Back');
  await page.getByRole('radio', { name: 'Zepbound' }).click();
  await page.getByRole('radio', { name: '2.5 mg', exact: true }).click();
  await captureScreen(page, 'onboarding-dose');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'st and lb' }).click();
  await captureScreen(page, 'onboarding-units');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-reminders');
});

test('a database that fails to open', async ({ page }) => {
  await openApp(page, '/', { failingSql: 'PRAGMA' });
  await captureScreen(page, 'startup-failed');
});
