import { toLocalDate } from '@/core/dates';
import type { AppContext } from '@/features/runtime/appContext';
import type { ProgressListener } from '@/features/transfer/progressTracker';
import { backupText } from '@/i18n/backup';
import type { SharedFile } from '@/services/fileSharer';

import { recordBackupTime } from './recordBackupTime';
import { writeBackup } from './writeBackup';
import { writeCsv } from './writeCsv';

/** The file was written, but the share sheet did not open. */
export class ShareError extends Error {
  constructor(cause: unknown) {
    super('Failed to open the share sheet', { cause });
    this.name = 'ShareError';
  }
}

function shareFile({ fileSharer }: AppContext, file: SharedFile): Promise<void> {
  return fileSharer.shareFile(file).catch((error: unknown) => {
    throw new ShareError(error);
  });
}

/** Writes the ZIP backup, opens the share sheet and records the date. */
export async function exportBackup(
  context: AppContext,
  onProgress?: ProgressListener,
): Promise<{ missingPhotoCount: number }> {
  const now = context.clock.now();
  const fileName = `pennant-backup-${toLocalDate(now)}.zip`;
  let missingPhotoCount = 0;
  const uri = await context.fileStore.writeExport(fileName, async (append) => {
    const manifest = await writeBackup(context, append, onProgress);
    missingPhotoCount = manifest.missingPhotoFileNames.length;
  });
  await shareFile(context, { uri, mimeType: 'application/zip', title: backupText.shareTitle });
  await recordBackupTime(context, now.getTime());
  return { missingPhotoCount };
}

export async function exportCsv(context: AppContext, onProgress?: ProgressListener): Promise<void> {
  const fileName = `pennant-entries-${toLocalDate(context.clock.now())}.csv`;
  const uri = await context.fileStore.writeExport(fileName, (append) =>
    context.database.read((db) => writeCsv(db, append, onProgress)),
  );
  await shareFile(context, { uri, mimeType: 'text/csv', title: backupText.csv.shareTitle });
}
