import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import type { DayItem } from '@/core/calendar';
import { getMedicationName } from '@/core/records/medication';
import { EmptyState } from '@/design/EmptyState';
import { ListCard, ListRow } from '@/design/List';
import { useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { ShotRow } from '@/features/shots/ShotRow';
import { SideEffectRow } from '@/features/sideEffects/SideEffectRow';
import { calendarText } from '@/i18n/calendar';

import type { CalendarDay } from './loadCalendarDay';
import { MetricGroupRow } from './MetricGroupRow';

interface DayEntriesProps {
  day: CalendarDay;
  isDosePredicted: boolean;
  onAdd: () => void;
}

export function DayEntries({ day, isDosePredicted, onAdd }: DayEntriesProps) {
  const today = useToday();
  const { medication } = useProfile();

  function renderItem(item: DayItem) {
    switch (item.kind) {
      case 'shot':
        return <ShotRow key={item.shot.id} shot={item.shot} />;
      case 'sideEffect':
        return <SideEffectRow key={item.sideEffect.id} sideEffect={item.sideEffect} />;
      case 'metric':
        return (
          <MetricGroupRow
            key={item.group.type}
            group={item.group}
            precedingWeight={day.precedingWeight}
          />
        );
    }
  }

  if (day.items.length === 0 && !isDosePredicted) {
    if (day.date > today) return <EmptyState icon={CalendarDays} {...calendarText.futureDay} />;
    const { title, message, action } = calendarText.emptyDay;
    return (
      <EmptyState
        icon={CalendarDays}
        title={title}
        message={message}
        action={{ label: action, onPress: onAdd }}
      />
    );
  }

  return (
    <ListCard>
      {isDosePredicted && medication && (
        <ListRow
          icon={CalendarClock}
          title={calendarText.predictedDose(medication.form)}
          subtitle={getMedicationName(medication)}
          onPress={() => router.push(day.date === today ? '/log/shot' : '/schedule')}
        />
      )}
      {day.items.map(renderItem)}
    </ListCard>
  );
}
