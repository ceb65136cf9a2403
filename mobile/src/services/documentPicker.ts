import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedDocument {
  name: string;
  /** In bytes. */
  size: number;
  /** Returns fewer than `length` bytes when the file ends first. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  /** Decodes the whole file as UTF-8. Check `size` first. */
  readText(): Promise<string>;
  /** Deletes the app's copy of the file. The user's original is not affected. */
  release(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. The caller releases the document. */
  pickDocument(): Promise<PickedDocument | null>;
}

function openDocument(name: string, file: File): PickedDocument {
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    readText: async () => new TextDecoder().decode(await file.bytes()),
    async release() {
      if (file.exists) file.delete();
    },
  };
}

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const { assets } = await getDocumentAsync({
        // A type filter would disable files whose extension the system does not know.
        type: '*/*',
        // iOS already returns a copy, which `release` would miss if it were copied again.
        copyToCacheDirectory: Platform.OS !== 'ios',
      });
      const asset = assets?.[0];
      return asset ? openDocument(asset.name, new File(asset.uri)) : null;
    },
  };
}
