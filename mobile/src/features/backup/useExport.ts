import { useState } from 'react';

import { BackupError } from '@/core/backup/backupError';
import { useAppContext } from '@/features/runtime/useAppContext';
import type { ProgressListener } from '@/features/transfer/progressTracker';
import { CancellationError, useOperation } from '@/features/transfer/useOperation';
import { backupText } from '@/i18n/backup';

import { exportBackup, exportCsv, ShareError } from './exportData';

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
  const operation = useOperation();
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  function runExport(title: string, task: (onProgress: ProgressListener) => Promise<ExportState>) {
    operation.runExclusively(async (onProgress) => {
      setState({ status: 'running', title });
      setState(await task(onProgress).catch(toFailureState));
    });
  }

  return {
    state,
    operation,
    startBackup: () =>
      runExport(backupText.creating, async (onProgress) => {
        const { missingPhotoCount } = await exportBackup(context, onProgress);
        if (missingPhotoCount > 0) {
          return { status: 'warning', message: backupText.missingPhotos(missingPhotoCount) };
        }
        context.showToast({ message: backupText.created });
        return { status: 'idle' };
      }),
    startCsv: () =>
      runExport(backupText.csv.creating, async (onProgress) => {
        await exportCsv(context, onProgress);
        return { status: 'idle' };
      }),
  };
}
