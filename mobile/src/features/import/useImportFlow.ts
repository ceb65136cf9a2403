import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { ImportError } from '@/core/import/importError';
import { getTotalCount, type RecordCounts } from '@/core/import/importSummary';
import type { ImportOptions } from '@/core/import/importTypes';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useHasProfile } from '@/features/runtime/useProfile';
import type { ProgressListener } from '@/features/transfer/progressTracker';
import { CancellationError, useOperation } from '@/features/transfer/useOperation';
import { getImportErrorMessage, importText } from '@/i18n/import';

import { applyImport } from './importOperations';
import { pickImportFile, type ImportFile } from './pickImportFile';
import { previewImport, type ImportPreview } from './previewImport';

export type ImportAnswers = Omit<ImportOptions, 'now'>;

/** The file is parsed. It shows as a question while its analysis has required options. */
export interface ParsedState {
  step: 'parsed';
  file: ImportFile;
  answers: ImportAnswers;
  preview: ImportPreview;
  hasWriteFailed: boolean;
}

type ImportState =
  | { step: 'start' }
  | { step: 'reading' | 'writing' }
  | { step: 'failed'; message: string }
  | ParsedState
  | { step: 'done'; counts: RecordCounts };

/** Holds the state of one import, from choosing the file to writing its records. */
export function useImportFlow() {
  const context = useAppContext();
  const { formatter } = context;
  const hasProfile = useHasProfile();
  const operation = useOperation();
  const [state, setState] = useState<ImportState>({ step: 'start' });

  // Onboarding continues at once, prefilled from the imported records.
  useEffect(() => {
    if (state.step === 'done' && !hasProfile) router.dismissTo('/onboarding');
  }, [state.step, hasProfile]);

  function showReadError(error: unknown): void {
    if (error instanceof CancellationError) return setState({ step: 'start' });
    const { code, rowNumber } =
      error instanceof ImportError ? error : { code: 'read_failed' as const, rowNumber: null };
    setState({ step: 'failed', message: getImportErrorMessage(formatter, code, rowNumber) });
  }

  async function parseFile(file: ImportFile, answers: ImportAnswers, onProgress: ProgressListener) {
    setState({ step: 'reading' });
    const options = { ...answers, now: context.clock.now() };
    const preview = await previewImport(context.database, file.text, options, onProgress);
    setState({ step: 'parsed', file, answers, preview, hasWriteFailed: false });
  }

  async function chooseFile(onProgress: ProgressListener): Promise<void> {
    const file = await pickImportFile(context.documentPicker);
    if (file) await parseFile(file, {}, onProgress);
  }

  async function writeRecords(parsedState: ParsedState, onProgress: ProgressListener) {
    setState({ step: 'writing' });
    const { file, preview } = parsedState;
    try {
      const request = { fileName: file.name, records: preview.analysis, onProgress };
      const counts = await applyImport(context, request);
      const message = importText.done.message(formatter, getTotalCount(counts));
      if (hasProfile) context.haptics.playSuccess();
      else context.showToast({ message });
      setState({ step: 'done', counts });
    } catch (error) {
      setState({ ...parsedState, hasWriteFailed: !(error instanceof CancellationError) });
    }
  }

  const { runExclusively } = operation;
  return {
    state,
    operation,
    chooseFile: () => runExclusively((onProgress) => chooseFile(onProgress).catch(showReadError)),
    parseFile: (file: ImportFile, answers: ImportAnswers) =>
      runExclusively((onProgress) => parseFile(file, answers, onProgress).catch(showReadError)),
    confirmImport: (parsedState: ParsedState) =>
      runExclusively((onProgress) => writeRecords(parsedState, onProgress)),
    resetFlow: () => setState({ step: 'start' }),
  };
}
