import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Phone from 'lucide-react-native/icons/phone';

import { getMissedDoseGuidance, isRestartGuidance } from '@/core/missedDose';
import { getMedicationName } from '@/core/records/medication';
import { AppText, Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { spacing } from '@/design/tokens';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { missedDoseText } from '@/i18n/missedDose';

import { skipDose } from './skipDose';
import { useSchedule } from './useSchedule';

/** Draws nothing unless a dose is overdue or a label's restart rule applies. */
export function MissedDoseCard() {
  const context = useAppContext();
  const today = useToday();
  const { data: schedule } = useSchedule();
  const guidance = schedule && getMissedDoseGuidance(schedule, today);
  if (!schedule || !guidance) return null;

  const name = getMedicationName(schedule.medication);
  const { title, message, providerNote } = missedDoseText.describeGuidance(guidance, name);
  const isLongGap = isRestartGuidance(guidance);
  const shiftsWeekday =
    (guidance.kind === 'within_limit' || guidance.kind === 'at_limit') &&
    schedule.recurrence.basis !== 'weekdays';
  return (
    <Card>
      <Row gap="gap">
        <IconBadge icon={isLongGap ? Phone : CalendarClock} accent={isLongGap ? 'rose' : 'amber'} />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Row>
      <Column gap="sm">
        <AppText>{message}</AppText>
        <Caption>{providerNote}</Caption>
        {shiftsWeekday && <Caption>{missedDoseText.weekdayNote}</Caption>}
      </Column>
      {schedule.nextDate < today && (
        <Row wrap gap="lg" style={{ rowGap: 0, marginVertical: -spacing.sm }}>
          <TextButton
            label={missedDoseText.skip}
            onPress={() => runAction(context, () => skipDose(context, schedule))}
          />
          <TextButton
            label={missedDoseText.alreadyTaken}
            onPress={() =>
              router.navigate({ pathname: '/log/shot', params: { date: schedule.nextDate } })
            }
          />
        </Row>
      )}
    </Card>
  );
}
