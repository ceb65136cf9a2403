import { expect, test, type Page } from '@playwright/test';

import type { FakeBillingState } from '@dev/fakeBilling';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';

function setBillingControls(page: Page, changes: Partial<FakeBillingState>): Promise<void> {
  return page.evaluate(
    (state) => globalThis.pennantServices?.billing.controls.setState(state),
    changes,
  );
}

test('Learn, the paywall and the safety screen', async ({ page }) => {
  await openApp(page, '/learn', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'learn');
  await clickButton(page, /^Your medication’s warnings/);
  await captureScreen(page, 'safety');
  await clickButton(page, 'Back');

  await clickButton(page, /^Research library/);
  await captureScreen(page, 'paywall');
  await clickButton(page, 'Close');

  await setBillingControls(page, { isTrialEligible: false, purchaseOutcome: 'error' });
  await clickButton(page, /^Research library/);
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-failed');
  await setBillingControls(page, { purchaseOutcome: 'pending' });
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-pending');
  await clickButton(page, 'Close');

  await setBillingControls(page, { isStoreReachable: false });
  await clickButton(page, /^Research library/);
  await captureScreen(page, 'paywall-unavailable');
});

test('a lapsed subscription', async ({ page }) => {
  await openApp(page, '/library', { history: 'newUser', plan: 'monthly', now: FIXED_NOW });
  await page.evaluate(() => {
    globalThis.pennantServices?.billing.expireEntitlement();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect(page.getByText('Plus isn’t active')).toBeVisible();
  await captureScreen(page, 'plus-lapsed');
});
