import type { DocumentPicker } from '@/services/documentPicker';

import { createFakeDocument } from '../fakes/fakeDocumentPicker';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserDocumentPicker(): DocumentPicker {
  return {
    async pickDocument() {
      const file = await chooseFile();
      return file ? createFakeDocument(file.name, new Uint8Array(await file.arrayBuffer())) : null;
    },
  };
}
