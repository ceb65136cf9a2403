import type { FileStore } from '@/services/fileStore';

/** Holds each export as a blob URL whose fragment is the file name. */
export function createBrowserFileStore(): FileStore {
  const blobUrls: string[] = [];

  return {
    async writeExport(fileName, write) {
      const chunks: BlobPart[] = [];
      await write((bytes) => chunks.push(bytes.slice()));
      const blobUrl = URL.createObjectURL(new Blob(chunks));
      blobUrls.push(blobUrl);
      return `${blobUrl}#${encodeURIComponent(fileName)}`;
    },
    async clearCache() {
      for (const blobUrl of blobUrls.splice(0)) URL.revokeObjectURL(blobUrl);
    },
  };
}
