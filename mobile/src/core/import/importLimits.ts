import { ImportError } from './importError';

export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 200_000;

const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError('file_too_large');
}

/** Encodes `text` only when its length alone does not decide the result. */
export function assertTextSize(text: string): void {
  assertFileSize(text.length);
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_FILE_BYTES) {
    assertFileSize(new TextEncoder().encode(text).length);
  }
}

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) throw new ImportError('too_many_rows');
}
