import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { resolveLabel } from '@/core/labels';
import type { InsightLog, InsightSummary } from '@/core/records/insight';
import { AppText, Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Divider, Row } from '@/design/layout';
import { ListCard } from '@/design/List';
import { Sheet } from '@/design/Sheet';
import { spacing } from '@/design/tokens';
import { LinkRow } from '@/features/library/LinkRow';
import { MarkdownText } from '@/features/library/MarkdownText';
import { SectionCard } from '@/features/library/SectionCard';
import { insightsText } from '@/i18n/insights';

import { describeMedication, getInsightTitle } from './describeInsight';
import { topicStyles } from './topicStyles';

function SourcesSheet({ summary, onClose }: { summary: InsightSummary; onClose: () => void }) {
  const text = insightsText.sources;
  const labelSource = summary.medication ? resolveLabel(summary.medication, null)?.source : null;
  return (
    <Sheet title={text.title} onClose={onClose}>
      <AppText>{labelSource ? text.message : text.messageWithoutLabel}</AppText>
      <ListCard>
        {labelSource && (
          <LinkRow
            title={text.label(describeMedication(summary))}
            subtitle={labelSource.name}
            url={labelSource.url}
          />
        )}
        {text.references.map(({ title, publisher, url }) => (
          <LinkRow key={url} title={title} subtitle={publisher} url={url} />
        ))}
      </ListCard>
    </Sheet>
  );
}

interface AnswerCardProps {
  log: InsightLog;
  /** The number of requests left today, when the server has just reported it. */
  remainingCount?: number | null;
}

export function AnswerCard({ log, remainingCount = null }: AnswerCardProps) {
  const [areSourcesOpen, setSourcesOpen] = useState(false);
  return (
    <SectionCard {...topicStyles[log.topic]} title={getInsightTitle(log.topic, log.requestSummary)}>
      <MarkdownText text={log.response} />
      <Divider />
      <Row wrap justify="space-between" style={styles.footer}>
        <Caption>
          {insightsText.writtenByAi}
          {remainingCount !== null && ` · ${insightsText.remaining(remainingCount)}`}
        </Caption>
        <TextButton label={insightsText.sources.title} onPress={() => setSourcesOpen(true)} />
      </Row>
      {areSourcesOpen && (
        <SourcesSheet summary={log.requestSummary} onClose={() => setSourcesOpen(false)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -spacing.sm, rowGap: 0 },
});
