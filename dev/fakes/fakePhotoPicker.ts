import type { PhotoPicker, PhotoPickResult, PhotoSource } from '@/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  requestedSources: PhotoSource[];
  /** What each call resolves to, or rejects with. */
  result: PhotoPickResult | Error;
}

/** The start-of-image and end-of-image markers. */
export const EMPTY_JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

export function createFakePhotoPicker(): FakePhotoPicker {
  const picker: FakePhotoPicker = {
    requestedSources: [],
    result: { status: 'picked', jpegBytes: EMPTY_JPEG_BYTES, takenOn: null },
    async pickPhoto(source) {
      picker.requestedSources.push(source);
      if (picker.result instanceof Error) throw picker.result;
      return picker.result;
    },
  };
  return picker;
}
