import { Directory, File, Paths } from 'expo-file-system';

/** The JPEG files of progress photos, addressed by file name. */
export interface PhotoStore {
  /**
   * Files that no row references but that cleanup must keep: a photo that is not saved yet, or a
   * deleted one whose Undo is still offered. Add a name before writing its file.
   */
  readonly reservedFileNames: Set<string>;
  /** Returns a URI that an `Image` can load, or null when the file is missing. */
  findUri(fileName: string): Promise<string | null>;
  /** Returns null when the file is missing. */
  readBytes(fileName: string): Promise<Uint8Array | null>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Deletes the copies that picking and resizing leave in the cache. */
  deleteCacheCopies(): Promise<void>;
  /** Deletes every photo, reserved or not, and every cache copy. */
  deleteAll(): Promise<void>;
}

/** The directories in which expo-image-picker and expo-image-manipulator write their results. */
const CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export function createPhotoStore(): PhotoStore {
  const directory = new Directory(Paths.document, 'photos');

  function findFile(fileName: string): File | null {
    const file = new File(directory, fileName);
    return file.exists ? file : null;
  }

  async function deleteCacheCopies(): Promise<void> {
    for (const name of CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
  }

  return {
    reservedFileNames: new Set(),
    findUri: async (fileName) => findFile(fileName)?.uri ?? null,
    readBytes: async (fileName) => findFile(fileName)?.bytes() ?? null,
    async writeBytes(fileName, bytes) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    deleteFile: async (fileName) => findFile(fileName)?.delete(),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    deleteCacheCopies,
    async deleteAll() {
      deleteIfExists(directory);
      await deleteCacheCopies();
    },
  };
}
