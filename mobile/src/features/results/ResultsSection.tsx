import { getPresetIntervalDays } from '@/core/records/medication';
import { QueryView } from '@/design/QueryView';
import { ScreenScrollView } from '@/design/Screen';
import { GoalCard } from '@/features/goals/GoalCard';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { AveragesCard } from './AveragesCard';
import { DoseHistoryCard } from './DoseHistoryCard';
import { loadResults } from './loadResults';
import { PainBySiteCard } from './PainBySiteCard';
import { SeverityCard } from './SeverityCard';
import { SideEffectPatternCard } from './SideEffectPatternCard';
import { WeightTrendCard } from './WeightTrendCard';

export function ResultsSection() {
  const { firstWeekday } = useAppContext().locale;
  const { medication, intervalDays } = useProfile();
  const today = useToday();
  const query = useRecordQuery({
    key: ['results', today, firstWeekday],
    recordKinds: ['shots', 'weights', 'metrics', 'sideEffects', 'goal', 'profile'],
    load: (db) => loadResults(db, today, firstWeekday),
    keepsPreviousData: true,
  });
  const isInjected = medication?.form === 'injection';
  const hasDaysBetweenShots =
    isInjected && getPresetIntervalDays(medication) > 1 && intervalDays > 1;
  return (
    <ScreenScrollView>
      <QueryView query={query} loadingHeight={350}>
        {(results) => (
          <>
            <WeightTrendCard results={results} />
            <GoalCard />
            {hasDaysBetweenShots && <SideEffectPatternCard patterns={results.patterns} />}
            <DoseHistoryCard results={results} />
            <SeverityCard weeks={results.weeklySeverity} />
            {isInjected && <PainBySiteCard sites={results.patterns.painBySite} />}
            <AveragesCard metrics={results.metricAverages} />
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}
