import { Stack, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { DialogHost } from '@/design/DialogHost';
import { ToastHost } from '@/design/ToastHost';
import { AppLockGate } from '@/features/appLock/AppLockGate';
import { removeUnreferencedPhotos } from '@/features/photos/removeUnreferencedPhotos';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useForeground } from '@/features/runtime/useForeground';
import { useHasProfile } from '@/features/runtime/useProfile';
import { shellText } from '@/i18n/shell';

import { FailureScreen } from './FailureScreen';
import { useDayTracking } from './useDayTracking';
import { useStackOptions } from './useStackOptions';

/** Long enough for Today to load first. */
const PHOTO_CLEANUP_DELAY_MS = 10_000;

/** A component of its own, so that its updates do not render the navigator again. */
function AppLifecycle() {
  const context = useAppContext();
  const { entitlementStore } = context;
  useDayTracking();
  useForeground(() => void entitlementStore.getState().refresh());
  useEffect(() => {
    hideSplashScreen();
    void entitlementStore.getState().refresh();
  }, [entitlementStore]);

  // An exit during a restore or a deletion leaves photo files. The next launch retries a failure.
  useEffect(() => {
    const removeFiles = () => void removeUnreferencedPhotos(context).catch(() => undefined);
    const timer = setTimeout(removeFiles, PHOTO_CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [context]);
  return null;
}

export function RootLayout() {
  const { dialogStore, toastStore } = useAppContext();
  const hasProfile = useHasProfile();
  return (
    <AppLockGate>
      <AppLifecycle />
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(main)" />
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <ToastHost store={toastStore} />
      <DialogHost store={dialogStore} />
    </AppLockGate>
  );
}

export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <FailureScreen {...shellText.crashed} onRetry={() => void retry()} />;
}
