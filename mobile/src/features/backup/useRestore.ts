import { useEffect, useState } from 'react';

import { BackupError } from '@/core/backup/backupError';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useHasProfile } from '@/features/runtime/useProfile';
import type { ProgressListener } from '@/features/transfer/progressTracker';
import { CancellationError, useOperation } from '@/features/transfer/useOperation';
import { restoreText, type RestoreFailure } from '@/i18n/backup';
import type { PickedDocument } from '@/services/documentPicker';

import { inspectBackup, type ValidatedBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

export type RestoreState =
  | { step: 'choosing'; failure?: RestoreFailure }
  | { step: 'previewing'; backup: ValidatedBackup; fileName: string; failure?: RestoreFailure }
  | { step: 'checking' | 'restoring' | 'restored' };

function toFailure(error: unknown, defaultFailure: RestoreFailure): RestoreFailure | undefined {
  if (error instanceof CancellationError) return undefined;
  return error instanceof BackupError ? error.code : defaultFailure;
}

/** A copy that cannot be deleted stays in the cache, which the system and "delete all" clear. */
function releaseDocument(document: PickedDocument | null): void {
  document?.release().catch(() => undefined);
}

/** A restore on a new phone skips onboarding, which is where the permission is requested. */
async function enableReminders(context: AppContext): Promise<void> {
  // Today shows a banner when the permission is missing for any reason.
  await context.notifier.requestPermission().catch(() => undefined);
  await rescheduleReminders(context);
}

export function useRestore() {
  const context = useAppContext();
  const hasProfile = useHasProfile();
  const operation = useOperation();
  const [state, setState] = useState<RestoreState>({ step: 'choosing' });
  const [document, setDocument] = useState<PickedDocument | null>(null);
  useEffect(() => () => releaseDocument(document), [document]);

  async function chooseFile(onProgress: ProgressListener): Promise<void> {
    try {
      const pickedDocument = await context.documentPicker.pickDocument();
      if (!pickedDocument) return;
      setDocument(pickedDocument);
      setState({ step: 'checking' });
      const backup = await inspectBackup(pickedDocument, onProgress);
      setState({ step: 'previewing', backup, fileName: pickedDocument.name });
    } catch (error) {
      setState({ step: 'choosing', failure: toFailure(error, 'unreadable') });
    }
  }

  async function confirmRestore(onProgress: ProgressListener): Promise<void> {
    if (state.step !== 'previewing') return;
    const confirmation = { ...restoreText.confirmation, isDestructive: true };
    if (hasProfile && !(await context.requestConfirmation(confirmation))) return;
    setState({ step: 'restoring' });
    try {
      await restoreBackup(context, state.backup, onProgress);
    } catch (error) {
      return setState({ ...state, failure: toFailure(error, 'write_failed') });
    }
    context.showToast({ message: restoreText.restored });
    setState({ step: 'restored' });
    if (!hasProfile) await enableReminders(context);
  }

  return {
    state,
    operation,
    chooseFile: () => operation.runExclusively(chooseFile),
    confirmRestore: () => operation.runExclusively(confirmRestore),
  };
}
