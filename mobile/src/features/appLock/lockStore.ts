import { createStore } from 'zustand/vanilla';

import { appLockText } from '@/i18n/appLock';
import type { AuthenticationResult, Authenticator } from '@/services/authenticator';

interface LockState {
  isLocked: boolean;
  /** Whether the prompt opens by itself when the app is next active. */
  isPromptPending: boolean;
  isAuthenticating: boolean;
  hasFailed: boolean;
  lockApp: () => void;
  unlockApp: () => Promise<AuthenticationResult>;
}

export function requestAuthentication(
  authenticator: Authenticator,
  promptMessage: string,
): Promise<AuthenticationResult> {
  return authenticator.authenticate(promptMessage).catch(() => 'failed' as const);
}

export function createLockStore(authenticator: Authenticator, isInitiallyLocked: boolean) {
  return createStore<LockState>((set, get) => ({
    isLocked: isInitiallyLocked,
    isPromptPending: isInitiallyLocked,
    isAuthenticating: false,
    hasFailed: false,
    lockApp() {
      // Android's passcode screen backgrounds the app. Prompting again after it would loop.
      if (!get().isAuthenticating) set({ isLocked: true, isPromptPending: true, hasFailed: false });
    },
    async unlockApp() {
      set({ isAuthenticating: true, isPromptPending: false, hasFailed: false });
      const result = await requestAuthentication(authenticator, appLockText.unlockPrompt);
      set({ isAuthenticating: false, hasFailed: result === 'failed' });
      // Without a passcode no prompt can succeed, and removing the passcode required knowing it.
      if (result === 'authenticated' || result === 'not_enrolled') {
        set({ isLocked: false });
      }
      return result;
    },
  }));
}
