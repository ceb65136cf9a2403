import { createShotEntrySchema, type Shot } from '@/core/records/shot';
import { validateRecord } from '@/core/validation';
import type { Db } from '@/db/database';
import { deleteShotById, findNewestShot, upsertShot } from '@/db/shotRepository';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { shotsText } from '@/i18n/shots';

import { runShotEffects } from './runShotEffects';

async function writeShots(context: AppContext, task: (db: Db) => Promise<void>): Promise<void> {
  const previousNewestShot = await context.database.write(async (db) => {
    const newestShot = await findNewestShot(db);
    await task(db);
    return newestShot;
  });
  await runShotEffects(context, previousNewestShot);
}

/** Inserts `shot`, or replaces the stored shot that has its id. */
export async function saveShot(context: AppContext, shot: Shot): Promise<void> {
  const validShot = validateRecord(createShotEntrySchema(context.clock.now()), shot);
  await writeShots(context, (db) => upsertShot(db, validShot));
  context.showToast({ message: shotsText.saved(shot.form) });
}

export async function deleteShot(context: AppContext, shot: Shot): Promise<void> {
  await writeShots(context, (db) => deleteShotById(db, shot.id));
  showUndoToast(context, shotsText.deleted(shot.form), () =>
    writeShots(context, (db) => upsertShot(db, shot)),
  );
}
