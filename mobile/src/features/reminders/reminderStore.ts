import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '@/services/notifier';

interface ReminderState {
  /** Null until the first reschedule reads it. */
  permission: NotificationPermission | null;
  /** Whether the last reschedule failed. */
  hasFailed: boolean;
}

export interface ReminderStore extends StoreApi<ReminderState> {
  /** Serializes reschedules, since each cancels what another may be adding. */
  mutex: Mutex;
}

export function createReminderStore(): ReminderStore {
  const store = createStore<ReminderState>(() => ({ permission: null, hasFailed: false }));
  return { ...store, mutex: new Mutex() };
}
