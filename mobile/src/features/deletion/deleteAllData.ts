import { deleteAllRows } from '@/db/tableRepository';
import { forgetDevice } from '@/features/insights/forgetDevice';
import { ENTITLEMENT_CACHE_KEY } from '@/features/plus/entitlementStore';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshAllRecords } from '@/features/runtime/refreshRecords';

import { expireToasts } from './expireToasts';

export type DeletionOutcome = 'complete' | 'incomplete';

/** Erases everything outside the rows. Each step runs even when another fails, and can be repeated. */
export async function eraseRemainingData(context: AppContext): Promise<DeletionOutcome> {
  const results = await Promise.allSettled([
    context.photoStore.deleteAll(),
    context.fileStore.clearCache(),
    context.database.compact(),
    context.settingsStore.getState().resetSettings(),
    context.keyValueStore.removeItem(ENTITLEMENT_CACHE_KEY),
    rescheduleReminders(context),
    forgetDevice(context),
  ]);
  const hasFailed =
    results.some(({ status }) => status === 'rejected') ||
    context.reminderStore.getState().hasFailed;
  return hasFailed ? 'incomplete' : 'complete';
}

/** Rejects, with nothing deleted, when the rows cannot be deleted. */
export async function deleteAllData(context: AppContext): Promise<DeletionOutcome> {
  expireToasts(context);
  await context.database.write(deleteAllRows);
  const outcome = await eraseRemainingData(context);
  await refreshAllRecords(context);
  // The subscription belongs to the store account, so its cache is rebuilt.
  void context.entitlementStore.getState().refresh();
  return outcome;
}
