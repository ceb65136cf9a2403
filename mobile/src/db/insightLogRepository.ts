import { and, desc, eq, gte, sql } from 'drizzle-orm';

import type { InsightLog, InsightTopic } from '@/core/records/insight';

import type { Db } from './database';
import { insightLogTable } from './schema/insightLogs';

const NEWEST_FIRST = [desc(insightLogTable.createdAt), desc(sql`rowid`)];

export async function insertInsightLog(db: Db, log: InsightLog): Promise<void> {
  await db.insert(insightLogTable).values(log);
}

export async function deleteInsightLogById(db: Db, id: string): Promise<void> {
  await db.delete(insightLogTable).where(eq(insightLogTable.id, id));
}

export async function findInsightLogById(db: Db, id: string): Promise<InsightLog | null> {
  const [log] = await db.select().from(insightLogTable).where(eq(insightLogTable.id, id));
  return log ?? null;
}

/** Returns the newest answer on `topic` that was created at or after `fromEpochMs`. */
export async function findNewestInsightLog(
  db: Db,
  topic: InsightTopic,
  fromEpochMs: number,
): Promise<InsightLog | null> {
  const [log] = await db
    .select()
    .from(insightLogTable)
    .where(and(eq(insightLogTable.topic, topic), gte(insightLogTable.createdAt, fromEpochMs)))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return log ?? null;
}

/** Returns one page of answers, newest first. */
export function listNewestInsightLogs(
  db: Db,
  { limit, offset }: { limit: number; offset: number },
): Promise<InsightLog[]> {
  return db
    .select()
    .from(insightLogTable)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);
}
