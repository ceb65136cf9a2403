import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '@/core/dates';
import type { Database } from '@/db/database';
import type { Confirmation, DialogStore } from '@/design/dialogStore';
import type { Toast, ToastStore } from '@/design/toastStore';
import type { createEntitlementStore } from '@/features/plus/entitlementStore';
import type { createReminderStore } from '@/features/reminders/reminderStore';
import type { Formatter } from '@/i18n/formatter';
import type { Services } from '@/services/services';

import type { SettingsStore } from './settingsStore';

/** The services and the state of one running app. Its identity never changes. */
export interface AppContext extends Services {
  database: Database;
  queryClient: QueryClient;
  formatter: Formatter;
  dialogStore: DialogStore;
  entitlementStore: ReturnType<typeof createEntitlementStore>;
  reminderStore: ReturnType<typeof createReminderStore>;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
  todayStore: StoreApi<IsoDate>;
  /** Shows a toast, with a haptic when its tone is `success`, the default. */
  showToast: (toast: Toast) => void;
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
}
