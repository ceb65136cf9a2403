import { strFromU8 } from 'fflate';

import { BackupError } from './backupError';
import { assertWithinLimits } from './limits';

// fflate's readers do not fit: `unzip` needs the whole archive in memory, and the streaming `Unzip`
// ends an entry at the first ZIP signature in its content, which a JPEG can contain by chance.
// The offsets below are those of PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12 and 4.3.16.

export interface ByteSource {
  size: number;
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  checksum: number;
  compressedSize: number;
  uncompressedSize: number;
  localHeaderOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const MAX_COMMENT_BYTES = 0xffff;

function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function hasHeader(view: DataView, offset: number, header: typeof LOCAL_HEADER): boolean {
  return (
    offset + header.length <= view.byteLength && view.getUint32(offset, true) === header.signature
  );
}

async function readEndRecord(source: ByteSource) {
  const tailLength = Math.min(source.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = toDataView(await source.readBytes(source.size - tailLength, tailLength));
  for (let offset = tail.byteLength - END_RECORD.length; offset >= 0; offset -= 1) {
    if (!hasHeader(tail, offset, END_RECORD)) continue;
    return {
      entryCount: tail.getUint16(offset + 10, true),
      directorySize: tail.getUint32(offset + 12, true),
      directoryOffset: tail.getUint32(offset + 16, true),
    };
  }
  throw new BackupError('truncated', 'the end of central directory record is missing');
}

function parseDirectory(directory: Uint8Array, entryCount: number): ZipEntry[] {
  const view = toDataView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (entries.length < entryCount) {
    if (!hasHeader(view, offset, DIRECTORY_HEADER)) {
      throw new BackupError('corrupt', `no central directory header at offset ${offset}`);
    }
    const nameStart = offset + DIRECTORY_HEADER.length;
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    entries.push({
      name: strFromU8(directory.subarray(nameStart, nameEnd)),
      compressionMethod: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      uncompressedSize: view.getUint32(offset + 24, true),
      localHeaderOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Lists the entries from the central directory, without reading their content. */
export async function readZipDirectory(source: ByteSource): Promise<ZipEntry[]> {
  assertWithinLimits({ archiveBytes: source.size });
  if (source.size === 0) throw new BackupError('truncated', 'the file is empty');
  const head = toDataView(await source.readBytes(0, LOCAL_HEADER.length));
  if (!hasHeader(head, 0, { ...LOCAL_HEADER, length: 4 })) {
    throw new BackupError('foreign', 'the file has no ZIP signature');
  }

  const { entryCount, directorySize, directoryOffset } = await readEndRecord(source);
  assertWithinLimits({ entryCount, largestEntryBytes: directorySize });
  return parseDirectory(await source.readBytes(directoryOffset, directorySize), entryCount);
}

/** Returns the stored, possibly compressed, content of `entry`. */
export async function readRawContent(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  assertWithinLimits({ largestEntryBytes: Math.max(entry.compressedSize, entry.uncompressedSize) });
  const header = toDataView(await source.readBytes(entry.localHeaderOffset, LOCAL_HEADER.length));
  if (!hasHeader(header, 0, LOCAL_HEADER)) {
    throw new BackupError('corrupt', `${entry.name} has no local header`);
  }
  const headerLength =
    LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  return source.readBytes(entry.localHeaderOffset + headerLength, entry.compressedSize);
}
