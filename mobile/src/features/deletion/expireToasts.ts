import type { AppContext } from '@/features/runtime/appContext';

/** Call before replacing all data, since a pending Undo would write an old record back. */
export function expireToasts({ toastStore }: Pick<AppContext, 'toastStore'>): void {
  const { toasts, expireToast } = toastStore.getState();
  for (const { id } of toasts) expireToast(id);
}
