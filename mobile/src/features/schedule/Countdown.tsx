import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { countDaysBetween, type IsoDate } from '@/core/dates';
import { getDoseStatus, type DoseStatus, type Schedule } from '@/core/schedule';
import { AppText, Caption } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { doseStyles } from '@/design/recordStyles';
import { BRAND_AMBER, type Theme } from '@/design/theme';
import { useTheme } from '@/design/useTheme';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { commonText } from '@/i18n/common';
import { doseNouns } from '@/i18n/names';
import { scheduleText } from '@/i18n/schedule';

import { CountdownRing } from './CountdownRing';
import { describeSchedule } from './describeSchedule';
import { MedicationLine } from './MedicationLine';

const text = scheduleText.card;
const NARROW_SCREEN_WIDTH = 360;

function getStatusColor({ colors, accents }: Theme, status: DoseStatus): string {
  if (status === 'overdue') return BRAND_AMBER;
  return status === 'taken_today' ? accents.green.color : colors.primary;
}

interface StatusProps {
  schedule: Schedule;
  status: DoseStatus;
  daysUntilDue: number;
}

function RingContent({ schedule, status, daysUntilDue }: StatusProps) {
  const color = getStatusColor(useTheme(), status);
  if (status === 'due_today' || status === 'taken_today') {
    const StatusIcon = status === 'due_today' ? doseStyles[schedule.medication.form].icon : Check;
    return (
      <>
        <StatusIcon color={color} size={30} />
        <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
          {status === 'due_today' ? text.due : text.taken}
        </AppText>
      </>
    );
  }
  const dayCount = Math.abs(daysUntilDue);
  return (
    <>
      <AppText variant="display" maxFontSizeMultiplier={1.1} style={dayCount < 100 && styles.count}>
        {dayCount}
      </AppText>
      <Caption
        maxFontSizeMultiplier={1.1}
        style={[styles.unit, status === 'overdue' && styles.longUnit]}
      >
        {status === 'overdue' ? text.daysLate(dayCount) : text.days(dayCount)}
      </Caption>
    </>
  );
}

function getHeadline({ schedule, status, daysUntilDue }: StatusProps): string {
  const noun = doseNouns[schedule.medication.form];
  if (status === 'overdue') return text.wasDue(noun);
  return status === 'taken_today' ? text.nextIn(noun, daysUntilDue) : text.next(noun);
}

function getDateStyle(date: IsoDate, today: IsoDate) {
  const isFromEarlierYear = date.slice(0, 4) < today.slice(0, 4);
  return isFromEarlierYear ? 'monthDayYear' : 'weekdayMonthDay';
}

interface CountdownProps {
  schedule: Schedule;
  /** Marks the countdown as a link. */
  hasChevron?: boolean;
}

/** The ring, the next date, the medication and the basis of the prediction. */
export function Countdown({ schedule, hasChevron = false }: CountdownProps) {
  const context = useAppContext();
  const theme = useTheme();
  const today = useToday();
  const { areRemindersPaused } = useProfile();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;

  const { nextDate, previousDate } = schedule;
  const status = getDoseStatus(schedule, today);
  const statusProps = { schedule, status, daysUntilDue: countDaysBetween(today, nextDate) };
  const dayCount = countDaysBetween(previousDate, nextDate);
  const notes = describeSchedule(context, schedule);

  return (
    <Row gap={isNarrow ? 'gap' : 'md'}>
      <CountdownRing
        size={isNarrow ? 92 : 108}
        color={getStatusColor(theme, status)}
        dayCount={dayCount}
        elapsedDayCount={status === 'upcoming' ? dayCount - statusProps.daysUntilDue : dayCount}
      >
        <RingContent {...statusProps} />
      </CountdownRing>
      <Column fill gap="xs">
        <Column>
          <Row justify="space-between" gap="xs">
            <Caption>{getHeadline(statusProps)}</Caption>
            {hasChevron && <ChevronRight color={theme.colors.mutedText} size={18} />}
          </Row>
          <AppText variant="title">
            {status === 'due_today'
              ? commonText.today
              : context.formatter.formatDate(nextDate, getDateStyle(nextDate, today))}
          </AppText>
        </Column>
        <MedicationLine medication={schedule.medication} doseMg={schedule.doseMg} />
        <Column>
          {notes.map((note) => (
            <Caption key={note}>{note}</Caption>
          ))}
          {areRemindersPaused && <Caption>{text.remindersPaused}</Caption>}
        </Column>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { fontSize: 34, lineHeight: 40 },
  longUnit: { fontSize: 11 },
  unit: { marginTop: -4, marginBottom: 4 },
});
