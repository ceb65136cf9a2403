import { Directory, File, Paths } from 'expo-file-system';

export type AppendBytes = (bytes: Uint8Array) => void;

/**
 * Holds the files that the user shares, in the cache directory. An export stays until the next
 * one with the same extension, because on Android the receiver reads it after the sheet closes.
 */
export interface FileStore {
  /** Returns the URI of a file with the chunks that `write` appends. A failure leaves no file. */
  writeExport(fileName: string, write: (append: AppendBytes) => Promise<void>): Promise<string>;
  /** Deletes the exports and the copies that the document picker and the printer leave in the cache. */
  clearCache(): Promise<void>;
}

const EXPORT_DIRECTORY_NAME = 'exports';
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  for (const entry of directory.list()) {
    if (entry.name.endsWith(file.extension)) entry.delete();
  }
  return file;
}

export function createFileStore(): FileStore {
  return {
    async writeExport(fileName, write) {
      const file = prepareExportFile(fileName);
      file.create();
      const handle = file.open();
      try {
        await write((bytes) => handle.writeBytes(bytes));
      } catch (error) {
        file.delete();
        throw error;
      } finally {
        handle.close();
      }
      return file.uri;
    },
    async clearCache() {
      for (const directoryName of CACHE_DIRECTORY_NAMES) {
        const directory = new Directory(Paths.cache, directoryName);
        if (directory.exists) directory.delete();
      }
    },
  };
}
