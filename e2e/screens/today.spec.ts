import { test } from '@playwright/test';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Today and the log sheet', async ({ page }) => {
  await openApp(page, '/', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'today-full');
  await clickButton(page, 'Add an entry');
  await captureScreen(page, 'log-sheet');
});
