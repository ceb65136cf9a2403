import type { NotificationPermission, Notifier } from '@/services/notifier';

export interface ScheduledNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
}

export interface FakeNotifier extends Notifier {
  /** The pending notifications, in the order in which they were scheduled. */
  scheduled: ScheduledNotification[];
  permission: NotificationPermission;
  /** The user's answer to the system prompt, which appears only while `undetermined`. */
  promptAnswer: NotificationPermission;
  /** While true, `schedule` rejects. */
  shouldFail: boolean;
  /** Simulates a tap. Without a subscriber, it is kept like the tap that launches the app. */
  tapNotification(id: string): void;
}

export function createFakeNotifier(permission: NotificationPermission = 'granted'): FakeNotifier {
  let tapListener: ((id: string) => void) | null = null;
  let launchTapId: string | null = null;

  const notifier: FakeNotifier = {
    scheduled: [],
    permission,
    promptAnswer: 'granted',
    shouldFail: false,

    permissionStatus: async () => notifier.permission,

    async requestPermission() {
      if (notifier.permission === 'undetermined') notifier.permission = notifier.promptAnswer;
      return notifier.permission;
    },

    async schedule(id, date, title, body) {
      if (notifier.shouldFail) throw new Error(`Simulated failure to schedule notification ${id}`);
      const others = notifier.scheduled.filter((notification) => notification.id !== id);
      notifier.scheduled = [...others, { id, date, title, body }];
    },

    async cancelAll() {
      notifier.scheduled = [];
    },

    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapId !== null) listener(launchTapId);
      launchTapId = null;
      return () => {
        tapListener = null;
      };
    },

    tapNotification(id) {
      if (tapListener) tapListener(id);
      else launchTapId = id;
    },
  };
  return notifier;
}
