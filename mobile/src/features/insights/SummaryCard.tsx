import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import type { InsightSummary, InsightTopic } from '@/core/records/insight';
import { AppText, Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { TouchableCard } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { useTheme } from '@/design/useTheme';
import { runAction } from '@/features/runtime/actions';
import { useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { insightsText } from '@/i18n/insights';

import { describeSummary } from './describeInsight';
import { SummarySheet } from './SummarySheet';

/** Says what a request sends. It opens the full list, where consent can be withdrawn. */
export function SummaryCard({ topic, summary }: { topic: InsightTopic; summary: InsightSummary }) {
  const context = useAppContext();
  const { colors } = useTheme();
  const hasConsent = useSetting('hasInsightConsent');
  const [isSheetOpen, setSheetOpen] = useState(false);

  function withdrawConsent(): void {
    setSheetOpen(false);
    runAction(context, async () => {
      await context.settingsStore.getState().updateSettings({ hasInsightConsent: false });
      context.showToast({ message: insightsText.consent.withdrawn });
    });
  }

  return (
    <>
      <TouchableCard onPress={() => setSheetOpen(true)}>
        <Row gap="gap" align="flex-start">
          <IconBadge icon={ShieldCheck} accent="green" />
          <Column fill>
            <Row justify="space-between">
              <AppText variant="label">{insightsText.summary.title}</AppText>
              <ChevronRight color={colors.mutedText} size={18} />
            </Row>
            <Caption>{describeSummary(summary, context.formatter)}</Caption>
          </Column>
        </Row>
      </TouchableCard>
      {isSheetOpen && (
        <SummarySheet
          title={insightsText.summary.title}
          topic={topic}
          summary={summary}
          onClose={() => setSheetOpen(false)}
        >
          {hasConsent && (
            <Button
              variant="secondary"
              label={insightsText.consent.withdraw}
              onPress={withdrawConsent}
            />
          )}
        </SummarySheet>
      )}
    </>
  );
}
