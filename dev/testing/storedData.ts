import { randomUUID } from 'node:crypto';

import type { Photo } from '@/core/records/photo';
import type { Database } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { SINGLE_ROW_ID } from '@/db/schema/profile';
import { RECORD_TABLE_NAMES, RECORD_TABLES, type RecordTableName } from '@/db/tableList';
import type { PhotoStore } from '@/services/photoStore';

import { buildMetric, buildProfile, buildShot, buildSideEffect } from './records';

interface Storage {
  database: Database;
  photoStore: PhotoStore;
}

/** Rows by table name, and the content of each photo file by file name. */
export interface StoredData {
  rows: Partial<Record<RecordTableName, Record<string, unknown>[]>>;
  files: Record<string, Uint8Array>;
}

export function buildPhotoRow(fileName: string): Photo {
  return { id: randomUUID(), fileName, takenOn: '2027-01-04', weightKg: null, createdAt: 0 };
}

/** A profile, two shots, a weight, a side effect and a photo, with `label` in a note and the photo. */
export function buildStoredData(label: string): StoredData {
  const fileName = `${label}.jpg`;
  return {
    rows: {
      profile: [{ ...buildProfile(), id: SINGLE_ROW_ID }],
      shots: [buildShot('2026-12-31', { note: label }), buildShot('2027-01-07')],
      metrics: [buildMetric('weight', 90, '2027-01-04')],
      sideEffects: [buildSideEffect('2027-01-08')],
      photos: [buildPhotoRow(fileName)],
    },
    files: { [fileName]: new TextEncoder().encode(`pixels of ${label}`) },
  };
}

export async function writeStoredData(storage: Storage, data: StoredData): Promise<void> {
  await storage.database.write(async (db) => {
    for (const name of RECORD_TABLE_NAMES) {
      await insertRows(db, RECORD_TABLES[name].table, data.rows[name] ?? []);
    }
  });
  for (const [fileName, bytes] of Object.entries(data.files)) {
    await storage.photoStore.writeBytes(fileName, bytes);
  }
}

/** Omits empty tables. */
export async function readStoredData({ database, photoStore }: Storage): Promise<StoredData> {
  const data: StoredData = { rows: {}, files: {} };
  for (const name of RECORD_TABLE_NAMES) {
    const rows = await database.read((db) => db.select().from(RECORD_TABLES[name].table));
    if (rows.length > 0) data.rows[name] = rows;
  }
  for (const fileName of await photoStore.listFileNames()) {
    data.files[fileName] = Uint8Array.from((await photoStore.readBytes(fileName)) ?? []);
  }
  return data;
}
