import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';

export interface FakeDocument extends PickedDocument {
  isReleased: boolean;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What `pickDocument` returns; null is a cancellation. */
  nextDocument: PickedDocument | null;
  /** While set, `pickDocument` rejects with it. */
  error: Error | null;
}

export function createFakeDocument(name: string, content: Uint8Array | string): FakeDocument {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const document: FakeDocument = {
    name,
    size: bytes.length,
    isReleased: false,
    async readBytes(offset, length) {
      if (document.isReleased) throw new Error(`Document ${name} is released`);
      return bytes.slice(offset, offset + length);
    },
    readText: async () => new TextDecoder().decode(await document.readBytes(0, bytes.length)),
    async release() {
      document.isReleased = true;
    },
  };
  return document;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const documentPicker: FakeDocumentPicker = {
    nextDocument: null,
    error: null,
    async pickDocument() {
      if (documentPicker.error) throw documentPicker.error;
      return documentPicker.nextDocument;
    },
  };
  return documentPicker;
}
