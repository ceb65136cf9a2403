import type { InsightSummary, InsightTopic } from '@/core/records/insight';
import { Button, TextButton } from '@/design/Button';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { insightsText } from '@/i18n/insights';

import { SummarySheet } from './SummarySheet';

interface ConsentSheetProps {
  topic: InsightTopic;
  summary: InsightSummary;
  /** Called after `onClose`, once the consent is stored. */
  onConsent: () => void;
  onClose: () => void;
}

export function ConsentSheet({ topic, summary, onConsent, onClose }: ConsentSheetProps) {
  const context = useAppContext();
  const text = insightsText.consent;

  async function grantConsent(): Promise<void> {
    onClose();
    await context.settingsStore.getState().updateSettings({ hasInsightConsent: true });
    onConsent();
  }

  return (
    <SummarySheet title={text.title} topic={topic} summary={summary} onClose={onClose}>
      <Button label={text.agree} onPress={() => runAction(context, grantConsent)} />
      <TextButton label={text.decline} onPress={onClose} />
    </SummarySheet>
  );
}
