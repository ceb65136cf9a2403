import { setImmediate } from 'node:timers/promises';

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { waitForPendingQueries } from './refreshRecords';

/** Starts a query as a mounted screen does. */
function startQuery(queryFn: () => Promise<string>): QueryClient {
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['sample'],
    queryFn,
    retry: false,
    gcTime: Infinity,
  });
  observer.subscribe(() => undefined);
  return queryClient;
}

describe('waitForPendingQueries', () => {
  it('resolves after a pending query has its data', async () => {
    const queryClient = startQuery(() => setImmediate('loaded'));

    await waitForPendingQueries({ queryClient });

    expect(queryClient.getQueryData(['sample'])).toBe('loaded');
  });

  it('does not run a pending query again', async () => {
    const queryFn = jest.fn(() => setImmediate('loaded'));

    await waitForPendingQueries({ queryClient: startQuery(queryFn) });

    expect(queryFn).toHaveBeenCalledTimes(1);
  });

  it('resolves when a pending query fails', async () => {
    const queryClient = startQuery(() => Promise.reject(new Error('Simulated failure')));

    await expect(waitForPendingQueries({ queryClient })).resolves.toBeUndefined();
  });
});
