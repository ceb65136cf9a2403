import { eq } from 'drizzle-orm';

import type { CachedLabel } from '@/core/records/cachedLabel';

import type { Db } from './database';
import { cachedLabelTable } from './schema/cachedLabels';

export async function findCachedLabel(db: Db, medicationId: string): Promise<CachedLabel | null> {
  const [label] = await db
    .select()
    .from(cachedLabelTable)
    .where(eq(cachedLabelTable.medicationId, medicationId));
  return label ?? null;
}

export function listCachedLabels(db: Db): Promise<CachedLabel[]> {
  return db.select().from(cachedLabelTable);
}

export async function upsertCachedLabel(db: Db, label: CachedLabel): Promise<void> {
  await db
    .insert(cachedLabelTable)
    .values(label)
    .onConflictDoUpdate({ target: cachedLabelTable.medicationId, set: label });
}
