import { commonText } from '@/i18n/common';

import type { AppContext } from './appContext';

type ToastContext = Pick<AppContext, 'showToast'>;

/** Starts `task` from an event handler, and shows `failureMessage` in a toast if it rejects. */
export function runAction(
  { showToast }: ToastContext,
  task: () => Promise<unknown>,
  failureMessage = commonText.saveFailed,
): void {
  task().catch(() => showToast({ message: failureMessage, tone: 'error' }));
}

/** Confirms a change with a toast whose Undo button runs `undo`. */
export function showUndoToast(
  context: ToastContext,
  message: string,
  undo: () => Promise<unknown>,
  onExpire?: () => void,
): void {
  const action = { label: commonText.undo, onPress: () => runAction(context, undo) };
  context.showToast({ message, action, onExpire });
}
