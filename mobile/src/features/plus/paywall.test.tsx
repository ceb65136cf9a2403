import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeBillingState } from '@dev/fakeBilling';
import { buildMedication, buildProfile } from '@dev/testing/records';
import { flushUpdates, renderApp, restartApp } from '@dev/testing/renderApp';
import { renderSubscriberApp } from '@dev/testing/subscriber';
import { pressControl, setAppState } from '@dev/testing/userActions';

async function openPaywall(controls: Partial<FakeBillingState> = {}) {
  const app = await renderApp({
    url: '/learn',
    configure: ({ billing }) => billing.controls.setState(controls),
  });
  await pressControl(/Match quiz/);
  return app;
}

describe('the paywall', () => {
  it('shows both plans at the store’s prices, with the trial’s terms', async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /Yearly.*\$29\.99 \/ year/,
    );
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(
      /Monthly.*\$4\.99 \/ month/,
    );
    expect(
      screen.getByText('7 days free, then $29.99 a year, renewing until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('offers no trial to an ineligible buyer', async () => {
    await openPaywall({ isTrialEligible: false });

    expect(screen.queryByText(/days free|free trial/)).toBeNull();
    expect(screen.getByText('$29.99 a year, renewing until you cancel.')).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    const app = await openPaywall({ isTrialEligible: false });

    await pressControl(/Monthly/, 'radio');
    await pressControl('Subscribe');

    expect(app.entitlementStore.getState().entitlement.plan).toBe('monthly');
  });

  it('starts one purchase for a double tap', async () => {
    const app = await openPaywall();
    const purchaseSpy = jest.spyOn(app.billing, 'purchase');

    const button = screen.getByRole('button', { name: 'Start free trial' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it('does not mention shots to a pill user', async () => {
    const profile = buildProfile({ medication: buildMedication('rybelsus'), doseMg: 7 });
    await renderApp({ url: '/paywall', profile });

    expect(screen.getByText(/always free/)).toBeOnTheScreen();
    expect(screen.queryByText(/shot/i)).toBeNull();
  });

  it('is replaced by the screen that was asked for', async () => {
    const app = await openPaywall();

    await pressControl('Start free trial');
    expect(app.getPathname()).toBe('/quiz');

    await pressControl('Back');
    expect(app.getPathname()).toBe('/learn');
  });

  it('ignores a `next` that is not a gated screen', async () => {
    const app = await renderApp({ url: '/paywall?next=https://example.com' });

    await pressControl('Start free trial');

    expect(app.getPathname()).toBe('/');
  });

  it.each([
    ['pending', 'Waiting for approval'],
    ['cancelled', 'Purchase cancelled'],
    ['error', 'The purchase didn’t finish'],
  ] as const)('explains a %s purchase and grants nothing', async (purchaseOutcome, title) => {
    const app = await openPaywall({ purchaseOutcome });

    await pressControl('Start free trial');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(app.entitlementStore.getState().status).toBe('inactive');
  });

  it('continues once a pending purchase is approved', async () => {
    const app = await openPaywall({ purchaseOutcome: 'pending' });
    await pressControl('Start free trial');

    app.billing.approvePendingPurchase();
    await setAppState('active');

    expect(app.getPathname()).toBe('/quiz');
  });

  it('restores a purchase', async () => {
    const app = await openPaywall({ restorablePlan: 'yearly' });

    await pressControl('Restore');

    expect(app.getPathname()).toBe('/quiz');
  });

  it.each([
    [true, 'Nothing to restore'],
    [false, 'Couldn’t restore'],
  ])('with isStoreReachable %s, a restore says “%s”', async (isStoreReachable, title) => {
    await openPaywall({ isStoreReachable });

    await pressControl('Restore');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('sells nothing until an unavailable store answers', async () => {
    const app = await openPaywall({ isStoreReachable: false });
    expect(screen.getByText('The store isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();

    app.billing.controls.setState({ isStoreReachable: true });
    await pressControl('Try again');

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
  });

  it.each([
    ['Terms', '/terms'],
    ['Privacy', '/privacy'],
  ])('links to %s', async (label, expectedPathname) => {
    const app = await openPaywall();

    await pressControl(label);

    expect(app.getPathname()).toBe(expectedPathname);
  });
});

describe('Settings', () => {
  it('shows the plan and its date', async () => {
    await renderSubscriberApp('/settings');

    expect(screen.getByText('Yearly')).toBeOnTheScreen();
    expect(screen.getByText('Renews or ends on Jan 11, 2028')).toBeOnTheScreen();
  });

  it('offers nothing to cancel to a user who never subscribed', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText(/on the free plan/)).toBeOnTheScreen();
    expect(screen.queryByText('Manage or cancel')).toBeNull();
  });

  it('keeps the management link after a plan ends and the app restarts', async () => {
    const app = await renderSubscriberApp('/settings');
    app.billing.expireEntitlement();
    await setAppState('active');

    await restartApp(app, '/settings');

    expect(screen.getByText(/on the free plan/)).toBeOnTheScreen();
    expect(screen.getByText('Manage or cancel')).toBeOnTheScreen();
  });

  it('shows the end of the grace period while the store is unreachable', async () => {
    const app = await renderSubscriberApp('/settings');

    app.billing.controls.setState({ isStoreReachable: false });
    await setAppState('active');

    expect(screen.getByText(/Plus stays on until Jan 14, 2028/)).toBeOnTheScreen();
  });

  it('links to the store’s management page', async () => {
    const app = await renderSubscriberApp('/settings');

    await pressControl('Manage or cancel');

    expect(app.systemLinks.openedUrls).toEqual([app.billing.managementUrl]);
  });
});
