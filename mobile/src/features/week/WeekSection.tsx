import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, useState } from 'react';

import { addDays, DAYS_PER_WEEK, getWeekRange } from '@/core/dates';
import { TextButton } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { ListCard, ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { ScreenScrollView } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { GoalCard } from '@/features/goals/GoalCard';
import { useFirstEntryAction } from '@/features/progress/logActions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { weekText } from '@/i18n/week';

import { loadWeek, type Week } from './loadWeek';
import { WeekMetricCard } from './WeekMetricCard';
import { WeekPager } from './WeekPager';
import { WeekShotsCard } from './WeekShotsCard';
import { WeekSideEffectsCard } from './WeekSideEffectsCard';
import { WeekWeightCard } from './WeekWeightCard';

function EmptyWeek({ isCurrent }: { isCurrent: boolean }) {
  const entryAction = useFirstEntryAction();
  const calendarAction = {
    label: weekText.openCalendar,
    onPress: () => router.navigate('/calendar'),
  };
  return (
    <EmptyState
      icon={CalendarDays}
      {...(isCurrent ? weekText.emptyCurrentWeek : weekText.emptyPastWeek)}
      action={isCurrent ? entryAction : calendarAction}
    />
  );
}

function WeekMetrics({ week: { metrics, isCurrent } }: { week: Week }) {
  const text = weekText.metrics;
  const hasTargets = metrics.some(({ dailyTarget }) => dailyTarget !== null);
  if (metrics.length === 0 && !isCurrent) return null;
  return (
    <>
      <SectionHeader title={text.title}>
        <TextButton
          label={hasTargets ? text.editTargets : text.setTargets}
          onPress={() => router.push('/goals')}
        />
      </SectionHeader>
      {metrics.map((metric) => (
        <WeekMetricCard key={metric.type} metric={metric} />
      ))}
      {metrics.length === 0 && (
        <ListCard>
          <ListRow
            {...metricStyles.water}
            {...text.invitation}
            onPress={() => router.push({ pathname: '/log/metric', params: { type: 'water' } })}
          />
        </ListCard>
      )}
    </>
  );
}

function WeekContent({ week }: { week: Week }) {
  const { isCurrent } = week;
  if (!week.hasEntries) {
    return (
      <>
        <EmptyWeek isCurrent={isCurrent} />
        {isCurrent && <GoalCard />}
      </>
    );
  }
  // The key clears what was touched in the charts of another week.
  return (
    <Fragment key={week.range.from}>
      <WeekWeightCard week={week} />
      {isCurrent && <GoalCard />}
      <WeekShotsCard week={week} />
      <WeekSideEffectsCard week={week} />
      <WeekMetrics week={week} />
    </Fragment>
  );
}

export function WeekSection() {
  const { locale } = useAppContext();
  const today = useToday();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const range = getWeekRange(addDays(today, -weeksAgo * DAYS_PER_WEEK), locale.firstWeekday);
  const query = useRecordQuery({
    key: ['week', range, today],
    recordKinds: ['shots', 'weights', 'metrics', 'sideEffects', 'goal'],
    load: (db) => loadWeek(db, range, today),
    keepsPreviousData: true,
  });
  return (
    <ScreenScrollView>
      <WeekPager
        range={range}
        weeksAgo={weeksAgo}
        hasEarlierWeek={query.data?.hasEarlierEntries ?? false}
        onChange={setWeeksAgo}
      />
      <QueryView query={query} loadingHeight={200}>
        {(week) => <WeekContent week={week} />}
      </QueryView>
    </ScreenScrollView>
  );
}
