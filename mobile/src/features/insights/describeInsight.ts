import { findCatalogMedication } from '@/core/catalog/catalog';
import { toLocalDate, toLocalTime, type IsoDate } from '@/core/dates';
import type { InsightSummary, InsightTopic } from '@/core/records/insight';
import type { Formatter } from '@/i18n/formatter';
import { insightsText } from '@/i18n/insights';

const text = insightsText.summary;

export function describeMedication({ medication }: InsightSummary): string {
  if (medication === null) return text.noMedication;
  return findCatalogMedication(medication)?.name ?? text.otherMedication;
}

/** Returns null before the first dose. */
export function describeLastDose(summary: InsightSummary, formatter: Formatter): string | null {
  const { last_dose_mg: doseMg, days_since_dose: dayCount } = summary;
  if (doseMg === null || dayCount === null) return null;
  return `${formatter.formatDose(doseMg)}, ${insightsText.daysAgo(dayCount)}`;
}

export function describeSummary(summary: InsightSummary, formatter: Formatter): string {
  const lastDose = describeLastDose(summary, formatter) ?? text.noDose;
  return text.sentence(`${describeMedication(summary)}, ${lastDose}`, summary.side_effects.length);
}

export function getInsightTitle(topic: InsightTopic, summary: InsightSummary): string {
  return topic === 'after_dose' && summary.days_since_dose !== null
    ? insightsText.dayAfterDose(summary.days_since_dose)
    : insightsText.topicNames[topic];
}

export function describeInstant(epochMs: number, today: IsoDate, formatter: Formatter): string {
  const instant = new Date(epochMs);
  const date = formatter.formatRelativeDate(toLocalDate(instant), today);
  return `${date}, ${formatter.formatClockTime(toLocalTime(instant))}`;
}
