import { test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const SUBSCREENS = [
  { rowName: /^Medication and dose/, name: 'settings-medication' },
  { rowName: /^Sites to skip/, name: 'settings-sites' },
  { rowName: /^Start weight/, name: 'settings-start-weight' },
  { rowName: /^Privacy/, name: 'privacy' },
  { rowName: /^Terms of use/, name: 'terms' },
  { rowName: /^About Pennant/, name: 'about' },
];

test('Settings', async ({ page }) => {
  await openApp(page, '/settings', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'settings');
  for (const { rowName, name } of SUBSCREENS) {
    await clickButton(page, rowName);
    await captureScreen(page, name);
    await clickButton(page, /^(Back|Close)$/);
  }
});

test('an unknown link', async ({ page }) => {
  await openApp(page, '/unknown', { history: 'newUser' });
  await captureScreen(page, 'not-found');
});
