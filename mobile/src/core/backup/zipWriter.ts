import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { assertWithinLimits, type ArchiveSize } from './limits';

export interface ZipWriter {
  addJson(name: string, value: unknown): void;
  /** Stores `bytes` without compression. */
  addBytes(name: string, bytes: Uint8Array): void;
  finish(): void;
}

/** Passes each entry to `append` as it is added, and keeps none of its content. */
export function createZipWriter(append: (bytes: Uint8Array) => void): ZipWriter {
  const size: ArchiveSize = {
    archiveBytes: 0,
    entryCount: 0,
    largestEntryBytes: 0,
    uncompressedBytes: 0,
  };
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    size.archiveBytes += chunk.length;
    append(chunk);
  });

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
    size.entryCount += 1;
    size.largestEntryBytes = Math.max(size.largestEntryBytes, bytes.length);
    size.uncompressedBytes += bytes.length;
    assertWithinLimits(size);
  }

  return {
    addJson: (name, value) =>
      addEntry(new ZipDeflate(name, { level: 1 }), new TextEncoder().encode(JSON.stringify(value))),
    addBytes: (name, bytes) => addEntry(new ZipPassThrough(name), bytes),
    finish() {
      zip.end();
      assertWithinLimits(size);
    },
  };
}
