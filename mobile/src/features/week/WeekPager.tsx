import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import type { DateRange } from '@/core/dates';
import { AppText, Caption } from '@/design/AppText';
import { IconButton } from '@/design/IconButton';
import { Column, Row } from '@/design/layout';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { weekText } from '@/i18n/week';

interface WeekPagerProps {
  range: DateRange;
  weeksAgo: number;
  hasEarlierWeek: boolean;
  onChange: (weeksAgo: number) => void;
}

export function WeekPager({ range, weeksAgo, hasEarlierWeek, onChange }: WeekPagerProps) {
  const rangeText = useFormatter().formatDateRange(range, useToday());
  return (
    <Row>
      <IconButton
        icon={ChevronLeft}
        label={weekText.previousWeek}
        isDisabled={!hasEarlierWeek}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <Column fill aria-live="polite">
        <AppText variant="heading" role="heading" align="center">
          {weekText.getWeekName(weeksAgo)}
        </AppText>
        <Caption align="center">{rangeText}</Caption>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={weekText.nextWeek}
        isDisabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Row>
  );
}
