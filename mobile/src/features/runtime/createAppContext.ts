import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { toLocalDate } from '@/core/dates';
import { openDatabase } from '@/db/database';
import { createDialogStore } from '@/design/dialogStore';
import { createToastStore } from '@/design/toastStore';
import { createEntitlementStore } from '@/features/plus/entitlementStore';
import { createReminderStore } from '@/features/reminders/reminderStore';
import { createFormatter } from '@/i18n/formatter';
import { shellText } from '@/i18n/shell';
import type { Services } from '@/services/services';

import type { AppContext } from './appContext';
import { getProfileQueryOptions } from './profileQuery';
import { loadSettingsStore } from './settingsStore';

/**
 * Local reads never go stale by age, since each write invalidates them. An unmounted query is
 * dropped at once, so a form never starts from a cached record.
 */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Opens the stored data. Rejects, leaving that data untouched, when it cannot be read. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const [database, { settingsStore, wasCorrupt }] = await Promise.all([
    services.openConnection().then(openDatabase),
    loadSettingsStore(services.keyValueStore),
  ]);
  const queryClient = createQueryClient();
  await queryClient.fetchQuery(getProfileQueryOptions(database));

  const dialogStore = createDialogStore();
  const toastStore = createToastStore();
  if (wasCorrupt) {
    toastStore.getState().showToast({ message: shellText.settingsReset, tone: 'error' });
  }

  return {
    ...services,
    database,
    queryClient,
    formatter: createFormatter(services.locale),
    dialogStore,
    entitlementStore: createEntitlementStore(services),
    reminderStore: createReminderStore(),
    settingsStore,
    toastStore,
    todayStore: createStore(() => toLocalDate(services.clock.now())),
    showToast(toast) {
      if ((toast.tone ?? 'success') === 'success') services.haptics.playSuccess();
      toastStore.getState().showToast(toast);
    },
    requestConfirmation: dialogStore.getState().requestConfirmation,
  };
}
