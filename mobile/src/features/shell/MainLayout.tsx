import { Stack } from 'expo-router';

import { useStackOptions } from './useStackOptions';

function isModalRoute(routeName: string): boolean {
  return routeName.startsWith('log/') || routeName === 'paywall';
}

/**
 * Forms slide up as ordinary stack screens. A native modal presentation would draw above the
 * toasts, the dialogs and the app lock on iOS.
 */
export function MainLayout() {
  const stackOptions = useStackOptions();
  return (
    <Stack
      screenOptions={({ route }) => ({
        ...stackOptions,
        animation: isModalRoute(route.name) ? 'slide_from_bottom' : 'default',
      })}
    >
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
