import { ActivityIndicator, StyleSheet } from 'react-native';

import type { InsightLog, InsightSummary, InsightTopic } from '@/core/records/insight';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { Column } from '@/design/layout';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { insightsText } from '@/i18n/insights';

import { AnswerCard } from './AnswerCard';
import { getInsightTitle } from './describeInsight';
import { FailureBanner } from './FailureBanner';
import type { InsightOutcome } from './insightOperations';
import { topicStyles } from './topicStyles';

function WritingCard() {
  const { colors } = useTheme();
  return (
    <Card aria-live="polite" style={styles.writing}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText variant="heading" align="center">
        {insightsText.writing}
      </AppText>
      <Caption align="center">{insightsText.writingDetail}</Caption>
    </Card>
  );
}

interface TopicPanelProps {
  topic: InsightTopic;
  summary: InsightSummary;
  savedLog: InsightLog | undefined;
  /** The result of this screen's last request, if it was on `topic`. */
  outcome: InsightOutcome | undefined;
  isWriting: boolean;
}

/** A failed request leaves the topic's saved answer on screen. */
export function TopicPanel({ topic, summary, savedLog, outcome, isWriting }: TopicPanelProps) {
  if (isWriting) return <WritingCard />;
  const answer = outcome?.status === 'answered' ? outcome : null;
  const unsavedLog = answer && !answer.isSaved ? answer.log : null;
  const log = unsavedLog ?? savedLog;
  return (
    <Column gap="gap" aria-live="polite">
      {outcome && outcome.status !== 'answered' && <FailureBanner failure={outcome} />}
      {unsavedLog && <Banner tone="warning" message={insightsText.notSaved} />}
      {log ? (
        <AnswerCard log={log} remainingCount={answer?.remainingCount} />
      ) : (
        <EmptyState
          {...topicStyles[topic]}
          title={getInsightTitle(topic, summary)}
          message={insightsText.topicDescriptions[topic]}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  writing: {
    paddingVertical: spacing.xl,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
