import type { AppContext } from '@/features/runtime/appContext';

/** Never rejects: the backup or restore has succeeded, and a failure here only leaves an older date. */
export function recordBackupTime(
  { settingsStore }: Pick<AppContext, 'settingsStore'>,
  lastBackupAt: number,
): Promise<void> {
  return settingsStore
    .getState()
    .updateSettings({ lastBackupAt })
    .catch(() => undefined);
}
