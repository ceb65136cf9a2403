import { resolveLabel, type Label } from '@/core/labels';
import { findCachedLabel } from '@/db/cachedLabelRepository';
import type { Db } from '@/db/database';

export async function loadLabel(db: Db, medicationId: string): Promise<Label | null> {
  return resolveLabel(medicationId, await findCachedLabel(db, medicationId));
}
