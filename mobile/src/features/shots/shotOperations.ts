import { createShotEntrySchema, type Shot } from '@/core/records/shot';
import { validateRecord } from '@/core/validation';
import { deleteShotById, upsertShot } from '@/db/shotRepository';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { shotsText } from '@/i18n/shots';

import { runShotEffects } from './runShotEffects';

async function storeShot(context: AppContext, shot: Shot): Promise<void> {
  await context.database.write((db) => upsertShot(db, shot));
  await runShotEffects(context);
}

/** Inserts `shot`, or replaces the stored shot that has its id. */
export async function saveShot(context: AppContext, shot: Shot): Promise<void> {
  await storeShot(context, validateRecord(createShotEntrySchema(context.clock.now()), shot));
  context.showToast({ message: shotsText.saved(shot.form) });
}

export async function deleteShot(context: AppContext, shot: Shot): Promise<void> {
  await context.database.write((db) => deleteShotById(db, shot.id));
  await runShotEffects(context);
  showUndoToast(context, shotsText.deleted(shot.form), () => storeShot(context, shot));
}
