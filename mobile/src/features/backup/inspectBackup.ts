import { BackupError } from '@/core/backup/backupError';
import type { ByteSource } from '@/core/backup/zipDirectory';
import type { IsoDate } from '@/core/dates';
import { RECORD_TABLE_NAMES } from '@/db/tableList';
import { createProgressTracker, type ProgressListener } from '@/features/transfer/progressTracker';

import { openBackupReader, type BackupReader, type BackupRow } from './backupReader';
import { estimateWork, WORK_PER_PHOTO } from './estimateWork';

/** A backup whose every row and photo has been checked. */
export interface ValidatedBackup {
  reader: BackupReader;
  photoFileNames: Set<string>;
}

function addUniqueKey<Key>(keys: Set<Key>, key: Key, description: string): void {
  if (keys.has(key)) throw new BackupError('corrupt', `duplicate ${description} ${String(key)}`);
  keys.add(key);
}

/** Reads the whole file and changes nothing. Throws a `BackupError` that names the first defect. */
export async function inspectBackup(
  source: ByteSource,
  onProgress?: ProgressListener,
): Promise<ValidatedBackup> {
  const reader = await openBackupReader(source);
  const { rowCounts } = reader.manifest;
  if (rowCounts.profile !== 1) throw new BackupError('corrupt', 'expected one profile row');
  const tracker = createProgressTracker(onProgress, estimateWork(rowCounts));
  const weightDates = new Set<IsoDate>();
  const photoFileNames = new Set<string>();

  function inspectRow(row: BackupRow): void {
    if ('type' in row && row.type === 'weight') addUniqueKey(weightDates, row.date, 'weight date');
    if ('takenOn' in row) photoFileNames.add(row.fileName);
  }

  for (const name of RECORD_TABLE_NAMES) {
    const ids = new Set<string | number>();
    await reader.forEachPage(name, (rows) => {
      for (const row of rows) {
        addUniqueKey(ids, row.id, `${name} id`);
        inspectRow(row);
      }
      return tracker.addWork(rows.length);
    });
  }
  for (const fileName of photoFileNames) {
    await reader.readPhoto(fileName);
    await tracker.addWork(WORK_PER_PHOTO);
  }
  return { reader, photoFileNames };
}
