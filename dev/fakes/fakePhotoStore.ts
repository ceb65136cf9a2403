import type { PhotoStore } from '@/services/photoStore';

export interface FakePhotoStore extends PhotoStore {
  files: Map<string, Uint8Array>;
  hasCacheCopies: boolean;
  /** While set, every write rejects with it. */
  writeError: Error | null;
}

export function createFakePhotoStore(): FakePhotoStore {
  const files = new Map<string, Uint8Array>();
  const store: FakePhotoStore = {
    files,
    hasCacheCopies: false,
    writeError: null,
    reservedFileNames: new Set(),
    findUri: async (fileName) => (files.has(fileName) ? `file:///photos/${fileName}` : null),
    readBytes: async (fileName) => files.get(fileName) ?? null,
    async writeBytes(fileName, bytes) {
      if (store.writeError) throw store.writeError;
      files.set(fileName, bytes);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
    listFileNames: async () => [...files.keys()],
    async deleteCacheCopies() {
      store.hasCacheCopies = false;
    },
    async deleteAll() {
      files.clear();
      store.hasCacheCopies = false;
    },
  };
  return store;
}
