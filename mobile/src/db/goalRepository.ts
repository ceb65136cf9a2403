import type { Goal } from '@/core/records/goal';

import type { Db } from './database';
import { goalTable, SINGLE_ROW_ID } from './schema/profile';

export async function findGoal(db: Db): Promise<Goal | null> {
  const [row] = await db.select().from(goalTable);
  if (!row) return null;
  const { id: _id, ...goal } = row;
  return goal;
}

export async function findDailyTargets(db: Db): Promise<Goal['dailyTargets']> {
  return (await findGoal(db))?.dailyTargets ?? {};
}

export async function upsertGoal(db: Db, goal: Goal): Promise<void> {
  await db
    .insert(goalTable)
    .values({ ...goal, id: SINGLE_ROW_ID })
    .onConflictDoUpdate({ target: goalTable.id, set: goal });
}
