import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';

import { getTotalCount } from '@/core/import/importSummary';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { Column, Divider } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { spacing } from '@/design/tokens';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { RecordCountList } from '@/features/transfer/RecordCountList';
import { importText } from '@/i18n/import';

import type { ImportPreview } from './previewImport';
import type { ImportAnswers, ParsedState } from './useImportFlow';

const text = importText.preview;

function formatAnswers({ dateOrder, weightUnit, waterUnit }: ImportAnswers): string {
  const { questions } = importText;
  return [
    dateOrder && questions.dateOrder[dateOrder],
    weightUnit && questions.weightUnit[weightUnit],
    waterUnit && questions.waterUnit[waterUnit],
  ]
    .filter(Boolean)
    .join(' · ');
}

function NewRecordsCard({ preview }: { preview: ImportPreview }) {
  const { counts, dateRange, duplicateCount, skippedRows } = preview;
  const formatter = useFormatter();
  const today = useToday();
  if (!dateRange) {
    return duplicateCount > 0 ? (
      <EmptyState icon={CircleCheck} accent="green" {...text.nothingNew} />
    ) : (
      <EmptyState icon={FileSearch} accent="amber" {...text.nothingReadable} />
    );
  }
  return (
    <>
      <Card style={styles.card}>
        <Column accessible style={styles.total}>
          <Caption>{text.readyLabel}</Caption>
          <AppText variant="display">{text.entryCount(formatter, getTotalCount(counts))}</AppText>
          <AppText tone="mutedText">{formatter.formatDateRange(dateRange, today)}</AppText>
          {skippedRows.length > 0 && (
            <Caption>{text.skippedNotice(formatter.formatNumber(skippedRows.length))}</Caption>
          )}
        </Column>
        <Divider />
        <RecordCountList counts={counts} />
      </Card>
      {duplicateCount > 0 && <Banner message={text.duplicates(formatter, duplicateCount)} />}
    </>
  );
}

interface ImportSummaryProps {
  state: ParsedState;
  onChangeAnswers: () => void;
}

/** What the file is and what importing it would add. */
export function ImportSummary({ state, onChangeAnswers }: ImportSummaryProps) {
  const { analysis, customKinds } = state.preview;
  const { format, ignoredColumns } = analysis;
  const answerText = formatAnswers(state.answers);
  return (
    <>
      <ListCard>
        <ListRow
          icon={FileText}
          accent="slate"
          title={state.file.name}
          subtitle={importText.formatNames[format]}
        />
        {answerText !== '' && (
          <ListRow
            title={importText.questions.change}
            subtitle={answerText}
            onPress={onChangeAnswers}
          />
        )}
      </ListCard>
      <NewRecordsCard preview={state.preview} />
      {customKinds.length > 0 && <Banner message={text.customKinds(customKinds)} />}
      {ignoredColumns.length > 0 && <Banner message={text.ignoredColumns(ignoredColumns)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  total: { paddingBottom: spacing.gap },
});
