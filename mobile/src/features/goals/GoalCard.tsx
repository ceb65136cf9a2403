import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';

import type { GoalProgress } from '@/core/goalProgress';
import { getScalarWeightUnit } from '@/core/units';
import { Badge } from '@/design/Badge';
import { TouchableCard } from '@/design/Card';
import { ListCard, ListRow } from '@/design/List';
import { ProgressBar } from '@/design/ProgressBar';
import { QueryView } from '@/design/QueryView';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { goalsText } from '@/i18n/goals';

import { GoalProjectionText } from './GoalProjectionText';
import { loadGoalProgress } from './loadGoals';

function openGoals(): void {
  router.push('/goals');
}

function GoalProgressCard({ progress }: { progress: GoalProgress }) {
  const { formatWeight } = useFormatter();
  const { weightUnit } = useProfile();
  const { targetWeightKg, remainingKg, completedRatio, projection } = progress;
  const isReached = projection.status === 'target_reached';
  const remainingText =
    remainingKg === null
      ? null
      : goalsText.remaining(formatWeight(remainingKg, getScalarWeightUnit(weightUnit)));
  return (
    <TouchableCard onPress={openGoals}>
      <CardHeader
        icon={Flag}
        title={goalsText.goalTitle(formatWeight(targetWeightKg, weightUnit))}
        detail={isReached ? <Badge label={goalsText.reached} /> : remainingText}
      />
      <ProgressBar fraction={completedRatio} accent={isReached ? 'green' : 'blue'} />
      <GoalProjectionText progress={progress} />
    </TouchableCard>
  );
}

/** The progress to the target weight, or an invitation to set one. It opens Goals. */
export function GoalCard() {
  const today = useToday();
  const query = useRecordQuery({
    key: ['goalProgress', today],
    recordKinds: ['goal', 'weights', 'profile'],
    load: (db) => loadGoalProgress(db, today),
  });
  return (
    <QueryView query={query} loadingHeight={122}>
      {(progress) =>
        progress ? (
          <GoalProgressCard progress={progress} />
        ) : (
          <ListCard>
            <ListRow icon={Flag} {...goalsText.invitation} onPress={openGoals} />
          </ListCard>
        )
      }
    </QueryView>
  );
}
