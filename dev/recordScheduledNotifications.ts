import type { Notifier } from '@/services/notifier';

import type { ScheduledNotification } from './fakeNotifier';

/** Wraps the phone's notifier so that the dev menu can list what the app has scheduled with it. */
export function recordScheduledNotifications(notifier: Notifier) {
  const recorder: Notifier & { scheduled: ScheduledNotification[] } = {
    ...notifier,
    scheduled: [],
    async schedule(id, date, title, body) {
      await notifier.schedule(id, date, title, body);
      recorder.scheduled.push({ id, date, title, body });
    },
    async cancelAll() {
      await notifier.cancelAll();
      recorder.scheduled = [];
    },
  };
  return recorder;
}
