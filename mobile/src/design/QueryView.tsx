import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';

import { Card } from './Card';
import { ErrorState } from './EmptyState';
import { radius } from './tokens';
import { useTheme } from './useTheme';

/** A placeholder with the height of the content that it precedes. */
export function LoadingCard({ height = 160 }: { height?: number }) {
  const { colors } = useTheme();
  return (
    <Card accessible role="progressbar" aria-label={commonText.loading} style={{ height }}>
      <View style={[styles.line, { width: '40%', backgroundColor: colors.track }]} />
      <View style={[styles.line, { width: '70%', backgroundColor: colors.track }]} />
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
export function QueryView<Data>({ query, loadingHeight, children }: QueryViewProps<Data>) {
  if (query.isError) return <ErrorState onRetry={() => query.refetch()} />;
  if (query.data !== undefined) return children(query.data);
  return loadingHeight === 0 ? null : <LoadingCard height={loadingHeight} />;
}

const styles = StyleSheet.create({
  line: { height: 14, borderRadius: radius.pill },
});
