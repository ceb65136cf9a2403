import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { INSIGHT_TOPICS, type InsightSummary, type InsightTopic } from '@/core/records/insight';
import { Button } from '@/design/Button';
import { ChipGroup } from '@/design/Chip';
import { IconButton } from '@/design/IconButton';
import { QueryView } from '@/design/QueryView';
import { Screen } from '@/design/Screen';
import { screenContentStyle } from '@/design/ScreenFrame';
import { spacing } from '@/design/tokens';
import { Footnote } from '@/features/library/Footnote';
import { useExclusiveMutation } from '@/features/plus/useExclusiveMutation';
import { useAppContext, useSetting, useToday } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { UrgentBanner } from '@/features/sideEffects/UrgentBanner';
import { commonText } from '@/i18n/common';
import { insightsText } from '@/i18n/insights';

import { ConsentSheet } from './ConsentSheet';
import { requestInsight, type InsightOutcome } from './insightOperations';
import { loadInsights } from './loadInsights';
import { SummaryCard } from './SummaryCard';
import { TopicPanel } from './TopicPanel';

const TOPIC_OPTIONS = INSIGHT_TOPICS.map((value) => ({
  value,
  label: insightsText.topicNames[value],
}));

function getButtonLabel(outcome: InsightOutcome | undefined, hasSavedLog: boolean): string {
  if (outcome && outcome.status !== 'answered') return commonText.retry;
  return hasSavedLog ? insightsText.askAgain : insightsText.ask;
}

export function InsightsScreen() {
  const context = useAppContext();
  const today = useToday();
  const hasConsent = useSetting('hasInsightConsent');
  const scrollViewRef = useRef<ScrollView>(null);
  const [topic, setTopic] = useState<InsightTopic>('after_dose');
  const query = useRecordQuery({
    key: ['insights', today],
    recordKinds: ['profile', 'shots', 'sideEffects', 'insights'],
    load: (db) => loadInsights(db, today),
  });
  const request = useExclusiveMutation(
    (variables: { topic: InsightTopic; summary: InsightSummary }) =>
      requestInsight(context, variables.topic, variables.summary),
  );

  const insights = query.data;
  const isRequestedTopic = request.variables?.topic === topic;
  const result = isRequestedTopic ? request.data : undefined;
  const outcome = result?.status === 'consent_required' ? undefined : result;
  const savedLog = insights?.currentLogs.find((log) => log.topic === topic);

  function askForInsight(summary: InsightSummary): void {
    // The urgent banner and a failure appear at the top, above a long answer.
    scrollViewRef.current?.scrollTo({ y: 0 });
    request.mutate({ topic, summary });
  }

  return (
    <Screen
      isScrollable={false}
      title={insightsText.title}
      actions={
        <IconButton
          icon={History}
          label={insightsText.history.title}
          onPress={() => router.navigate('/insights/history')}
        />
      }
      footer={
        insights && (
          <Button
            label={getButtonLabel(outcome, savedLog !== undefined)}
            variant={savedLog ? 'secondary' : 'primary'}
            isBusy={request.isPending}
            onPress={() => askForInsight(insights.summary)}
          />
        )
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={screenContentStyle}>
        <ChipGroup
          label={insightsText.topic}
          options={TOPIC_OPTIONS}
          value={topic}
          onChange={setTopic}
          chipStyle={{ flexGrow: 1, paddingHorizontal: spacing.sm }}
        />
        <UrgentBanner />
        <QueryView query={query} loadingHeight={320}>
          {({ summary }) => (
            <>
              <SummaryCard topic={topic} summary={summary} />
              <TopicPanel
                topic={topic}
                summary={summary}
                savedLog={savedLog}
                outcome={outcome}
                isWriting={hasConsent && isRequestedTopic && request.isPending}
              />
              {result?.status === 'consent_required' && (
                <ConsentSheet
                  topic={topic}
                  summary={summary}
                  onConsent={() => askForInsight(summary)}
                  onClose={request.reset}
                />
              )}
            </>
          )}
        </QueryView>
        <Footnote text={insightsText.standingNote} />
      </ScrollView>
    </Screen>
  );
}
