import type { RecordCounts } from '@/core/import/importSummary';
import { deleteImport } from '@/db/importRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { runShotEffects } from '@/features/shots/runShotEffects';

import { writeImport, type ImportRequest } from './writeImport';

async function runImportEffects(context: AppContext): Promise<void> {
  await refreshRecords(context, 'imports', 'weights', 'metrics', 'sideEffects');
  await runShotEffects(context);
}

export async function applyImport(
  context: AppContext,
  request: ImportRequest,
): Promise<RecordCounts> {
  const counts = await writeImport(context, request);
  await runImportEffects(context);
  return counts;
}

/** Removes the records of `importId`, except those that the user has edited since. */
export async function undoImport(context: AppContext, importId: string): Promise<void> {
  await context.database.write((db) => deleteImport(db, importId));
  await runImportEffects(context);
}
