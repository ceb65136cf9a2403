import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { type IsoDate } from '@/core/dates';
import { addMonths, getMonthRange } from '@/core/months';
import { ErrorState } from '@/design/EmptyState';
import { IconButton } from '@/design/IconButton';
import { Screen } from '@/design/Screen';
import { useEffectiveWidth } from '@/design/useEffectiveWidth';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { calendarText } from '@/i18n/calendar';

import { DaySection } from './DaySection';
import { loadCalendarMonth } from './loadCalendarMonth';
import { MonthCard } from './MonthCard';

/** On a narrower screen a long month name wraps, which moves the grid while the user pages. */
const MIN_LONG_TITLE_WIDTH = 370;

export function CalendarScreen() {
  const titleStyle = useEffectiveWidth() < MIN_LONG_TITLE_WIDTH ? 'shortMonthYear' : 'monthYear';
  const { formatDate } = useFormatter();
  const today = useToday();
  // While null, the selection follows today across midnight.
  const [pickedDate, setPickedDate] = useState<IsoDate | null>(null);
  const selectedDate = pickedDate ?? today;
  const month = getMonthRange(selectedDate);
  const monthStart = month.from;
  const currentMonthStart = getMonthRange(today).from;
  const query = useRecordQuery({
    key: ['calendarMonth', monthStart, today],
    recordKinds: ['profile', 'shots', 'skippedDoses', 'weights', 'metrics', 'sideEffects'],
    load: (db) => loadCalendarMonth(db, monthStart, today),
  });
  const markersByDate = query.data ?? {};

  function pageMonth(monthCount: number): void {
    const nextMonthStart = addMonths(monthStart, monthCount);
    setPickedDate(nextMonthStart === currentMonthStart ? null : nextMonthStart);
  }

  const pagingButtons = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={calendarText.previousMonth}
        onPress={() => pageMonth(-1)}
      />
      <IconButton icon={ChevronRight} label={calendarText.nextMonth} onPress={() => pageMonth(1)} />
    </>
  );

  return (
    <Screen kind="tab" title={formatDate(monthStart, titleStyle)} actions={pagingButtons}>
      {query.isError ? (
        <ErrorState onRetry={() => void query.refetch()} />
      ) : (
        <>
          <MonthCard
            month={month}
            selectedDate={selectedDate}
            markersByDate={markersByDate}
            onSelect={setPickedDate}
            onPage={pageMonth}
          />
          <DaySection
            date={selectedDate}
            isDosePredicted={markersByDate[selectedDate]?.includes('predicted') ?? false}
            onGoToToday={monthStart === currentMonthStart ? undefined : () => setPickedDate(null)}
          />
        </>
      )}
    </Screen>
  );
}
