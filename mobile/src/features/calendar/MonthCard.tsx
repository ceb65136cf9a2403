import { useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

import { CALENDAR_MARKERS, listMonthWeeks, type MarkersByDate } from '@/core/calendar';
import type { MedicationForm } from '@/core/catalog/catalog';
import { DAYS_PER_WEEK, type DateRange, type IsoDate } from '@/core/dates';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { MIN_TOUCH_SIZE, spacing } from '@/design/tokens';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { calendarText } from '@/i18n/calendar';

import { DayCell } from './DayCell';
import { MarkerShape } from './MarkerShape';

const MIN_GRID_WIDTH = DAYS_PER_WEEK * MIN_TOUCH_SIZE;
const SWIPE_START_DISTANCE = 16;
const SWIPE_PAGE_DISTANCE = 48;

/** Calls `onPage` with 1 after a swipe to the left, and with -1 after one to the right. */
function useSwipePaging(onPage: (monthCount: number) => void) {
  return useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_event, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease(_event, { dx }) {
          if (Math.abs(dx) > SWIPE_PAGE_DISTANCE) onPage(-Math.sign(dx));
        },
      }).panHandlers,
    [onPage],
  );
}

function MarkerLegend({ form }: { form: MedicationForm }) {
  const markerNames = calendarText.markerNames(form);
  return (
    <Row aria-hidden wrap justify="space-between" style={styles.legend}>
      {CALENDAR_MARKERS.map((marker) => (
        <Row key={marker} gap="xs">
          <MarkerShape marker={marker} />
          <Caption maxFontSizeMultiplier={1.25} style={styles.legendLabel}>
            {markerNames[marker]}
          </Caption>
        </Row>
      ))}
    </Row>
  );
}

interface MonthCardProps {
  month: DateRange;
  selectedDate: IsoDate;
  markersByDate: MarkersByDate;
  onSelect: (date: IsoDate) => void;
  onPage: (monthCount: number) => void;
}

export function MonthCard({
  month,
  selectedDate,
  markersByDate,
  onSelect,
  onPage,
}: MonthCardProps) {
  const { formatter, locale } = useAppContext();
  const today = useToday();
  const form = useDoseForm();
  const swipeHandlers = useSwipePaging(onPage);
  const weeks = listMonthWeeks(month.from, locale.firstWeekday);
  return (
    <Card {...swipeHandlers} style={styles.card}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((date) => (
          <Caption key={date} align="center" maxFontSizeMultiplier={1.3} style={styles.column}>
            {formatter.formatDate(date, 'narrowWeekday')}
          </Caption>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatter.formatDate(month.from, 'monthYear')}>
        {weeks.map((dates) => (
          <View key={dates[0]} style={styles.week}>
            {dates.map((date) =>
              date < month.from || date > month.to ? (
                <View key={date} style={styles.column} />
              ) : (
                <DayCell
                  key={date}
                  date={date}
                  markers={markersByDate[date]}
                  form={form}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onSelect={onSelect}
                />
              ),
            )}
          </View>
        ))}
      </View>
      <MarkerLegend form={form} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a 320 pt screen the card extends into the margins, so that each cell keeps its touch size.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH + 2,
    gap: spacing.xs,
    paddingHorizontal: 0,
  },
  week: { alignSelf: 'center', width: '96%', minWidth: MIN_GRID_WIDTH, flexDirection: 'row' },
  column: { flex: 1 },
  legendLabel: { fontSize: 12 },
  legend: {
    columnGap: 6,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
});
