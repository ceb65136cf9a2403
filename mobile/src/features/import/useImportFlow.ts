import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { ImportError } from '@/core/import/importError';
import { getTotalCount, type RecordCounts } from '@/core/import/importSummary';
import type { ImportOptions } from '@/core/import/importTypes';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useHasProfile } from '@/features/runtime/useProfile';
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
  | { step: 'reading' }
  | { step: 'failed'; message: string }
  | ParsedState
  | { step: 'writing'; percent: number }
  | { step: 'done'; counts: RecordCounts };

/** Holds the state of one import, from choosing the file to writing its records. */
export function useImportFlow() {
  const context = useAppContext();
  const hasProfile = useHasProfile();
  const [state, setState] = useState<ImportState>({ step: 'start' });
  const [isPicking, setIsPicking] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showError(error: unknown): void {
    const { code, rowNumber } =
      error instanceof ImportError ? error : { code: 'read_failed' as const, rowNumber: null };
    setState({
      step: 'failed',
      message: getImportErrorMessage(context.formatter, code, rowNumber),
    });
  }

  async function parseFile(file: ImportFile, answers: ImportAnswers): Promise<void> {
    setState({ step: 'reading' });
    try {
      const options = { ...answers, now: context.clock.now() };
      const preview = await previewImport(context.database, file.text, options);
      setState({ step: 'parsed', file, answers, preview, hasWriteFailed: false });
    } catch (error) {
      showError(error);
    }
  }

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    const file = await pickImportFile(context.documentPicker).catch(showError);
    setIsPicking(false);
    if (file) await parseFile(file, {});
  }

  function finishImport(counts: RecordCounts): void {
    if (hasProfile && isMounted.current) {
      context.haptics.playSuccess();
      return setState({ step: 'done', counts });
    }
    context.showToast({
      message: importText.done.message(context.formatter, getTotalCount(counts)),
    });
    // Onboarding continues at once, prefilled from the imported records.
    if (isMounted.current) router.dismissTo('/onboarding');
  }

  async function confirmImport(parsedState: ParsedState): Promise<void> {
    let shownPercent = 0;
    function showProgress(fraction: number): void {
      const percent = Math.floor(fraction * 100);
      if (percent === shownPercent) return;
      shownPercent = percent;
      setState({ step: 'writing', percent });
    }

    setState({ step: 'writing', percent: 0 });
    const { file, preview } = parsedState;
    const request = { fileName: file.name, records: preview.analysis, onProgress: showProgress };
    const counts = await applyImport(context, request).catch(() => null);
    if (counts) finishImport(counts);
    else if (isMounted.current) setState({ ...parsedState, hasWriteFailed: true });
    else context.showToast({ message: importText.preview.writeFailed.title, tone: 'error' });
  }

  return {
    state,
    isPicking,
    chooseFile: () => void chooseFile(),
    parseFile: (file: ImportFile, answers: ImportAnswers) => void parseFile(file, answers),
    confirmImport: (parsedState: ParsedState) => void confirmImport(parsedState),
    restart: () => setState({ step: 'start' }),
  };
}
