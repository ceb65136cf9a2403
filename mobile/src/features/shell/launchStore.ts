import { createStore } from 'zustand/vanilla';

import type { AppContext } from '@/features/runtime/appContext';
import { createAppContext } from '@/features/runtime/createAppContext';
import { getProfileQueryOptions } from '@/features/runtime/profileQuery';
import { toQueryOptions } from '@/features/runtime/recordQuery';
import { listTodayQueries } from '@/features/today/listTodayQueries';
import { runWithTimeout } from '@/services/requestTimeout';
import type { Services } from '@/services/services';

const PREFETCH_TIMEOUT_MS = 500;
/** Keeps a prefetched result in the cache until its card mounts. */
const PREFETCH_GC_TIME_MS = 5000;

type Launch =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'ready'; context: AppContext };

/** Never rejects: after a failure or the timeout, each card shows its own error or placeholder. */
async function prefetchToday(context: AppContext): Promise<void> {
  const { database, queryClient } = context;
  const profile = queryClient.getQueryData(getProfileQueryOptions(database).queryKey);
  if (!profile) return;
  const prefetches = listTodayQueries(context, profile).map((query) =>
    queryClient.prefetchQuery({ ...toQueryOptions(database, query), gcTime: PREFETCH_GC_TIME_MS }),
  );
  await runWithTimeout(PREFETCH_TIMEOUT_MS, () => Promise.all(prefetches)).catch(() => undefined);
}

/** Opens the stored data and reads Today's records, so that the first frame is complete. */
export function startLaunch(services: Services) {
  const store = createStore<Launch>(() => ({ status: 'loading' }));

  async function loadApp(): Promise<void> {
    store.setState({ status: 'loading' }, true);
    try {
      const context = await createAppContext(services);
      await prefetchToday(context);
      store.setState({ status: 'ready', context }, true);
    } catch (error) {
      store.setState({ status: 'failed', error, retry: () => void loadApp() }, true);
    }
  }

  void loadApp();
  return store;
}

export type LaunchStore = ReturnType<typeof startLaunch>;
