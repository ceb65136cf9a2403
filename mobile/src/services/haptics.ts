import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** A phone without a haptic engine rejects these calls, which needs no handling. */
export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export function createHaptics(): Haptics {
  return {
    playSuccess: () =>
      void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    playSelection: () => void selectionAsync().catch(() => undefined),
  };
}
