import { isStandardKind, type SideEffect } from '@/core/records/sideEffect';
import type { Db } from '@/db/database';
import { findSideEffectById, listSideEffectKinds } from '@/db/sideEffectRepository';

export interface SideEffectFormData {
  editedSideEffect: SideEffect | null;
  customKinds: string[];
}

/** Returns null when `id` is given and matches no row. */
export async function loadSideEffectForm(db: Db, id?: string): Promise<SideEffectFormData | null> {
  const editedSideEffect = id ? await findSideEffectById(db, id) : null;
  if (id && !editedSideEffect) return null;
  const kinds = await listSideEffectKinds(db);
  return { editedSideEffect, customKinds: kinds.filter((kind) => !isStandardKind(kind)) };
}
