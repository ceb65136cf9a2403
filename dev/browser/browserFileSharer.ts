import type { FileSharer } from '@/services/fileSharer';

/** Downloads the file, named by the URI's fragment as `createBrowserFileStore` writes it. */
export function createBrowserFileSharer(): FileSharer {
  return {
    async shareFile({ uri, title }) {
      const [url = uri, encodedFileName] = uri.split('#');
      const link = document.createElement('a');
      link.href = url;
      link.download = encodedFileName ? decodeURIComponent(encodedFileName) : title;
      link.click();
    },
  };
}
