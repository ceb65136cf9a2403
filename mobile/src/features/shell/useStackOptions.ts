import type { NativeStackNavigationOptions } from 'expo-router';

import { useTheme } from '@/design/useTheme';

/** Each screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    headerShown: false,
    // Only the screen's edge starts a back swipe, since charts and rulers drag sideways too.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}
