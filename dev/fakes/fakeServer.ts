import type { components } from '@/services/api.generated';

type Schemas = components['schemas'];

interface RecordedRequest {
  /** The method and path, as in `POST /insights`. */
  route: string;
  token: string | null;
  body: unknown;
}

/** An error response, a request that never completes, or a failed connection. */
export type Failure = { status: number; code: Schemas['ErrorCode'] } | 'hang' | 'disconnect';

/** Stands in for the server at the `fetch` level, following server/openapi.yaml. */
export interface FakeServer {
  baseUrl: string;
  fetch: (request: Request) => Promise<Response>;
  requests: RecordedRequest[];
  /** The failure that each listed route gives in place of its normal response. */
  failures: Map<string, Failure>;
  devices: Map<string, { isEntitled: boolean }>;
  acceptsReceipts: boolean;
  remainingInsightCount: number;
  insightText: string;
  /** The response for every medication. */
  label: Schemas['Label'];
}

const BASE_URL = 'https://api.pennant.test';
const RETRY_AFTER_SECONDS = 3 * 60 * 60;

function createResponse(status: number, body: object, headers: Record<string, string> = {}) {
  return new Response(JSON.stringify(body), { status, headers });
}

function createErrorResponse(status: number, code: Schemas['ErrorCode']): Response {
  const headers = status === 429 ? { 'Retry-After': String(RETRY_AFTER_SECONDS) } : undefined;
  return createResponse(status, { code, message: code }, headers);
}

function respondToInsight(server: FakeServer, isEntitled: boolean): Response {
  if (!isEntitled) return createErrorResponse(403, 'subscription_required');
  if (server.remainingInsightCount === 0) return createErrorResponse(429, 'daily_limit_reached');
  server.remainingInsightCount -= 1;
  const headers = { 'X-RateLimit-Remaining': String(server.remainingInsightCount) };
  return createResponse(200, { text: server.insightText }, headers);
}

function buildResponse(server: FakeServer, { route, token }: RecordedRequest): Response {
  if (route.startsWith('GET /labels/')) return createResponse(200, server.label);
  if (route === 'POST /devices') {
    const newToken = `token-${server.requests.length}`;
    server.devices.set(newToken, { isEntitled: false });
    return createResponse(201, { token: newToken });
  }

  const device = token === null ? undefined : server.devices.get(token);
  if (token === null || !device) return createErrorResponse(401, 'unauthorized');
  switch (route) {
    case 'POST /insights':
      return respondToInsight(server, device.isEntitled);
    case 'PUT /entitlement':
      device.isEntitled = server.acceptsReceipts;
      return createResponse(
        200,
        device.isEntitled
          ? { active: true, plan: 'yearly', expires_at: '2099-01-01T00:00:00Z' }
          : { active: false, plan: 'none', expires_at: null },
      );
    case 'DELETE /devices/me':
      server.devices.delete(token);
      return new Response(null, { status: 204 });
    default:
      return createErrorResponse(404, 'not_found');
  }
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createFakeServer(): FakeServer {
  const server: FakeServer = {
    baseUrl: BASE_URL,
    requests: [],
    failures: new Map(),
    devices: new Map(),
    acceptsReceipts: true,
    remainingInsightCount: 30,
    insightText: 'Small, regular meals are easier on your stomach.',
    label: {
      warnings: [{ title: 'Refreshed warning', text: 'This text came from the server.' }],
      updated_at: '2027-01-04',
    },

    async fetch(request) {
      const bodyText = await request.text();
      const recordedRequest: RecordedRequest = {
        route: `${request.method} ${request.url.slice(BASE_URL.length)}`,
        token: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
        body: bodyText === '' ? null : JSON.parse(bodyText),
      };
      server.requests.push(recordedRequest);

      const failure = server.failures.get(recordedRequest.route);
      if (failure === 'hang') return waitForAbort(request.signal);
      if (failure === 'disconnect') throw new TypeError('Network request failed');
      return failure
        ? createErrorResponse(failure.status, failure.code)
        : buildResponse(server, recordedRequest);
    },
  };
  return server;
}
