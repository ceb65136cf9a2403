import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';

import { getTreatmentWeek } from '@/core/treatmentWeek';
import { AppText } from '@/design/AppText';
import { IconButton } from '@/design/IconButton';
import { Column, Row } from '@/design/layout';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { todayText } from '@/i18n/today';

import { FIRST_SHOT_QUERY } from './firstShotQuery';

export function TodayHeader() {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { data: firstShot } = useRecordQuery(FIRST_SHOT_QUERY);

  const captionParts = [formatDate(today, 'longWeekdayMonthDay')];
  if (firstShot) {
    captionParts.push(todayText.treatmentWeek(getTreatmentWeek(firstShot.localDate, today)));
  }

  return (
    <Row>
      <Column fill>
        <AppText variant="caption" tone="onHero" maxFontSizeMultiplier={1.5}>
          {captionParts.join(' · ')}
        </AppText>
        <AppText variant="display" tone="onHero" role="heading">
          {todayText.title}
        </AppText>
      </Column>
      <IconButton
        icon={Settings}
        variant="hero"
        label={todayText.settings}
        onPress={() => router.push('/settings')}
      />
    </Row>
  );
}
