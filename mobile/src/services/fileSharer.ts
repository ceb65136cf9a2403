import { shareAsync } from 'expo-sharing';

/** Android identifies a file by its MIME type, iOS by its uniform type identifier. */
const TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'application/zip': 'public.zip-archive',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

export interface SharedFile {
  uri: string;
  mimeType: keyof typeof TYPE_IDENTIFIERS;
  /** The title of the share sheet. */
  title: string;
}

export interface FileSharer {
  /** Resolves when the share sheet closes. Neither platform reports whether the user cancelled. */
  shareFile(file: SharedFile): Promise<void>;
}

export function createFileSharer(): FileSharer {
  return {
    shareFile: ({ uri, mimeType, title }) =>
      shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
  };
}
