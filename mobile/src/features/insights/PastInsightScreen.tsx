import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Trash from 'lucide-react-native/icons/trash';

import type { InsightLog } from '@/core/records/insight';
import { findInsightLogById } from '@/db/insightLogRepository';
import { Caption } from '@/design/AppText';
import { EmptyState } from '@/design/EmptyState';
import { IconButton } from '@/design/IconButton';
import { navigateBack } from '@/design/navigateBack';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { Footnote } from '@/features/library/Footnote';
import { showUndoToast } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { UrgentBanner } from '@/features/sideEffects/UrgentBanner';
import { commonText } from '@/i18n/common';
import { insightsText } from '@/i18n/insights';

import { AnswerCard } from './AnswerCard';
import { describeInstant } from './describeInsight';
import { deleteInsight, saveInsight } from './insightOperations';
import { SummaryDetails } from './SummaryDetails';

const text = insightsText.history;

function DeleteButton({ log }: { log: InsightLog }) {
  const context = useAppContext();
  const deletion = useMutation({
    mutationFn: () => deleteInsight(context, log.id),
    onSuccess() {
      navigateBack();
      showUndoToast(context, text.deleted, () => saveInsight(context, log));
    },
    onError: () => context.showToast({ message: commonText.saveFailed, tone: 'error' }),
  });
  return (
    <IconButton
      icon={Trash}
      label={text.delete}
      isDisabled={deletion.isPending || deletion.isSuccess}
      onPress={() => deletion.mutate()}
    />
  );
}

export function PastInsightScreen() {
  const { formatter } = useAppContext();
  const today = useToday();
  const { id } = useLocalSearchParams<{ id: string }>();
  // An answer never changes, and it stays on screen while the screen closes after a delete.
  const query = useRecordQuery({
    key: ['pastInsight', id],
    recordKinds: [],
    load: (db) => findInsightLogById(db, id),
  });
  return (
    <Screen title={text.answerTitle} actions={query.data && <DeleteButton log={query.data} />}>
      <UrgentBanner />
      <QueryView query={query} loadingHeight={480}>
        {(log) =>
          log ? (
            <>
              <Caption align="center">{describeInstant(log.createdAt, today, formatter)}</Caption>
              <AnswerCard log={log} />
              <Footnote text={insightsText.standingNote} />
              <SectionHeader title={insightsText.summary.pastTitle} />
              <SummaryDetails topic={log.topic} summary={log.requestSummary} />
            </>
          ) : (
            <EmptyState
              icon={History}
              {...commonText.entryMissing}
              action={{ label: commonText.done, onPress: navigateBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
