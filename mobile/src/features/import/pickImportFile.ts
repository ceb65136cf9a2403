import { assertFileSize } from '@/core/import/importLimits';
import type { DocumentPicker } from '@/services/documentPicker';

export interface ImportFile {
  name: string;
  text: string;
}

/** Returns null when the user cancels. A file over the size limit is refused unread. */
export async function pickImportFile(documentPicker: DocumentPicker): Promise<ImportFile | null> {
  const document = await documentPicker.pickDocument();
  if (!document) return null;
  try {
    assertFileSize(document.size);
    return { name: document.name, text: await document.readText() };
  } finally {
    await document.release();
  }
}
