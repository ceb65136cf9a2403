import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { getTotalCount, type RecordCounts } from '@/core/import/importSummary';
import { Button } from '@/design/Button';
import { EmptyState } from '@/design/EmptyState';
import { ListCard } from '@/design/List';
import { navigateBack } from '@/design/navigateBack';
import { Screen } from '@/design/Screen';
import { FieldError } from '@/design/TextField';
import { useFormatter } from '@/features/runtime/useAppContext';
import { ProgressScreen } from '@/features/transfer/ProgressScreen';
import { RecordCountList } from '@/features/transfer/RecordCountList';
import { commonText } from '@/i18n/common';
import { importText } from '@/i18n/import';

import { ImportIntroduction, SupportedFileList } from './ImportIntroduction';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportQuestion } from './ImportQuestion';
import { LastImportCard } from './LastImportCard';
import { useImportFlow, type ParsedState } from './useImportFlow';

type ImportFlow = ReturnType<typeof useImportFlow>;

function ChooseFileButton({ flow }: { flow: ImportFlow }) {
  const label = flow.state.step === 'start' ? importText.chooseFile : importText.chooseAnotherFile;
  return <Button label={label} onPress={flow.chooseFile} />;
}

function ParsedStep({ flow, state }: { flow: ImportFlow; state: ParsedState }) {
  const formatter = useFormatter();
  const [requiredOption] = state.preview.analysis.requiredOptions;
  if (requiredOption) {
    return (
      <Screen title={importText.title} onBack={flow.resetFlow}>
        <ImportQuestion
          option={requiredOption}
          onAnswer={(answer) => flow.parseFile(state.file, { ...state.answers, ...answer })}
        />
      </Screen>
    );
  }

  const totalCount = getTotalCount(state.preview.counts);
  const footer =
    totalCount === 0 ? (
      <ChooseFileButton flow={flow} />
    ) : (
      <>
        {state.hasWriteFailed && <FieldError message={importText.preview.writeFailed} />}
        <Button
          label={importText.preview.confirm(formatter, totalCount)}
          onPress={() => flow.confirmImport(state)}
        />
      </>
    );
  return (
    <Screen title={importText.title} onBack={flow.resetFlow} isScrollable={false} footer={footer}>
      <ImportPreviewList state={state} onChangeAnswers={() => flow.parseFile(state.file, {})} />
    </Screen>
  );
}

function DoneStep({ counts, onUndone }: { counts: RecordCounts; onUndone: () => void }) {
  const formatter = useFormatter();
  return (
    <Screen
      title={importText.title}
      footer={<Button label={commonText.done} onPress={navigateBack} />}
    >
      <EmptyState
        icon={CircleCheck}
        accent="green"
        title={importText.done.title}
        message={importText.done.message(formatter, getTotalCount(counts))}
      />
      <ListCard>
        <RecordCountList counts={counts} />
      </ListCard>
      <LastImportCard onUndone={onUndone} />
    </Screen>
  );
}

export function ImportScreen() {
  const flow = useImportFlow();
  const { state } = flow;
  switch (state.step) {
    case 'start':
      return (
        <Screen title={importText.title} footer={<ChooseFileButton flow={flow} />}>
          <ImportIntroduction />
        </Screen>
      );
    case 'failed':
      return (
        <Screen title={importText.title} footer={<ChooseFileButton flow={flow} />}>
          <EmptyState
            icon={CircleAlert}
            accent="amber"
            title={importText.failedTitle}
            message={state.message}
          />
          <SupportedFileList />
        </Screen>
      );
    case 'reading':
    case 'writing':
      return (
        <ProgressScreen
          title={importText.title}
          heading={importText[state.step]}
          operation={flow.operation}
        />
      );
    case 'parsed':
      return <ParsedStep flow={flow} state={state} />;
    case 'done':
      return <DoneStep counts={state.counts} onUndone={flow.resetFlow} />;
  }
}
