import type { PhotoStore } from '@/services/photoStore';

const CACHE_NAME = 'photos';
const PATH_PREFIX = '/photos/';

/** Keeps photos in the browser's Cache Storage, so that they survive a reload as the rows do. */
export function createBrowserPhotoStore(): PhotoStore {
  const objectUrls = new Map<string, string>();

  function findResponse(fileName: string): Promise<Response | undefined> {
    return caches.match(PATH_PREFIX + fileName, { cacheName: CACHE_NAME });
  }

  return {
    reservedFileNames: new Set(),
    async findUri(fileName) {
      const response = await findResponse(fileName);
      if (!response) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    async readBytes(fileName) {
      const response = await findResponse(fileName);
      return response ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async writeBytes(fileName, bytes) {
      const blob = new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
      await (await caches.open(CACHE_NAME)).put(PATH_PREFIX + fileName, new Response(blob));
      objectUrls.delete(fileName);
    },
    async deleteFile(fileName) {
      await (await caches.open(CACHE_NAME)).delete(PATH_PREFIX + fileName);
    },
    async listFileNames() {
      const requests = await (await caches.open(CACHE_NAME)).keys();
      return requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    },
    // In a browser, the picker and the manipulator keep their results in memory.
    deleteCacheCopies: async () => undefined,
    async deleteAll() {
      await caches.delete(CACHE_NAME);
    },
  };
}
