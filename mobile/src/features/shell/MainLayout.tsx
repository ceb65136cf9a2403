import { Redirect, Stack } from 'expo-router';

import { useReminderLifecycle } from '@/features/reminders/useReminderLifecycle';
import { useHasProfile } from '@/features/runtime/useProfile';

import { useStackOptions } from './useStackOptions';

/** The back swipe is off because it would compete with the slider and the ruler. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

function isModalRoute(routeName: string): boolean {
  return routeName.startsWith('log/') || routeName === 'paywall';
}

/**
 * Forms slide up as ordinary stack screens. A native modal presentation would draw above the
 * toasts, the dialogs and the app lock on iOS.
 */
function MainStack() {
  const stackOptions = useStackOptions();
  useReminderLifecycle();
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...stackOptions,
        ...(isModalRoute(route.name) && MODAL_OPTIONS),
      })}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export function MainLayout() {
  return useHasProfile() ? <MainStack /> : <Redirect href="/onboarding" />;
}
