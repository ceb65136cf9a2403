import { router } from 'expo-router';
import { useEffect } from 'react';

import { toLocalDate } from '@/core/dates';
import { waitForPendingQueries } from '@/features/runtime/refreshRecords';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useForeground } from '@/features/runtime/useForeground';

import { getNotificationRoute } from './notificationId';
import { rescheduleReminders } from './rescheduleReminders';

function openNotificationRoute(notificationId: string, now: Date): void {
  const route = getNotificationRoute(notificationId, toLocalDate(now));
  if (route === '/' && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/**
 * Routes notification taps, and reschedules on launch and on each foreground, since the time zone
 * or the permission may have changed. Mount it once, inside the navigator.
 */
export function useReminderLifecycle(): void {
  const context = useAppContext();
  useForeground(() => void rescheduleReminders(context));
  useEffect(() => {
    // The first screen's queries run first, so that rescheduling does not delay its data.
    void waitForPendingQueries(context).then(() => rescheduleReminders(context));
    return context.notifier.subscribeToTaps((id) => openNotificationRoute(id, context.clock.now()));
  }, [context]);
}
