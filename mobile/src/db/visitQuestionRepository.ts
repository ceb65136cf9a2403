import { asc, eq } from 'drizzle-orm';

import type { VisitQuestion } from '@/core/records/visitQuestion';

import type { Db } from './database';
import { visitQuestionTable } from './schema/visitQuestions';

/** Returns the questions in the order in which they were added. */
export function listVisitQuestions(db: Db): Promise<VisitQuestion[]> {
  return db.select().from(visitQuestionTable).orderBy(asc(visitQuestionTable.createdAt));
}

export async function upsertVisitQuestion(db: Db, question: VisitQuestion): Promise<void> {
  await db
    .insert(visitQuestionTable)
    .values(question)
    .onConflictDoUpdate({ target: visitQuestionTable.id, set: question });
}

export async function deleteVisitQuestionById(db: Db, id: string): Promise<void> {
  await db.delete(visitQuestionTable).where(eq(visitQuestionTable.id, id));
}
