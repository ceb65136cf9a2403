import { expect, test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('the lock screen', async ({ page }) => {
  await openApp(page, '/settings', { history: 'newUser' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByText('App lock is on')).toBeVisible();

  await page.evaluate(() => {
    globalThis.pennantServices.authenticator.authenticate = async () => 'cancelled';
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  await expect(page.getByRole('heading')).toHaveText(['Pennant is locked']);
  await captureScreen(page, 'app-lock');
});
