import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { exportBackup } from '@/features/backup/exportData';

import { writeStoredData, type StoredData } from './storedData';
import { createTestContext, type TestContext, type TestOptions } from './testContext';

export async function createContextWithData(
  data: StoredData,
  options: TestOptions = {},
): Promise<TestContext> {
  const context = await createTestContext({ ...options, profile: null });
  await writeStoredData(context, data);
  return context;
}

export function readLastSharedFile({ fileSharer, fileStore }: TestContext): Uint8Array {
  const content = fileStore.writtenFiles.get(fileSharer.sharedFiles.at(-1)?.uri ?? '');
  if (!content) throw new Error('No export was shared');
  return content;
}

/** Returns the backup that another phone holding `data` would write. */
export async function buildBackupFile(data: StoredData, now?: string): Promise<Uint8Array> {
  const context = await createContextWithData(data, { now });
  await exportBackup(context);
  return readLastSharedFile(context);
}

/** Unpacks `archive`, lets `edit` change its entries and packs them again with valid checksums. */
export function editArchive(archive: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(archive);
  edit(entries);
  return zipSync(entries);
}

export function replaceInEntry(
  archive: Uint8Array,
  entryName: string,
  pattern: string | RegExp,
  replacement: string,
): Uint8Array {
  return editArchive(archive, (entries) => {
    const text = strFromU8(entries[entryName] ?? new Uint8Array());
    entries[entryName] = strToU8(text.replace(pattern, replacement));
  });
}
