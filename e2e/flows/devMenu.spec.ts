import { expect, test } from '@playwright/test';

import { clickButton } from '../support/app';

test('the dev menu grants a plan', async ({ page }) => {
  // The menu is drawn only without launch options, which `openApp` always sets.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto('/');

  await clickButton(page, 'Dev menu');
  await page.getByText('Grant monthly').click();

  await expect(page.getByText('Entitlement: active, plan monthly')).toBeVisible();
});
