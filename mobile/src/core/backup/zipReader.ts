import { Inflate, ZipPassThrough } from 'fflate';

import { BackupError } from './backupError';
import { assertWithinLimits } from './limits';
import { readRawContent, readZipDirectory, type ByteSource, type ZipEntry } from './zipDirectory';

export interface ZipReader {
  hasEntry(name: string): boolean;
  /** Compares the content with its CRC-32, unless an earlier call did. */
  readBytes(name: string): Promise<Uint8Array>;
  readJson(name: string): Promise<unknown>;
}

const STORED_METHOD = 0;
/** Deflate expands at most 1,032 times, so one chunk yields at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16_384;

/** Stops at the first chunk that exceeds the size that `entry` declares. */
function inflateEntry(entry: ZipEntry, rawContent: Uint8Array): Uint8Array {
  const content = new Uint8Array(entry.uncompressedSize);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    // `set` throws a RangeError when the chunk does not fit.
    content.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < rawContent.length; offset += INFLATE_CHUNK_BYTES) {
      const end = offset + INFLATE_CHUNK_BYTES;
      inflater.push(rawContent.subarray(offset, end), end >= rawContent.length);
    }
  } catch (error) {
    throw new BackupError('corrupt', `${entry.name} does not inflate: ${String(error)}`);
  }
  return content;
}

/** fflate exposes its CRC-32 only as the `crc` attribute of an entry that it has processed. */
function computeChecksum(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

/** Reads one entry at a time from `source`, which must not change while the reader is in use. */
export async function openZipReader(source: ByteSource): Promise<ZipReader> {
  const entries = await readZipDirectory(source);
  assertWithinLimits({
    archiveBytes: source.size,
    uncompressedBytes: entries.reduce((total, entry) => total + entry.uncompressedSize, 0),
  });
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const verifiedNames = new Set<string>();

  async function readBytes(name: string): Promise<Uint8Array> {
    const entry = entriesByName.get(name);
    if (!entry) throw new BackupError('corrupt', `${name} is missing`);
    const rawContent = await readRawContent(source, entry);
    const content =
      entry.compressionMethod === STORED_METHOD ? rawContent : inflateEntry(entry, rawContent);
    const isIntact =
      content.length === entry.uncompressedSize &&
      (verifiedNames.has(name) || computeChecksum(content) === entry.checksum);
    if (!isIntact) throw new BackupError('corrupt', `${name} differs from its size or checksum`);
    verifiedNames.add(name);
    return content;
  }

  return {
    hasEntry: (name) => entriesByName.has(name),
    readBytes,
    async readJson(name) {
      const text = new TextDecoder().decode(await readBytes(name));
      try {
        return JSON.parse(text) as unknown;
      } catch {
        throw new BackupError('corrupt', `${name} is not JSON`);
      }
    },
  };
}
