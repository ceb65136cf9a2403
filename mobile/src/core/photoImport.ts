import type { IsoDate } from './dates';
import { isoDateSchema } from './records/fields';

const MAX_LONG_EDGE_PX = 1600;

/** Returns the target length of the long edge, which is never enlarged. The other edge follows. */
export function getPhotoResize(size: { width: number; height: number }) {
  return size.width >= size.height
    ? { width: Math.min(size.width, MAX_LONG_EDGE_PX) }
    : { height: Math.min(size.height, MAX_LONG_EDGE_PX) };
}

/** Returns the date of an EXIF timestamp (`YYYY:MM:DD HH:mm:ss`), or null for any other value. */
export function parseExifDate(exifValue: unknown): IsoDate | null {
  if (typeof exifValue !== 'string') return null;
  return isoDateSchema.safeParse(exifValue.slice(0, 10).replace(/:/g, '-')).data ?? null;
}
