import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';

import { Banner } from '@/design/Banner';
import { updateProfile } from '@/features/profile/updateProfile';
import { runAction, showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { commonText } from '@/i18n/common';
import { remindersText } from '@/i18n/reminders';

import { rescheduleReminders } from './rescheduleReminders';

async function requestPermission(context: AppContext): Promise<void> {
  await context.notifier.requestPermission();
  await rescheduleReminders(context);
}

async function pauseReminders(context: AppContext): Promise<void> {
  await updateProfile(context, { areRemindersPaused: true });
  showUndoToast(context, remindersText.declined, () =>
    updateProfile(context, { areRemindersPaused: false }),
  );
}

/** Says why reminders will not arrive, if that is so, and offers the fix. */
export function ReminderBanners() {
  const context = useAppContext();
  const { permission, hasFailed } = useStore(context.reminderStore);
  const { medication, areRemindersPaused } = useProfile();

  if (hasFailed) {
    const retry = { label: commonText.retry, onPress: () => void rescheduleReminders(context) };
    return <Banner tone="warning" {...remindersText.failed} actions={[retry]} />;
  }
  if (permission === null || permission === 'granted' || !medication || areRemindersPaused) {
    return null;
  }

  const decline = {
    label: remindersText.decline,
    onPress: () => runAction(context, () => pauseReminders(context)),
  };
  if (permission === 'denied') {
    const openSettings = {
      label: commonText.openSettings,
      onPress: () =>
        runAction(context, () => context.systemLinks.openSettings(), remindersText.settingsFailed),
    };
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        {...remindersText.denied}
        actions={[openSettings, decline]}
      />
    );
  }

  const { action: label, ...text } = remindersText.undetermined;
  const allow = {
    label,
    onPress: () =>
      runAction(context, () => requestPermission(context), remindersText.permissionFailed),
  };
  return <Banner icon={Bell} {...text} actions={[allow, decline]} />;
}
