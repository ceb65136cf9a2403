import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';

import { Card } from './Card';
import { ErrorRow, ErrorState } from './EmptyState';
import { Column, Row } from './layout';
import { radius } from './tokens';
import { useTheme } from './useTheme';

const DEFAULT_HEIGHT = 160;
const MIN_HEIGHT_WITH_BODY = 100;

/** A placeholder with the height of the content that it precedes. */
export function LoadingCard({ height = DEFAULT_HEIGHT }: { height?: number }) {
  const fill = { backgroundColor: useTheme().colors.track };
  return (
    <Card accessible role="progressbar" aria-label={commonText.loading} style={{ height }}>
      <Row gap="gap">
        <View style={[styles.icon, fill]} />
        <Column fill gap="sm">
          <View style={[styles.line, fill, { width: '45%' }]} />
          <View style={[styles.line, fill, { width: '75%' }]} />
        </Column>
      </Row>
      {height >= MIN_HEIGHT_WITH_BODY && <View style={[styles.body, fill]} />}
    </Card>
  );
}

interface QueryViewProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  /** The placeholder's height. 0 draws nothing, for content that is often absent. */
  loadingHeight?: number;
  children: (data: Data) => ReactNode;
}

/** Draws the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  loadingHeight = DEFAULT_HEIGHT,
  children,
}: QueryViewProps<Data>) {
  if (query.isError) {
    const retry = () => void query.refetch();
    // Content below the default height is one card among several, which can all fail together.
    return loadingHeight < DEFAULT_HEIGHT ? (
      <ErrorRow onRetry={retry} />
    ) : (
      <ErrorState onRetry={retry} />
    );
  }
  if (query.data !== undefined) return children(query.data);
  return loadingHeight === 0 ? null : <LoadingCard height={loadingHeight} />;
}

const styles = StyleSheet.create({
  icon: { width: 36, height: 36, borderRadius: radius.sm },
  line: { height: 12, borderRadius: radius.pill },
  body: { flex: 1, borderRadius: radius.md, opacity: 0.5 },
});
