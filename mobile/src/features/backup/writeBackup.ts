import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  getPageEntryName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  ROWS_PER_PAGE,
  type Manifest,
} from '@/core/backup/manifest';
import { createZipWriter, type ZipWriter } from '@/core/backup/zipWriter';
import type { Database, Db } from '@/db/database';
import { listPhotoFileNames } from '@/db/photoRepository';
import { RECORD_TABLE_NAMES, RECORD_TABLES } from '@/db/tableList';
import { countRecords, forEachRowPage } from '@/db/tableRepository';
import {
  createProgressTracker,
  type ProgressListener,
  type ProgressTracker,
} from '@/features/transfer/progressTracker';
import type { Clock } from '@/services/clock';
import type { AppendBytes } from '@/services/fileStore';
import type { PhotoStore } from '@/services/photoStore';

import { estimateWork, WORK_PER_PHOTO } from './estimateWork';

interface BackupSource {
  clock: Clock;
  database: Database;
  photoStore: PhotoStore;
}

async function addRecords(zip: ZipWriter, db: Db, tracker: ProgressTracker): Promise<void> {
  for (const name of RECORD_TABLE_NAMES) {
    await forEachRowPage(db, RECORD_TABLES[name].table, ROWS_PER_PAGE, (rows, pageIndex) => {
      zip.addJson(getPageEntryName(name, pageIndex), rows);
      return tracker.addWork(rows.length);
    });
  }
}

/** Streams the archive to `append`, holding one page of rows or one photo at a time. */
export function writeBackup(
  { clock, database, photoStore }: BackupSource,
  append: AppendBytes,
  onProgress?: ProgressListener,
): Promise<Manifest> {
  // One read excludes every write, so the rows and the photos are those of one instant.
  return database.read(async (db) => {
    const manifest: Manifest = {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt: clock.now().getTime(),
      rowCounts: await countRecords(db),
      missingPhotoFileNames: [],
    };
    const tracker = createProgressTracker(onProgress, estimateWork(manifest.rowCounts));
    const zip = createZipWriter(append);

    await addRecords(zip, db, tracker);
    for (const fileName of new Set(await listPhotoFileNames(db))) {
      const bytes = await photoStore.readBytes(fileName);
      if (bytes) zip.addBytes(getPhotoEntryName(fileName), bytes);
      else manifest.missingPhotoFileNames.push(fileName);
      await tracker.addWork(WORK_PER_PHOTO);
    }
    zip.addJson(MANIFEST_ENTRY_NAME, manifest);
    zip.finish();
    return manifest;
  });
}
