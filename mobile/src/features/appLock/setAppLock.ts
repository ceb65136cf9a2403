import type { AppContext } from '@/features/runtime/appContext';
import { appLockText } from '@/i18n/appLock';

import { requestAuthentication } from './lockStore';

/** Turning the lock on requires one successful authentication, which shows that it can be opened. */
export async function setAppLock(context: AppContext, isEnabled: boolean): Promise<void> {
  const { updateSettings } = context.settingsStore.getState();
  if (!isEnabled) return updateSettings({ isAppLockEnabled: false });

  const result = await requestAuthentication(context.authenticator, appLockText.enablePrompt);
  if (result === 'authenticated') {
    await updateSettings({ isAppLockEnabled: true });
    context.showToast({ message: appLockText.enabled });
  } else if (result !== 'cancelled') {
    const message = result === 'failed' ? appLockText.enableFailed : appLockText.noPasscode;
    context.showToast({ message, tone: 'error' });
  }
}
