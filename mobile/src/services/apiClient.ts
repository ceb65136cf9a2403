import createClient, { type Client } from 'openapi-fetch';

import type { paths } from './api.generated';

export type ApiClient = Client<paths>;

export interface ApiClientOptions {
  /** The server's address. Without one, every request rejects and nothing is sent. */
  baseUrl: string | undefined;
  fetch: (request: Request) => Promise<Response>;
}

function rejectRequest(): Promise<Response> {
  return Promise.reject(new Error('baseUrl is not set, so the server cannot be called'));
}

export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  // A cookie set by a proxy would link the anonymous label requests to a device.
  return createClient<paths>({
    baseUrl,
    fetch: baseUrl ? fetch : rejectRequest,
    credentials: 'omit',
  });
}
