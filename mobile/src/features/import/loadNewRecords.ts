import { addDays } from '@/core/dates';
import { getDateRange } from '@/core/import/importSummary';
import type { SourcedRecords } from '@/core/import/importTypes';
import { selectNewRecords, type NewRecords, type StoredRecords } from '@/core/import/newRecords';
import type { Db } from '@/db/database';
import { listDailyTotals } from '@/db/metricRepository';
import { listShots } from '@/db/shotRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { listWeights } from '@/db/weightRepository';
import type { ProgressTracker } from '@/features/transfer/progressTracker';

/** Bounds the rows of one query, whose result is decoded without a pause. */
const PAGE_DAY_COUNT = 180;

/** Returns the records of `file` that the database does not have yet. */
export async function loadNewRecords(
  db: Db,
  file: SourcedRecords,
  tracker: ProgressTracker,
): Promise<NewRecords> {
  const stored: StoredRecords = { shots: [], sideEffects: [], metricDays: [] };
  const fileRange = getDateRange(file);
  if (fileRange) {
    // The same instant can have an adjacent local date in another time zone.
    const lastDate = addDays(fileRange.to, 1);
    let from = addDays(fileRange.from, -1);
    while (from <= lastDate) {
      const range = { from, to: addDays(from, PAGE_DAY_COUNT - 1) };
      for (const shot of await listShots(db, range)) stored.shots.push(shot);
      for (const effect of await listSideEffects(db, range)) stored.sideEffects.push(effect);
      for (const total of await listDailyTotals(db, range)) stored.metricDays.push(total);
      for (const { date } of await listWeights(db, range)) {
        stored.metricDays.push({ type: 'weight', date });
      }
      await tracker.addWork(0);
      from = addDays(range.to, 1);
    }
  }
  return tracker.runTask(selectNewRecords(file, stored));
}
