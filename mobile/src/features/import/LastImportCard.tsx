import FileText from 'lucide-react-native/icons/file-text';

import { toLocalDate } from '@/core/dates';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { ListRow } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { SectionHeader } from '@/design/SectionHeader';
import { spacing } from '@/design/tokens';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { importText } from '@/i18n/import';

import { undoImport } from './importOperations';
import { loadLastImport, type LastImport } from './loadLastImport';

const text = importText.undo;

/** Offers to undo the last import. It draws nothing when there is none. */
export function LastImportCard({ onUndone }: { onUndone?: () => void }) {
  const context = useAppContext();
  const { formatter } = context;
  const today = useToday();
  const query = useRecordQuery({
    key: ['lastImport'],
    recordKinds: ['imports', 'shots', 'weights', 'metrics', 'sideEffects'],
    load: loadLastImport,
  });

  async function confirmUndo({ id, recordCount }: LastImport): Promise<void> {
    const isConfirmed = await context.requestConfirmation({
      title: text.title,
      message: text.message(formatter, recordCount),
      confirmLabel: text.confirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(context, id);
    context.showToast({ message: text.done });
    onUndone?.();
  }

  function formatSummary({ recordCount, importedAt }: LastImport): string {
    const date = formatter.formatRelativeDate(toLocalDate(new Date(importedAt)), today);
    return text.summary(formatter, recordCount, date);
  }

  return (
    <QueryView query={query} loadingHeight={0}>
      {(lastImport) =>
        lastImport && (
          <>
            <SectionHeader title={text.sectionTitle} />
            <Card style={{ paddingTop: spacing.xs, gap: spacing.xs }}>
              <ListRow
                icon={FileText}
                accent="slate"
                title={lastImport.fileName}
                subtitle={formatSummary(lastImport)}
              />
              <Button
                label={text.action}
                variant="dangerSecondary"
                isCompact
                onPress={() => runAction(context, () => confirmUndo(lastImport), text.failed)}
              />
            </Card>
          </>
        )
      }
    </QueryView>
  );
}
