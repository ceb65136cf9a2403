import { z } from 'zod/v3';

import { BackupError } from '@/core/backup/backupError';
import {
  getPageEntryName,
  getPhotoEntryName,
  readManifest,
  ROWS_PER_PAGE,
  type Manifest,
} from '@/core/backup/manifest';
import type { ByteSource } from '@/core/backup/zipDirectory';
import { openZipReader } from '@/core/backup/zipReader';
import { RECORD_TABLE_NAMES, RECORD_TABLES, type RecordTableName } from '@/db/tableList';

export type BackupRow = z.infer<(typeof RECORD_TABLES)[RecordTableName]['rowSchema']>;

export interface BackupReader {
  manifest: Manifest;
  /** Passes each page of the table to `onPage`, after validating its rows. */
  forEachPage(name: RecordTableName, onPage: (rows: BackupRow[]) => Promise<void>): Promise<void>;
  /** Returns null for a photo whose file the manifest lists as missing. */
  readPhoto(fileName: string): Promise<Uint8Array | null>;
}

function assertKnownTables({ rowCounts }: Manifest): void {
  const tableNames = Object.keys(rowCounts).sort().join();
  if (tableNames !== [...RECORD_TABLE_NAMES].sort().join()) {
    throw new BackupError('corrupt', `unexpected set of tables: ${tableNames}`);
  }
}

/** Converts a row of backup `version` to the current version. The result is not validated. */
function upgradeRow(name: RecordTableName, row: object, version: number): object {
  return name === 'profile' && version < 2 ? { ...row, replacedSchedules: [] } : row;
}

export async function openBackupReader(source: ByteSource): Promise<BackupReader> {
  const zip = await openZipReader(source);
  const manifest = await readManifest(zip);
  assertKnownTables(manifest);
  const missingFileNames = new Set(manifest.missingPhotoFileNames);

  return {
    manifest,
    async forEachPage(name, onPage) {
      const rowCount = manifest.rowCounts[name] ?? 0;
      const pageSchema = z.array(RECORD_TABLES[name].rowSchema);
      for (let offset = 0; offset < rowCount; offset += ROWS_PER_PAGE) {
        const entryName = getPageEntryName(name, offset / ROWS_PER_PAGE);
        const page = await zip.readJson(entryName);
        const expectedLength = Math.min(ROWS_PER_PAGE, rowCount - offset);
        // The length is checked first, so that an oversized page is refused without validating it.
        const hasExpectedLength = Array.isArray(page) && page.length === expectedLength;
        const rows =
          hasExpectedLength &&
          pageSchema.safeParse(page.map((row: object) => upgradeRow(name, row, manifest.version)))
            .data;
        if (!rows) {
          throw new BackupError('corrupt', `${entryName} is not ${expectedLength} valid rows`);
        }
        await onPage(rows);
      }
    },
    readPhoto: async (fileName) =>
      missingFileNames.has(fileName) ? null : zip.readBytes(getPhotoEntryName(fileName)),
  };
}
