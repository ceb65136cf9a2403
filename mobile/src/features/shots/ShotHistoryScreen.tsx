import { router } from 'expo-router';
import { FlatList, StyleSheet } from 'react-native';

import { listNewestShots } from '@/db/shotRepository';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { QueryView } from '@/design/QueryView';
import { doseStyles } from '@/design/recordStyles';
import { Screen } from '@/design/Screen';
import { screenContentStyle } from '@/design/ScreenFrame';
import { spacing } from '@/design/tokens';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { usePagedRecordQuery } from '@/features/runtime/useRecordQuery';
import { shotsText } from '@/i18n/shots';

import { ShotRow } from './ShotRow';

export function ShotHistoryScreen() {
  const doseForm = useDoseForm();
  const query = usePagedRecordQuery({
    key: ['shotHistory'],
    recordKinds: ['shots'],
    loadPage: listNewestShots,
  });
  const emptyState = (
    <EmptyState
      {...doseStyles[doseForm]}
      title={shotsText.history.emptyTitle}
      message={shotsText.history.emptyMessage}
      action={{ label: shotsText.logTitle(doseForm), onPress: () => router.push('/log/shot') }}
    />
  );
  return (
    <Screen title={shotsText.history.title(doseForm)} isScrollable={false}>
      <FlatList
        data={query.isError ? [] : query.data}
        keyExtractor={(shot) => shot.id}
        renderItem={({ item }) => (
          <Card style={styles.card}>
            <ShotRow shot={item} showsDate />
          </Card>
        )}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
        onEndReached={query.loadNextPage}
        contentContainerStyle={[screenContentStyle, styles.list]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  card: { paddingVertical: spacing.xs },
});
