import type { FileStore } from '@/services/fileStore';

export interface FakeFileStore extends FileStore {
  /** The content of each export, by URI. */
  writtenFiles: Map<string, Uint8Array>;
  /** A longer export fails as it would on a full disk. */
  freeByteCount: number;
  /** While set, every method rejects with it. */
  error: Error | null;
}

function toExportUri(fileName: string): string {
  return `file:///cache/exports/${fileName}`;
}

export function createFakeFileStore(): FakeFileStore {
  const fileStore: FakeFileStore = {
    writtenFiles: new Map(),
    freeByteCount: Infinity,
    error: null,
    async writeExport(fileName, write) {
      if (fileStore.error) throw fileStore.error;
      const chunks: { offset: number; bytes: Uint8Array }[] = [];
      let byteCount = 0;
      await write((bytes) => {
        chunks.push({ offset: byteCount, bytes });
        byteCount += bytes.length;
        if (byteCount > fileStore.freeByteCount) throw new Error('No space left on device');
      });
      const content = new Uint8Array(byteCount);
      for (const { offset, bytes } of chunks) content.set(bytes, offset);
      fileStore.writtenFiles.set(toExportUri(fileName), content);
      return toExportUri(fileName);
    },
    async clearCache() {
      if (fileStore.error) throw fileStore.error;
      fileStore.writtenFiles.clear();
    },
  };
  return fileStore;
}
