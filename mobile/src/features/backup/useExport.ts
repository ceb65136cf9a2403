import { useState } from 'react';

import { BackupError } from '@/core/backup/backupError';
import { useAppContext } from '@/features/runtime/useAppContext';
import { backupText } from '@/i18n/backup';

import { exportBackup, exportCsv, ShareError } from './exportData';
import type { ProgressListener } from './progress';
import { CancellationError, useProgress } from './useProgress';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; title: string }
  | { status: 'warning' | 'danger'; message: string };

function toFailureState(error: unknown): ExportState {
  if (error instanceof CancellationError) return { status: 'idle' };
  if (error instanceof BackupError) return { status: 'danger', message: backupText.tooLarge };
  const message = error instanceof ShareError ? backupText.shareFailed : backupText.failed;
  return { status: 'danger', message };
}

export function useExport() {
  const context = useAppContext();
  const progress = useProgress();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  function runExport(title: string, task: (listener: ProgressListener) => Promise<ExportState>) {
    setState({ status: 'running', title });
    task(progress.startProgress()).then(setState, (error) => setState(toFailureState(error)));
  }

  return {
    state,
    progress,
    startBackup: () =>
      runExport(backupText.creating, async (listener) => {
        const { missingPhotoCount } = await exportBackup(context, listener);
        if (missingPhotoCount > 0) {
          return { status: 'warning', message: backupText.missingPhotos(missingPhotoCount) };
        }
        context.showToast({ message: backupText.created });
        return { status: 'idle' };
      }),
    startCsv: () =>
      runExport(backupText.csv.creating, async (listener) => {
        await exportCsv(context, listener);
        return { status: 'idle' };
      }),
  };
}
