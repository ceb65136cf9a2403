import type { components } from '@/services/api.generated';
import type { ApiClient } from '@/services/apiClient';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { Network } from '@/services/network';
import { runWithTimeout, TimeoutError } from '@/services/requestTimeout';
import type { TokenStore } from '@/services/tokenStore';

const INSIGHT_TIMEOUT_MS = 20_000;

type InsightRequest = components['schemas']['InsightRequest'];

export type InsightFailure =
  | { status: 'offline' | 'timeout' | 'service_error' | 'unconfirmed' | 'refused' }
  | { status: 'daily_limit'; resetsAt: Date | null };

export type InsightReply =
  { status: 'answered'; text: string; remainingCount: number | null } | InsightFailure;

interface InsightServices {
  apiClient: ApiClient;
  billing: Billing;
  clock: Clock;
  network: Network;
  tokenStore: TokenStore;
}

interface DeviceOptions {
  headers: { Authorization: string };
  signal: AbortSignal;
}

function readIntegerHeader(response: Response, name: string): number | null {
  const value = Number.parseInt(response.headers.get(name) ?? '', 10);
  return Number.isNaN(value) ? null : value;
}

function readRetryInstant(response: Response, clock: Clock): Date | null {
  const delaySeconds = readIntegerHeader(response, 'Retry-After');
  return delaySeconds === null ? null : new Date(clock.now().getTime() + delaySeconds * 1000);
}

async function registerDevice(services: InsightServices, signal: AbortSignal): Promise<string> {
  const { data, response } = await services.apiClient.POST('/devices', { signal });
  if (!data) throw new Error(`POST /devices answered ${response.status}`);
  await services.tokenStore.setToken(data.token);
  return data.token;
}

/** Sends the store's receipt to the server, and returns whether it proves an active purchase. */
async function verifyPurchase(services: InsightServices, options: DeviceOptions): Promise<boolean> {
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  if (!entitlement?.receipt) return false;
  const { data, error, response } = await services.apiClient.PUT('/entitlement', {
    ...options,
    body: entitlement.receipt,
  });
  if (data) return data.active;
  if (error?.code === 'invalid_receipt') return false;
  throw new Error(`PUT /entitlement answered ${response.status}`);
}

/** Posts `body`. When the server knows no active purchase, verifies it and posts once more. */
async function postInsight(
  services: InsightServices,
  body: InsightRequest,
  token: string,
  signal: AbortSignal,
) {
  const options = { headers: { Authorization: `Bearer ${token}` }, signal };
  const result = await services.apiClient.POST('/insights', { ...options, body });
  if (result.error?.code !== 'subscription_required') return result;
  const isVerified = await verifyPurchase(services, options);
  return isVerified ? services.apiClient.POST('/insights', { ...options, body }) : result;
}

/** Registers the device when it has no token, or once when the server rejects the stored one. */
async function postAsDevice(services: InsightServices, body: InsightRequest, signal: AbortSignal) {
  const storedToken = await services.tokenStore.getToken();
  if (storedToken !== null) {
    const result = await postInsight(services, body, storedToken, signal);
    if (result.response.status !== 401) return result;
  }
  return postInsight(services, body, await registerDevice(services, signal), signal);
}

/** Never rejects. The timeout covers registration and the purchase check too. */
export async function fetchInsight(
  services: InsightServices,
  request: InsightRequest,
): Promise<InsightReply> {
  if (!(await services.network.isOnline())) return { status: 'offline' };
  try {
    const { data, error, response } = await runWithTimeout(INSIGHT_TIMEOUT_MS, (signal) =>
      postAsDevice(services, request, signal),
    );
    if (data) {
      const text = data.text.trim();
      const remainingCount = readIntegerHeader(response, 'X-RateLimit-Remaining');
      return text === '' ? { status: 'refused' } : { status: 'answered', text, remainingCount };
    }
    switch (error?.code) {
      case 'daily_limit_reached':
        return { status: 'daily_limit', resetsAt: readRetryInstant(response, services.clock) };
      case 'subscription_required':
        return { status: 'unconfirmed' };
      case 'model_timeout':
        return { status: 'timeout' };
      default:
        return { status: 'service_error' };
    }
  } catch (error) {
    if (error instanceof TimeoutError) return { status: 'timeout' };
    return { status: (await services.network.isOnline()) ? 'service_error' : 'offline' };
  }
}
