import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { remindersText } from '@/i18n/reminders';

const CHANNEL_ID = 'reminders';

/** `undetermined` means that the system can still show its permission prompt. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  permissionStatus(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** `date` must be in the future: iOS rejects a past one. */
  schedule(id: string, date: Date, title: string, body: string): Promise<void>;
  /** Removes pending and delivered notifications, so that no outdated text stays visible. */
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` with the id of each tapped notification, starting with the one that launched
   * the app. Returns the function that unsubscribes.
   */
  subscribeToTaps(listener: (id: string) => void): () => void;
}

// Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides.
function toPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Idempotent. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: remindersText.channelName,
    importance: Notifications.AndroidImportance.HIGH,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    permissionStatus: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async schedule(id, date, title, body) {
      // The permission can be granted in the system settings, without `requestPermission`.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
