import {
  insightLogSchema,
  type InsightLog,
  type InsightSummary,
  type InsightTopic,
} from '@/core/records/insight';
import { validateRecord } from '@/core/validation';
import { deleteInsightLogById, insertInsightLog } from '@/db/insightLogRepository';
import { findProfile } from '@/db/profileRepository';
import type { AppContext } from '@/features/runtime/appContext';
import { refreshRecords } from '@/features/runtime/refreshRecords';

import { fetchInsight, type InsightFailure } from './fetchInsight';

export type InsightOutcome =
  | { status: 'answered'; log: InsightLog; isSaved: boolean; remainingCount: number | null }
  | InsightFailure;

export async function saveInsight(context: AppContext, log: InsightLog): Promise<void> {
  const validLog = validateRecord(insightLogSchema, log);
  await context.database.write(async (db) => {
    // An answer that arrives after "Delete all data" must not leave a record behind.
    if (await findProfile(db)) await insertInsightLog(db, validLog);
  });
  await refreshRecords(context, 'insights');
}

export async function deleteInsight(context: AppContext, id: string): Promise<void> {
  await context.database.write((db) => deleteInsightLogById(db, id));
  await refreshRecords(context, 'insights');
}

/**
 * Asks the server and saves its answer. It sends nothing without the user's consent, and never
 * rejects: an answer that cannot be saved is still returned.
 */
export async function requestInsight(
  context: AppContext,
  topic: InsightTopic,
  summary: InsightSummary,
): Promise<InsightOutcome | { status: 'consent_required' }> {
  if (!context.settingsStore.getState().hasInsightConsent) {
    return (await context.network.isOnline())
      ? { status: 'consent_required' }
      : { status: 'offline' };
  }
  const reply = await fetchInsight(context, { topic, ...summary });
  if (reply.status !== 'answered') return reply;

  const log: InsightLog = {
    id: context.idGenerator.createId(),
    topic,
    requestSummary: summary,
    response: reply.text,
    createdAt: context.clock.now().getTime(),
  };
  const isSaved = await saveInsight(context, log).then(
    () => true,
    () => false,
  );
  return { status: 'answered', log, isSaved, remainingCount: reply.remainingCount };
}
