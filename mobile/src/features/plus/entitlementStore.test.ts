import { DAY_MS } from '@/core/dates';
import type { StoreEntitlement } from '@/services/billing';
import { createBilling } from '@/services/billing';
import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeKeyValueStore } from '@dev/fakes/fakeKeyValueStore';

import { createEntitlementStore, ENTITLEMENT_CACHE_KEY } from './entitlementStore';

const NOW = new Date('2027-01-11T12:00:00Z');

function createDependencies() {
  const clock = { now: () => NOW };
  return { clock, billing: createFakeBilling(clock), keyValueStore: createFakeKeyValueStore() };
}

async function launchStore(dependencies: Parameters<typeof createEntitlementStore>[0]) {
  const store = createEntitlementStore(dependencies);
  await store.getState().refresh();
  return store;
}

async function createCachedSubscriber() {
  const dependencies = createDependencies();
  dependencies.billing.grantPlan('monthly');
  await launchStore(dependencies);
  return dependencies;
}

test('the cache holds the store’s answer without the receipt', async () => {
  const { keyValueStore } = await createCachedSubscriber();

  expect(JSON.parse((await keyValueStore.getItem(ENTITLEMENT_CACHE_KEY)) ?? '')).toEqual({
    active: true,
    plan: 'monthly',
    expires_at: new Date(NOW.getTime() + 30 * DAY_MS).toISOString(),
    checked_at: NOW.toISOString(),
  });
});

test('the store’s answer overrides a valid cache at once', async () => {
  const dependencies = await createCachedSubscriber();
  dependencies.billing.expireEntitlement();

  const store = await launchStore(dependencies);

  expect(store.getState().status).toBe('inactive');
});

test('a valid cache grants access before the store answers', async () => {
  const dependencies = await createCachedSubscriber();
  const storeCall = new Promise<void>((resolve) => {
    dependencies.billing.getEntitlement = () => new Promise(() => resolve());
  });
  const store = createEntitlementStore(dependencies);

  void store.getState().refresh();
  await storeCall;

  expect(store.getState().status).toBe('active');
});

test('a slow refresh does not undo a later purchase', async () => {
  const dependencies = createDependencies();
  const store = await launchStore(dependencies);
  const staleAnswer: StoreEntitlement = await dependencies.billing.getEntitlement();
  dependencies.billing.getEntitlement = async () => {
    await store.getState().applyStoreAnswer({ active: true, plan: 'yearly', expires_at: null });
    return staleAnswer;
  };

  await store.getState().refresh();

  expect(store.getState().status).toBe('active');
});

test.each(['{', '{"active":true}'])('the corrupt cache %s grants nothing', async (text) => {
  const dependencies = createDependencies();
  await dependencies.keyValueStore.setItem(ENTITLEMENT_CACHE_KEY, text);
  dependencies.billing.controls.setState({ isStoreReachable: false });

  const store = await launchStore(dependencies);

  expect(store.getState().status).toBe('inactive');
});

test('a failed cache write keeps access', async () => {
  const dependencies = createDependencies();
  dependencies.billing.grantPlan('yearly');
  dependencies.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));

  const store = await launchStore(dependencies);

  expect(store.getState().status).toBe('active');
});

test('production billing grants nothing', async () => {
  const store = await launchStore({ ...createDependencies(), billing: createBilling('ios') });

  expect(store.getState()).toMatchObject({ status: 'inactive', isStoreUnreachable: true });
});
