import type { ReactNode } from 'react';

import type { InsightSummary, InsightTopic } from '@/core/records/insight';
import { AppText, Caption } from '@/design/AppText';
import { Sheet } from '@/design/Sheet';
import { insightsText } from '@/i18n/insights';

import { SummaryDetails } from './SummaryDetails';

interface SummarySheetProps {
  title: string;
  topic: InsightTopic;
  summary: InsightSummary;
  onClose: () => void;
  /** Buttons below the explanation. */
  children: ReactNode;
}

/** Shows what a request sends, who receives it, and how requests are counted. */
export function SummarySheet({ title, topic, summary, onClose, children }: SummarySheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{insightsText.consent.purpose}</AppText>
      <SummaryDetails topic={topic} summary={summary} />
      <Caption>{insightsText.consent.token}</Caption>
      {children}
    </Sheet>
  );
}
