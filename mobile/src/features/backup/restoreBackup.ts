import { expireToasts } from '@/features/deletion/expireToasts';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshAllRecords } from '@/features/runtime/refreshRecords';
import type { ProgressListener } from '@/features/transfer/progressTracker';

import { applyBackup } from './applyBackup';
import type { ValidatedBackup } from './inspectBackup';
import { recordBackupTime } from './recordBackupTime';

/** Replaces all records and photos with `backup`. When it rejects, nothing has changed. */
export async function restoreBackup(
  context: AppContext,
  backup: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  expireToasts(context);
  await applyBackup(context, backup, onProgress);
  await recordBackupTime(context, backup.reader.manifest.createdAt);
  await rescheduleReminders(context);
  await refreshAllRecords(context);
}
