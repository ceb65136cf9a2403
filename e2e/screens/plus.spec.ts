import { expect, test, type Page } from '@playwright/test';

import type { FakeBillingState } from '@dev/fakeBilling';
import { buildMedication, buildProfile } from '@dev/testing/records';

import { clickButton, FIXED_NOW, openApp } from '../support/app';
import { captureLoadingScreen, captureScreen } from '../support/captureScreen';
import { reportFontScale, scaleMountedText } from '../support/textScale';

function setBillingControls(page: Page, changes: Partial<FakeBillingState>): Promise<void> {
  return page.evaluate(
    (state) => globalThis.pennantServices?.billing.controls.setState(state),
    changes,
  );
}

/** The app asks the store again each time that it returns to the foreground. */
function dispatchForegroundEvent(page: Page): Promise<boolean> {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('Learn, the paywall and the safety screen', async ({ page }) => {
  await openApp(page, '/learn', { history: 'sixMonths', now: FIXED_NOW });
  await captureScreen(page, 'learn');
  await clickButton(page, /^Your medication’s warnings/);
  await captureScreen(page, 'safety');
  await clickButton(page, 'Back');

  await clickButton(page, /^Research library/);
  await captureScreen(page, 'paywall');
  await clickButton(page, 'Restore');
  await captureScreen(page, 'paywall-nothing-to-restore');
  await clickButton(page, 'Close');

  await setBillingControls(page, { isTrialEligible: false, purchaseOutcome: 'error' });
  await clickButton(page, /^Research library/);
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-failed');
  await setBillingControls(page, { purchaseOutcome: 'pending' });
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-pending');
  await setBillingControls(page, { purchaseOutcome: 'cancelled' });
  await clickButton(page, 'Subscribe');
  await captureScreen(page, 'paywall-cancelled');
  await clickButton(page, 'Close');

  await setBillingControls(page, { isStoreReachable: false });
  await clickButton(page, /^Research library/);
  await captureScreen(page, 'paywall-unavailable');
});

test('with large text, the result of Restore is in the viewport', async ({ page }) => {
  await openApp(page, '/paywall', { history: 'newUser' });
  await reportFontScale(page, 2);
  await clickButton(page, 'Restore');
  const notice = page.getByText('Nothing to restore');
  await notice.waitFor();
  await scaleMountedText(page, 2);
  await expect(notice).toBeInViewport();
});

test('a lapsed subscription', async ({ page }) => {
  await openApp(page, '/library', { history: 'newUser', plan: 'monthly', now: FIXED_NOW });
  await page.evaluate(() => globalThis.pennantServices?.billing.expireEntitlement());
  await dispatchForegroundEvent(page);
  await expect(page.getByText('Plus isn’t active')).toBeVisible();
  await captureScreen(page, 'plus-lapsed');
});

test('the plan in Settings', async ({ page }) => {
  await openApp(page, '/settings', { history: 'newUser', plan: 'trial', now: FIXED_NOW });
  await captureScreen(page, 'settings-trial');

  await setBillingControls(page, { isStoreReachable: false });
  await dispatchForegroundEvent(page);
  await expect(page.getByText(/Plus stays on until/)).toBeVisible();
  await captureScreen(page, 'settings-grace-period');
});

for (const [name, medication] of Object.entries({
  'not-started': null,
  compounded: buildMedication('compounded_semaglutide'),
})) {
  test(`the safety screen: ${name}`, async ({ page }) => {
    const profile = buildProfile({ medication, doseMg: medication && 1 });
    await openApp(page, '/safety', { history: { profile } });
    await captureScreen(page, `safety-${name}`);
  });
}

for (const [name, path] of Object.entries({
  paywall: '/paywall',
  'plus-gate': '/library',
  'results-gate': '/progress?section=results',
})) {
  test(`a store that has not answered: ${name}`, async ({ page }) => {
    await openApp(page, path, { history: 'newUser', isStorePending: true });
    await captureLoadingScreen(page, `${name}-loading`);
  });
}

test('Settings while the store has not answered', async ({ page }) => {
  await openApp(page, '/settings', { history: 'newUser', isStorePending: true });
  await captureScreen(page, 'settings-plan-loading');
});
