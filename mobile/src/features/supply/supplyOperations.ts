import { toLocalDate, toLocalInstant, type IsoDate } from '@/core/dates';
import { isSameMedication } from '@/core/records/medication';
import { createSupplyEntrySchema, type Supply } from '@/core/records/supply';
import { validateRecord } from '@/core/validation';
import type { Db } from '@/db/database';
import { findNewestShot } from '@/db/shotRepository';
import { deleteSupplyById, findSupplyById, upsertSupply } from '@/db/supplyRepository';
import { rescheduleReminders } from '@/features/reminders/rescheduleReminders';
import { showUndoToast } from '@/features/runtime/actions';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { supplyText } from '@/i18n/supply';

import { loadSupplyUsages } from './loadSupplyUsages';

async function writeSupplies(context: AppContext, task: (db: Db) => Promise<void>): Promise<void> {
  await context.database.write(task);
  await Promise.all([refreshRecords(context, 'supplies'), rescheduleReminders(context)]);
}

/** Deletes a supply without passing the shots that it covered to the later ones. */
async function removeSupply(db: Db, id: string): Promise<void> {
  const usages = await loadSupplyUsages(db);
  const index = usages.findIndex(({ supply }) => supply.id === id);
  const removed = usages[index];
  await deleteSupplyById(db, id);
  if (!removed || removed.lastUsedAt === null) return;

  for (const { supply } of usages.slice(index + 1)) {
    if (isSameMedication(supply, removed.supply) && supply.countedFrom <= removed.lastUsedAt) {
      await upsertSupply(db, { ...supply, countedFrom: removed.lastUsedAt + 1 });
    }
  }
}

/** Keeps the list, and so the cost of counting, bounded however long the treatment. */
async function removeUsedUpSupplies(db: Db, keptId: string): Promise<void> {
  for (const { supply, remainingCount } of await loadSupplyUsages(db)) {
    if (remainingCount === 0 && supply.id !== keptId) await removeSupply(db, supply.id);
  }
}

/** An unopened supply covers no shot that is already logged. */
async function getCountedFrom(db: Db, openedOn: IsoDate | null, today: IsoDate): Promise<number> {
  const startOfDay = toLocalInstant(openedOn ?? today, '00:00').getTime();
  const newestShot = openedOn === null ? await findNewestShot(db) : null;
  return newestShot ? Math.max(startOfDay, newestShot.takenAt + 1) : startOfDay;
}

/** Derives `countedFrom` for a new supply and when `openedOn` changes. */
export async function saveSupply(context: AppContext, entry: Supply): Promise<void> {
  const today = toLocalDate(context.clock.now());
  const supply = validateRecord(createSupplyEntrySchema(today), entry);
  await writeSupplies(context, async (db) => {
    const stored = await findSupplyById(db, supply.id);
    const countedFrom =
      stored?.openedOn === supply.openedOn
        ? stored.countedFrom
        : await getCountedFrom(db, supply.openedOn, today);
    await upsertSupply(db, { ...supply, countedFrom });
    if (!stored) await removeUsedUpSupplies(db, supply.id);
  });
}

export async function deleteSupply(context: AppContext, supply: Supply): Promise<void> {
  await writeSupplies(context, (db) => removeSupply(db, supply.id));
  showUndoToast(context, supplyText.form.deleted, () =>
    writeSupplies(context, (db) => upsertSupply(db, supply)),
  );
}
