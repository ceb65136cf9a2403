import { BackupError } from './backupError';

/** This limit and `MAX_ENTRY_COUNT` keep an archive within what ZIP holds without ZIP64. */
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 60_000;
/** An entry is read into memory whole. */
export const MAX_ENTRY_BYTES = 32_000_000;
/** How far the uncompressed entries may exceed the archive's size. Photos do not compress. */
export const MAX_EXPANSION_BYTES = 500_000_000;

export interface ArchiveSize {
  archiveBytes: number;
  entryCount: number;
  largestEntryBytes: number;
  uncompressedBytes: number;
}

/** The writer and the reader both apply these limits, so every written archive can be read. */
export function assertWithinLimits(size: Partial<ArchiveSize>): void {
  const { archiveBytes = 0, entryCount = 0, largestEntryBytes = 0, uncompressedBytes = 0 } = size;
  if (
    archiveBytes > MAX_ARCHIVE_BYTES ||
    entryCount > MAX_ENTRY_COUNT ||
    largestEntryBytes > MAX_ENTRY_BYTES ||
    uncompressedBytes - archiveBytes > MAX_EXPANSION_BYTES
  ) {
    throw new BackupError('too_large', JSON.stringify(size));
  }
}
