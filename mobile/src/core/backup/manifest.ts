import { z } from 'zod/v3';

import { BackupError } from './backupError';
import type { ZipReader } from './zipReader';
import { epochMsSchema } from '../records/fields';

export const BACKUP_FORMAT = 'pennant-backup';
/** Increase this with any change to a backed-up table, and convert the older rows on restore. */
export const BACKUP_VERSION = 2;
export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const ROWS_PER_PAGE = 500;

/** The fields that every version keeps. */
const identitySchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.number().int() });

const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.number().int().gte(1).lte(BACKUP_VERSION),
  createdAt: epochMsSchema,
  /** By table name. */
  rowCounts: z.record(z.string(), z.number().int().gte(0)),
  /** The files that photo rows reference but that were missing when the backup was written. */
  missingPhotoFileNames: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function getPageEntryName(tableName: string, pageIndex: number): string {
  return `records/${tableName}/${pageIndex}.json`;
}

export function getPhotoEntryName(fileName: string): string {
  return `photos/${fileName}`;
}

export async function readManifest(zip: ZipReader): Promise<Manifest> {
  const value = zip.hasEntry(MANIFEST_ENTRY_NAME) ? await zip.readJson(MANIFEST_ENTRY_NAME) : null;
  const identity = identitySchema.safeParse(value).data;
  if (!identity) throw new BackupError('foreign', `no ${BACKUP_FORMAT} manifest`);
  if (identity.version > BACKUP_VERSION) {
    throw new BackupError('newer_version', `version ${identity.version} exceeds ${BACKUP_VERSION}`);
  }
  const manifest = manifestSchema.safeParse(value).data;
  if (!manifest) throw new BackupError('corrupt', `${MANIFEST_ENTRY_NAME} is invalid`);
  return manifest;
}
