import { addDays, getTrailingRange, toLocalInstant, type IsoDate } from '@/core/dates';
import { buildInsightSummary } from '@/core/insightSummary';
import {
  INSIGHT_TOPICS,
  SUMMARY_DAY_COUNT,
  type InsightLog,
  type InsightSummary,
} from '@/core/records/insight';
import type { Db } from '@/db/database';
import { findNewestInsightLog } from '@/db/insightLogRepository';
import { findProfile } from '@/db/profileRepository';
import { listSideEffects } from '@/db/sideEffectRepository';
import { loadSchedule } from '@/features/schedule/loadSchedule';

export interface Insights {
  /** What a request would send now. */
  summary: InsightSummary;
  /** Each topic's newest answer of today, unless the summary has changed since. */
  currentLogs: InsightLog[];
}

export async function loadInsights(db: Db, today: IsoDate): Promise<Insights> {
  // Tomorrow is included for entries that were logged before travelling west.
  const range = { ...getTrailingRange(today, SUMMARY_DAY_COUNT), to: addDays(today, 1) };
  const summary = buildInsightSummary({
    medication: (await findProfile(db))?.medication ?? null,
    lastShot: (await loadSchedule(db))?.lastShot ?? null,
    sideEffects: await listSideEffects(db, range),
    today,
  });

  const currentLogs: InsightLog[] = [];
  for (const topic of INSIGHT_TOPICS) {
    const log = await findNewestInsightLog(db, topic, toLocalInstant(today, '00:00').getTime());
    if (log && JSON.stringify(log.requestSummary) === JSON.stringify(summary)) {
      currentLogs.push(log);
    }
  }
  return { summary, currentLogs };
}
