import { createApiClient } from '@/services/apiClient';
import { createFakeBilling } from '@dev/fakeBilling';
import { createFakeClock } from '@dev/fakes/fakeClock';
import { createFakeNetwork } from '@dev/fakes/fakeNetwork';
import { createFakeServer, type Failure } from '@dev/fakes/fakeServer';
import { createFakeTokenStore } from '@dev/fakes/fakeTokenStore';

import { fetchInsight } from './fetchInsight';
import { forgetDevice } from './forgetDevice';

const request = {
  topic: 'food' as const,
  medication: null,
  last_dose_mg: null,
  days_since_dose: null,
  side_effects: [],
};

function createSubscriber() {
  const server = createFakeServer();
  const clock = createFakeClock(new Date('2027-01-11T12:00:00Z'));
  const billing = createFakeBilling(clock);
  billing.grantPlan('yearly');
  return {
    server,
    billing,
    clock,
    apiClient: createApiClient(server),
    network: createFakeNetwork(),
    tokenStore: createFakeTokenStore(),
    listRoutes: () => server.requests.map(({ route }) => route),
  };
}

describe('fetchInsight', () => {
  test('the first request registers the device and proves the purchase', async () => {
    const services = createSubscriber();

    const reply = await fetchInsight(services, request);

    expect(reply).toMatchObject({ status: 'answered', remainingCount: 29 });
    expect(services.listRoutes()).toEqual([
      'POST /devices',
      'POST /insights',
      'PUT /entitlement',
      'POST /insights',
    ]);
  });

  test('a later request is one call with the stored token', async () => {
    const services = createSubscriber();
    await fetchInsight(services, request);
    services.server.requests = [];

    await fetchInsight(services, request);

    expect(services.server.requests).toEqual([
      { route: 'POST /insights', token: services.tokenStore.token, body: request },
    ]);
  });

  test('a rejected token is replaced', async () => {
    const services = createSubscriber();
    services.tokenStore.token = 'expired';

    const reply = await fetchInsight(services, request);

    expect(reply.status).toBe('answered');
    expect([...services.server.devices.keys()]).toEqual([services.tokenStore.token]);
  });

  test('a second 401 does not register again', async () => {
    const services = createSubscriber();
    services.tokenStore.token = 'expired';
    services.server.failures.set('POST /insights', { status: 401, code: 'unauthorized' });

    const reply = await fetchInsight(services, request);

    expect(reply.status).toBe('service_error');
    expect(services.listRoutes()).toEqual(['POST /insights', 'POST /devices', 'POST /insights']);
  });

  test.each<[string, Failure, string]>([
    ['POST /devices', { status: 429, code: 'rate_limited' }, 'service_error'],
    ['PUT /entitlement', { status: 422, code: 'invalid_receipt' }, 'unconfirmed'],
    ['PUT /entitlement', { status: 503, code: 'store_unavailable' }, 'service_error'],
    ['POST /insights', { status: 429, code: 'rate_limited' }, 'service_error'],
    ['POST /insights', { status: 502, code: 'model_unavailable' }, 'service_error'],
    ['POST /insights', { status: 504, code: 'model_timeout' }, 'timeout'],
    ['POST /insights', 'disconnect', 'service_error'],
  ])('%s failing with %j gives %s', async (route, failure, expected) => {
    const services = createSubscriber();
    services.server.failures.set(route, failure);

    expect(await fetchInsight(services, request)).toEqual({ status: expected });
  });

  test('a purchase is unconfirmed while the store cannot give its receipt', async () => {
    const services = createSubscriber();
    services.billing.controls.setState({ isStoreReachable: false });

    expect(await fetchInsight(services, request)).toEqual({ status: 'unconfirmed' });
  });

  test('nothing is sent while offline', async () => {
    const services = createSubscriber();
    services.network.setOnline(false);

    expect(await fetchInsight(services, request)).toEqual({ status: 'offline' });
    expect(services.server.requests).toEqual([]);
  });

  test('a failing keychain gives a service error', async () => {
    const services = createSubscriber();
    services.tokenStore.isFailing = true;

    expect(await fetchInsight(services, request)).toEqual({ status: 'service_error' });
  });

  test('a build without a server address gives a service error and sends nothing', async () => {
    const services = createSubscriber();
    const apiClient = createApiClient({ baseUrl: undefined, fetch: services.server.fetch });

    const reply = await fetchInsight({ ...services, apiClient }, request);

    expect(reply).toEqual({ status: 'service_error' });
    expect(services.server.requests).toEqual([]);
  });
});

describe('forgetDevice', () => {
  test('deletes the token on the phone and on the server', async () => {
    const services = createSubscriber();
    await fetchInsight(services, request);

    await forgetDevice(services);

    expect(services.tokenStore.token).toBeNull();
    expect(services.server.devices.size).toBe(0);
  });

  test('sends nothing for a device that never registered', async () => {
    const services = createSubscriber();

    await forgetDevice(services);

    expect(services.server.requests).toEqual([]);
  });

  test('deletes the token when the server is unreachable', async () => {
    const services = createSubscriber();
    services.tokenStore.token = 'token';
    services.server.failures.set('DELETE /devices/me', 'disconnect');

    await forgetDevice(services);

    expect(services.tokenStore.token).toBeNull();
  });
});
