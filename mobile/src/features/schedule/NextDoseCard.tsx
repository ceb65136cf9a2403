import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MedicationForm } from '@/core/catalog/catalog';
import { getMedicationName } from '@/core/records/medication';
import type { Schedule } from '@/core/schedule';
import { findNewestShot } from '@/db/shotRepository';
import { AppText, Caption } from '@/design/AppText';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import type { Icon } from '@/design/icon';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { QueryView } from '@/design/QueryView';
import { doseStyles } from '@/design/recordStyles';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { doseNouns } from '@/i18n/names';
import { scheduleText } from '@/i18n/schedule';

import { Countdown } from './Countdown';
import { MedicationLine } from './MedicationLine';
import { useSchedule } from './useSchedule';

const text = scheduleText.card;
const LOADING_HEIGHT = 266;

function openShotForm(): void {
  router.navigate('/log/shot');
}

function Introduction({
  icon,
  title,
  children,
}: {
  icon: Icon;
  title: string;
  children: ReactNode;
}) {
  return (
    <Row gap="md" style={styles.introduction}>
      <IconBadge icon={icon} size={64} />
      <Column fill gap="xs">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

function SecondaryButtons() {
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.secondary } as const;
  return (
    <Row wrap>
      <Button
        {...buttonProps}
        label={text.logMetric}
        onPress={() => router.navigate('/log/metric')}
      />
      <Button
        {...buttonProps}
        label={text.logSideEffect}
        onPress={() => router.navigate('/log/side-effect')}
      />
    </Row>
  );
}

function LogButtons({ form }: { form: MedicationForm }) {
  return (
    <Column gap="sm">
      <Button
        label={text.log(doseNouns[form])}
        icon={doseStyles[form].icon}
        onPress={openShotForm}
      />
      <SecondaryButtons />
    </Column>
  );
}

function NotStartedCard() {
  return (
    <Card>
      <Introduction icon={Flag} title={text.notStartedTitle}>
        <Caption>{text.notStartedMessage}</Caption>
      </Introduction>
      <Column gap="sm">
        <Button
          label={text.addMedication}
          onPress={() => router.navigate('/settings/medication')}
        />
        <SecondaryButtons />
        <TextButton label={text.alreadyStarted} onPress={openShotForm} style={styles.link} />
      </Column>
    </Card>
  );
}

/** After a switch of medication, the previous one may still be active, so the caption names it. */
function FirstDoseCaption() {
  const { formatDate } = useFormatter();
  const { data: shot } = useRecordQuery({
    key: ['newestShot'],
    recordKinds: ['shots'],
    load: findNewestShot,
  });
  if (!shot) return <Caption>{text.firstMessage}</Caption>;
  const date = formatDate(shot.localDate, 'monthDayYear');
  return <Caption>{text.switchMessage(getMedicationName(shot), date)}</Caption>;
}

function FirstDoseCard() {
  const { medication, doseMg } = useProfile();
  if (!medication) return <NotStartedCard />;
  const { form } = medication;
  return (
    <Card>
      <Introduction icon={doseStyles[form].icon} title={text.firstTitle(doseNouns[form])}>
        <MedicationLine medication={medication} doseMg={doseMg} />
        <FirstDoseCaption />
      </Introduction>
      <LogButtons form={form} />
    </Card>
  );
}

function CountdownCard({ schedule }: { schedule: Schedule }) {
  return (
    <Card>
      <Touchable accessibilityHint={text.openHint} onPress={() => router.navigate('/schedule')}>
        <Countdown schedule={schedule} hasChevron />
      </Touchable>
      <LogButtons form={schedule.medication.form} />
    </Card>
  );
}

export function NextDoseCard() {
  return (
    <QueryView query={useSchedule()} loadingHeight={LOADING_HEIGHT}>
      {(schedule) => (schedule ? <CountdownCard schedule={schedule} /> : <FirstDoseCard />)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.xs },
  secondary: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', paddingHorizontal: spacing.sm },
  link: { marginBottom: -spacing.sm },
});
