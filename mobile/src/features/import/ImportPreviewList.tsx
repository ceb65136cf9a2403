import { FlatList, StyleSheet, View } from 'react-native';

import type { SkippedRow } from '@/core/import/importTypes';
import { AppText, Caption } from '@/design/AppText';
import { Column, Divider } from '@/design/layout';
import { screenContentStyle } from '@/design/ScreenFrame';
import { SectionHeader } from '@/design/SectionHeader';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { createSkipReasonFormatter, importText } from '@/i18n/import';

import { ImportSummary } from './ImportSummary';
import type { ParsedState } from './useImportFlow';

interface ImportPreviewListProps {
  state: ParsedState;
  onChangeAnswers: () => void;
}

/** The summary, followed by every skipped row. The rows are virtualized and draw as one card. */
export function ImportPreviewList({ state, onChangeAnswers }: ImportPreviewListProps) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { weightUnit } = useProfile();
  const formatReason = createSkipReasonFormatter(formatter, state.answers.weightUnit ?? weightUnit);
  const { skippedRows } = state.preview;

  function renderRow({ item, index }: { item: SkippedRow; index: number }) {
    const isLast = index === skippedRows.length - 1;
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          isLast && styles.lastRow,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Column accessible style={styles.rowContent}>
          <AppText variant="bodyStrong">{formatReason(item.reason)}</AppText>
          <Caption>{importText.preview.skippedDetail(item)}</Caption>
        </Column>
        {!isLast && <Divider />}
      </View>
    );
  }

  return (
    <FlatList
      data={skippedRows}
      renderItem={renderRow}
      contentContainerStyle={[screenContentStyle, styles.content]}
      ListHeaderComponent={
        <Column gap="gap" style={styles.header}>
          <ImportSummary state={state} onChangeAnswers={onChangeAnswers} />
          {skippedRows.length > 0 && (
            <SectionHeader
              title={importText.preview.skippedTitle(formatter.formatNumber(skippedRows.length))}
            />
          )}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  header: { paddingBottom: spacing.gap },
  row: { paddingHorizontal: spacing.md, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  rowContent: { paddingVertical: spacing.gap },
});
