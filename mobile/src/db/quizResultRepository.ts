import { desc } from 'drizzle-orm';

import type { QuizResult } from '@/core/records/quizResult';

import type { Db } from './database';
import { quizResultTable } from './schema/quizResults';

export async function findNewestQuizResult(db: Db): Promise<QuizResult | null> {
  const [result] = await db
    .select()
    .from(quizResultTable)
    .orderBy(desc(quizResultTable.createdAt))
    .limit(1);
  return result ?? null;
}

/** Stores `result` in place of all earlier results. */
export async function replaceQuizResult(db: Db, result: QuizResult): Promise<void> {
  await db.delete(quizResultTable);
  await db.insert(quizResultTable).values(result);
}
