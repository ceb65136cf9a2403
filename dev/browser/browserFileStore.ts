import type { FileStore } from '@/services/fileStore';

/** Holds each export as a blob URL whose fragment is the file name. */
export function createBrowserFileStore(): FileStore {
  const blobUrls: string[] = [];

  function storeBlob(blob: Blob, fileName: string): string {
    const blobUrl = URL.createObjectURL(blob);
    blobUrls.push(blobUrl);
    return `${blobUrl}#${encodeURIComponent(fileName)}`;
  }

  return {
    async writeExport(fileName, write) {
      const chunks: BlobPart[] = [];
      await write((bytes) => chunks.push(bytes.slice()));
      return storeBlob(new Blob(chunks), fileName);
    },
    async copyToExport(sourceUri, fileName) {
      const response = await fetch(sourceUri);
      return storeBlob(await response.blob(), fileName);
    },
    async clearCache() {
      for (const blobUrl of blobUrls.splice(0)) URL.revokeObjectURL(blobUrl);
    },
  };
}
