import { isStandardKind, type SideEffect } from '@/core/records/sideEffect';
import type { Db } from '@/db/database';
import { findSideEffectById, listSideEffectKinds } from '@/db/sideEffectRepository';

export interface SideEffectFormData {
  /** Null for a new entry, and when `id` matches no row. */
  sideEffect: SideEffect | null;
  customKinds: string[];
}

export async function loadSideEffectForm(db: Db, id?: string): Promise<SideEffectFormData> {
  const kinds = await listSideEffectKinds(db);
  return {
    sideEffect: id === undefined ? null : await findSideEffectById(db, id),
    customKinds: kinds.filter((kind) => !isStandardKind(kind)),
  };
}
