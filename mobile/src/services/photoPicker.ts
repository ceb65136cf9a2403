import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';

import type { IsoDate } from '@/core/dates';
import { getPhotoResize, parseExifDate } from '@/core/photoImport';

import { decodeBase64 } from './base64';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; jpegBytes: Uint8Array; takenOn: IsoDate | null }
  | { status: 'canceled' }
  | { status: 'denied' };

export interface PhotoPicker {
  /** Returns the photo resized and without metadata. `takenOn` is the original's capture date. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };
const JPEG_QUALITY = 0.85;

/** Re-encodes the pixels, which drops EXIF data such as the location. */
async function encodeJpeg(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's width and height can be 0 or ignore the orientation; the decoded image's do not.
  const original = await context.renderAsync();
  const resized = await context.resize(getPhotoResize(original)).renderAsync();
  try {
    const { base64 } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return decodeBase64(base64);
  } finally {
    for (const nativeObject of [resized, original, context]) nativeObject.release();
  }
}

export function createPhotoPicker(): PhotoPicker {
  return {
    async pickPhoto(source) {
      // The system's library picker runs outside the app and needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'denied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
      if (!asset) return { status: 'canceled' };
      return {
        status: 'picked',
        jpegBytes: await encodeJpeg(asset.uri),
        takenOn: parseExifDate(asset.exif?.DateTimeOriginal),
      };
    },
  };
}
