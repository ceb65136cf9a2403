import type { Database, Db } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { RECORD_TABLE_NAMES, RECORD_TABLES } from '@/db/tableList';
import { deleteRecordRows } from '@/db/tableRepository';
import { removeUnreferencedPhotos } from '@/features/photos/removeUnreferencedPhotos';
import {
  createProgressTracker,
  type ProgressListener,
  type ProgressTracker,
} from '@/features/transfer/progressTracker';
import type { IdGenerator } from '@/services/idGenerator';
import type { PhotoStore } from '@/services/photoStore';

import type { BackupReader } from './backupReader';
import { estimateWork, WORK_PER_PHOTO } from './estimateWork';
import type { ValidatedBackup } from './inspectBackup';

interface RestoreTarget {
  database: Database;
  idGenerator: IdGenerator;
  photoStore: PhotoStore;
}

/** Maps a photo's file name in the backup to its file name on the phone. */
type StagedFileNames = Map<string, string>;

function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index += 1) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

/** Never overwrites a file: an identical one is reused, and a different one forces a new name. */
async function stagePhoto(
  { idGenerator, photoStore }: RestoreTarget,
  photo: { fileName: string; bytes: Uint8Array },
  stagedFileNames: StagedFileNames,
): Promise<void> {
  function reserveFileName(fileName: string): void {
    stagedFileNames.set(photo.fileName, fileName);
    photoStore.reservedFileNames.add(fileName);
  }

  // Reserving precedes reading, so that a concurrent cleanup keeps a file that is being reused.
  reserveFileName(photo.fileName);
  const storedBytes = await photoStore.readBytes(photo.fileName);
  if (!storedBytes) return photoStore.writeBytes(photo.fileName, photo.bytes);
  if (areBytesEqual(storedBytes, photo.bytes)) return;

  const newFileName = `${idGenerator.createId()}.jpg`;
  photoStore.reservedFileNames.delete(photo.fileName);
  reserveFileName(newFileName);
  await photoStore.writeBytes(newFileName, photo.bytes);
}

async function replaceRows(
  db: Db,
  reader: BackupReader,
  stagedFileNames: StagedFileNames,
  tracker: ProgressTracker,
): Promise<void> {
  await deleteRecordRows(db);
  for (const name of RECORD_TABLE_NAMES) {
    await reader.forEachPage(name, async (rows) => {
      for (const row of rows) {
        if ('takenOn' in row) row.fileName = stagedFileNames.get(row.fileName) ?? row.fileName;
      }
      await insertRows(db, RECORD_TABLES[name].table, rows);
      await tracker.addWork(rows.length);
    });
  }
}

/**
 * Writes the photos beside the current ones, then replaces every row in one transaction. Whether
 * that commits or not, the files that the resulting rows do not reference are removed.
 */
export async function applyBackup(
  target: RestoreTarget,
  { reader, photoFileNames }: ValidatedBackup,
  onProgress?: ProgressListener,
): Promise<void> {
  const tracker = createProgressTracker(onProgress, estimateWork(reader.manifest.rowCounts));
  const stagedFileNames: StagedFileNames = new Map();
  try {
    for (const fileName of photoFileNames) {
      const bytes = await reader.readPhoto(fileName);
      if (bytes) await stagePhoto(target, { fileName, bytes }, stagedFileNames);
      await tracker.addWork(WORK_PER_PHOTO);
    }
    await target.database.write((db) => replaceRows(db, reader, stagedFileNames, tracker));
  } finally {
    for (const name of stagedFileNames.values()) target.photoStore.reservedFileNames.delete(name);
    // A failed cleanup must not change the reported outcome; the next cleanup removes the files.
    await removeUnreferencedPhotos(target).catch(() => undefined);
  }
}
