import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useStore } from 'zustand';

import { runAction } from '@/features/runtime/actions';
import { useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { appLockText } from '@/i18n/appLock';

import { createLockStore } from './lockStore';

function subscribeToAppState(listener: (status: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Counts the `unknown` state of a launch as active, so that it cannot hold the cover in place. */
function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** Locks at launch and whenever the app enters the background, and prompts when it returns. */
export function useAppLock() {
  const context = useAppContext();
  const isEnabled = useSetting('isAppLockEnabled');
  const [store] = useState(() => createLockStore(context.authenticator, isEnabled));
  const { isLocked, isPromptPending, hasFailed, lockApp, unlockApp } = useStore(store);
  const isActive = useSyncExternalStore(subscribeToAppState, isAppActive);

  function requestUnlock(): void {
    runAction(context, async () => {
      if ((await unlockApp()) !== 'not_enrolled') return;
      await context.settingsStore.getState().updateSettings({ isAppLockEnabled: false });
      context.showToast({ message: appLockText.turnedOff, tone: 'info' });
    });
  }
  const openPrompt = useEffectEvent(requestUnlock);

  useEffect(() => {
    if (!isEnabled) return;
    return subscribeToAppState((status) => {
      if (status === 'background') lockApp();
    });
  }, [isEnabled, lockApp]);

  useEffect(() => {
    if (isActive && isPromptPending) openPrompt();
  }, [isActive, isPromptPending]);

  useEffect(() => {
    if (!isEnabled) return;
    const { screenPrivacy } = context;
    runAction(context, () => screenPrivacy.setPreviewHidden(true), appLockText.previewVisible);
    // After a failure here the preview stays hidden until the next launch.
    return () => void screenPrivacy.setPreviewHidden(false).catch(() => undefined);
  }, [context, isEnabled]);

  return {
    isLocked,
    /** Also true while iOS shows the app switcher, which makes the app inactive without locking. */
    isCovered: isLocked || (isEnabled && !isActive),
    hasFailed,
    requestUnlock,
  };
}
