import { goalSchema, type Goal } from '@/core/records/goal';
import { validateRecord } from '@/core/validation';
import { upsertGoal } from '@/db/goalRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';
import { goalsText } from '@/i18n/goals';

export async function saveGoal(context: AppContext, goal: Goal): Promise<void> {
  const validGoal = validateRecord(goalSchema, goal);
  await context.database.write((db) => upsertGoal(db, validGoal));
  await refreshRecords(context, 'goal');
  context.showToast({ message: goalsText.saved });
}
