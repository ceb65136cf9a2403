import type { RecordCounts } from '@/core/import/importSummary';
import { deleteImport } from '@/db/importRepository';
import { findNewestShot } from '@/db/shotRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { runShotEffects } from '@/features/shots/runShotEffects';

import { writeImport, type ImportRequest } from './writeImport';

/** Runs `write`, then brings the screens, the current medication and the reminders in line. */
async function writeWithEffects<Result>(
  context: AppContext,
  write: () => Promise<Result>,
): Promise<Result> {
  const previousNewestShot = await context.database.read(findNewestShot);
  const result = await write();
  await refreshRecords(context, 'imports', 'weights', 'metrics', 'sideEffects');
  await runShotEffects(context, previousNewestShot);
  return result;
}

export function applyImport(context: AppContext, request: ImportRequest): Promise<RecordCounts> {
  return writeWithEffects(context, () => writeImport(context, request));
}

/** Removes the records of `importId`, except those that the user has edited since. */
export function undoImport(context: AppContext, importId: string): Promise<void> {
  return writeWithEffects(context, () =>
    context.database.write((db) => deleteImport(db, importId)),
  );
}
