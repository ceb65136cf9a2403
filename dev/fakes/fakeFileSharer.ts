import type { FileSharer, SharedFile } from '@/services/fileSharer';

export interface FakeFileSharer extends FileSharer {
  sharedFiles: SharedFile[];
  /** While set, `shareFile` rejects with it. */
  error: Error | null;
}

export function createFakeFileSharer(): FakeFileSharer {
  const fileSharer: FakeFileSharer = {
    sharedFiles: [],
    error: null,
    async shareFile(file) {
      if (fileSharer.error) throw fileSharer.error;
      fileSharer.sharedFiles.push(file);
    },
  };
  return fileSharer;
}
