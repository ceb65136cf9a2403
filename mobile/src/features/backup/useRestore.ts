import { useEffect, useRef, useState } from 'react';

import { BackupError } from '@/core/backup/backupError';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useHasProfile } from '@/features/runtime/useProfile';
import { restoreText, type RestoreFailure } from '@/i18n/backup';
import type { PickedDocument } from '@/services/documentPicker';

import { inspectBackup, type ValidatedBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';
import { CancellationError, useProgress } from './useProgress';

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
  const progress = useProgress();
  const [state, setState] = useState<RestoreState>({ step: 'choosing' });
  const [document, setDocument] = useState<PickedDocument | null>(null);
  // A ref, because a second tap can arrive before the render that removes the button.
  const isBusyRef = useRef(false);
  useEffect(() => () => releaseDocument(document), [document]);

  function runExclusively(task: () => Promise<void>): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    void task().finally(() => {
      isBusyRef.current = false;
    });
  }

  async function chooseFile(): Promise<void> {
    try {
      const pickedDocument = await context.documentPicker.pickDocument();
      if (!pickedDocument) return;
      setDocument(pickedDocument);
      setState({ step: 'checking' });
      const backup = await inspectBackup(pickedDocument, progress.startProgress());
      setState({ step: 'previewing', backup, fileName: pickedDocument.name });
    } catch (error) {
      setState({ step: 'choosing', failure: toFailure(error, 'unreadable') });
    }
  }

  async function restore(): Promise<void> {
    if (state.step !== 'previewing') return;
    const confirmation = { ...restoreText.confirmation, isDestructive: true };
    if (hasProfile && !(await context.requestConfirmation(confirmation))) return;
    setState({ step: 'restoring' });
    try {
      await restoreBackup(context, state.backup, progress.startProgress());
    } catch (error) {
      return setState({ ...state, failure: toFailure(error, 'write_failed') });
    }
    context.showToast({ message: restoreText.restored });
    setState({ step: 'restored' });
    if (!hasProfile) await enableReminders(context);
  }

  return {
    state,
    progress,
    chooseFile: () => runExclusively(chooseFile),
    restore: () => runExclusively(restore),
  };
}
