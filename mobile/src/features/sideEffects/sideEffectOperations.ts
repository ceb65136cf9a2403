import { createSideEffectEntrySchema, type SideEffect } from '@/core/records/sideEffect';
import { validateRecord } from '@/core/validation';
import { deleteSideEffectById, upsertSideEffect } from '@/db/sideEffectRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';

type SideEffectContext = Pick<AppContext, 'clock' | 'database' | 'queryClient'>;

/** Writes `sideEffect` without validation, which also undoes its deletion. */
export async function writeSideEffect(
  context: SideEffectContext,
  sideEffect: SideEffect,
): Promise<void> {
  await context.database.write((db) => upsertSideEffect(db, sideEffect));
  await refreshRecords(context, 'sideEffects');
}

/** Inserts or updates `draft`, or throws a `ValidationError`. */
export async function saveSideEffect(context: SideEffectContext, draft: SideEffect): Promise<void> {
  const schema = createSideEffectEntrySchema(context.clock.now());
  await writeSideEffect(context, validateRecord(schema, { ...draft, importId: null }));
}

export async function deleteSideEffect(context: SideEffectContext, id: string): Promise<void> {
  await context.database.write((db) => deleteSideEffectById(db, id));
  await refreshRecords(context, 'sideEffects');
}
