import { StyleSheet, View } from 'react-native';

import type { MedicationForm } from '@/core/catalog/catalog';
import type { ClockTime } from '@/core/dates';
import { AppText, Caption } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { Logo } from '@/design/Logo';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';
import { doseNouns } from '@/i18n/names';
import { onboardingText } from '@/i18n/onboarding';
import { remindersText } from '@/i18n/reminders';

const text = remindersText.notification;

/** A due reminder, drawn like a notification. */
export function ReminderPreview({ form, time }: { form: MedicationForm; time: ClockTime }) {
  const { colors } = useTheme();
  const { formatClockTime } = useFormatter();
  return (
    <Row accessible gap="gap" style={[styles.notification, { backgroundColor: colors.background }]}>
      <View style={[styles.appIcon, { backgroundColor: colors.hero }]}>
        <Logo size={26} />
      </View>
      <Column fill>
        <Caption>{onboardingText.reminders.example(formatClockTime(time))}</Caption>
        <AppText variant="bodyStrong">{text.dueTitle(doseNouns[form], text.today)}</AppText>
        <Caption>{text.dueBody}</Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notification: { padding: spacing.gap, borderRadius: radius.lg },
  appIcon: { padding: spacing.sm, borderRadius: spacing.gap },
});
