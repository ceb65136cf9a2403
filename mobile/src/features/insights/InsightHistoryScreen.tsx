import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { FlatList } from 'react-native';

import type { InsightLog } from '@/core/records/insight';
import { listNewestInsightLogs } from '@/db/insightLogRepository';
import { EmptyState } from '@/design/EmptyState';
import { ListCard, ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { screenContentStyle } from '@/design/ScreenFrame';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { usePagedRecordQuery } from '@/features/runtime/useRecordQuery';
import { insightsText } from '@/i18n/insights';

import { describeInstant, getInsightTitle } from './describeInsight';
import { topicStyles } from './topicStyles';

const text = insightsText.history;

function HistoryRow({ log }: { log: InsightLog }) {
  return (
    <ListCard>
      <ListRow
        {...topicStyles[log.topic]}
        title={getInsightTitle(log.topic, log.requestSummary)}
        subtitle={describeInstant(log.createdAt, useToday(), useFormatter())}
        onPress={() => router.navigate({ pathname: '/insights/[id]', params: { id: log.id } })}
      />
    </ListCard>
  );
}

export function InsightHistoryScreen() {
  const query = usePagedRecordQuery({
    key: ['insightHistory'],
    recordKinds: ['insights'],
    loadPage: listNewestInsightLogs,
  });
  return (
    <Screen title={text.title} isScrollable={false}>
      <FlatList
        data={query.isError ? [] : query.data}
        keyExtractor={(log) => log.id}
        renderItem={({ item }) => <HistoryRow log={item} />}
        onEndReached={query.loadNextPage}
        contentContainerStyle={screenContentStyle}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon={History}
                title={text.emptyTitle}
                message={text.emptyMessage}
                action={{ label: insightsText.ask, onPress: () => router.dismissTo('/insights') }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
