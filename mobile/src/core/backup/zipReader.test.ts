import { zipSync } from 'fflate';

import { createFakeDocument } from '@dev/fakes/fakeDocumentPicker';

import { MAX_ARCHIVE_BYTES, MAX_ENTRY_BYTES, MAX_EXPANSION_BYTES } from './limits';
import { openZipReader } from './zipReader';
import { createZipWriter } from './zipWriter';

const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');

function writeArchive(name: string, content: Uint8Array): Buffer {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter((chunk) => chunks.push(chunk));
  zip.addBytes(name, content);
  zip.finish();
  return Buffer.concat(chunks);
}

/** Deflates `byteCount` zeros into an entry named `a` that declares `declaredSize` bytes. */
function buildBomb(byteCount: number, declaredSize: number): Buffer {
  const archive = Buffer.from(zipSync({ a: new Uint8Array(byteCount) }));
  archive.writeUInt32LE(declaredSize, archive.lastIndexOf(DIRECTORY_SIGNATURE) + 24);
  return archive;
}

async function readEntry(archive: Uint8Array, name: string): Promise<Buffer> {
  const zip = await openZipReader(createFakeDocument('test.zip', Uint8Array.from(archive)));
  return Buffer.from(await zip.readBytes(name));
}

it('reads an entry whose content contains ZIP signatures', async () => {
  const content = Buffer.from('a PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06 e'.repeat(3));

  expect(await readEntry(writeArchive('a', content), 'a')).toEqual(content);
});

it('rejects an entry with one changed byte', async () => {
  const archive = writeArchive('a', Buffer.from('content'));
  archive.write('C', archive.indexOf('content'));

  await expect(readEntry(archive, 'a')).rejects.toMatchObject({ code: 'corrupt' });
});

it('reports an archive cut at any length past its signature as truncated', async () => {
  const archive = writeArchive('a', Buffer.from('content'));

  for (let length = 4; length < archive.length; length += 1) {
    await expect(readEntry(archive.subarray(0, length), 'a')).rejects.toMatchObject({
      code: 'truncated',
    });
  }
});

it('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();

  await expect(openZipReader({ size: MAX_ARCHIVE_BYTES + 1, readBytes })).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['one entry', MAX_ENTRY_BYTES + 1],
  ['the whole archive', MAX_EXPANSION_BYTES + 1000],
])('refuses a declared size past the limit for %s', async (_limit, declaredSize) => {
  await expect(readEntry(buildBomb(1000, declaredSize), 'a')).rejects.toMatchObject({
    code: 'too_large',
  });
});

it('rejects an entry that inflates past its declared size', async () => {
  await expect(readEntry(buildBomb(1_000_000, 100), 'a')).rejects.toThrow('does not inflate');
});

it('refuses to write an entry that it could not read', () => {
  expect(() => writeArchive('a', new Uint8Array(MAX_ENTRY_BYTES + 1))).toThrow('too_large');
});
