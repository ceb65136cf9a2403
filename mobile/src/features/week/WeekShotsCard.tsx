import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { listDates } from '@/core/dates';
import { groupDosePeriods } from '@/core/dosePeriods';
import { getMedicationName } from '@/core/records/medication';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { doseStyles, getDoseAccentName } from '@/design/recordStyles';
import { radius } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { DoseBadge } from '@/features/shots/DoseBadge';
import { weekText } from '@/i18n/week';

import type { Week } from './loadWeek';

function DayStrip({ week: { range, shots } }: { week: Week }) {
  const { accents, colors } = useTheme();
  const { formatDate } = useFormatter();
  const today = useToday();
  const weekdays = shots.map(({ localDate }) => formatDate(localDate, 'weekday'));
  return (
    <Row accessible role="img" aria-label={weekText.doses.loggedOn(weekdays)} style={styles.strip}>
      {listDates(range).map((date) => {
        const shot = shots.find(({ localDate }) => localDate === date);
        const accent = shot && accents[getDoseAccentName(shot.medicationId, shot.doseMg)];
        return (
          <Column key={date} fill align="center" gap="xs">
            <View
              style={[
                styles.day,
                { backgroundColor: accent?.color ?? colors.track },
                date === today && !shot && { borderWidth: 2, borderColor: colors.primary },
              ]}
            >
              {shot && <Check color={colors.onPrimary} size={17} strokeWidth={3} />}
            </View>
            <Caption maxFontSizeMultiplier={1.3}>{formatDate(date, 'narrowWeekday')}</Caption>
          </Column>
        );
      })}
    </Row>
  );
}

/** Draws nothing for a user without a medication or a shot in the week. */
export function WeekShotsCard({ week }: { week: Week }) {
  const { medication } = useProfile();
  const { shots } = week;
  const form = shots[shots.length - 1]?.form ?? medication?.form;
  if (!form) return null;
  return (
    <Card>
      <CardHeader
        {...doseStyles[form]}
        title={weekText.doses.title[form]}
        detail={shots.length > 0 ? weekText.loggedCount(shots.length) : weekText.noneLogged}
      />
      {shots.length > 0 && <DayStrip week={week} />}
      {groupDosePeriods(shots).map((period, index) => (
        <Row key={index} wrap>
          <AppText variant="bodyStrong">{getMedicationName(period.medication)}</AppText>
          <DoseBadge medicationId={period.medication.medicationId} doseMg={period.doseMg} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { gap: 0 },
  day: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
