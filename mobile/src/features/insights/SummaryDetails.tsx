import type { InsightSummary, InsightTopic } from '@/core/records/insight';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { useFormatter } from '@/features/runtime/useAppContext';
import { insightsText } from '@/i18n/insights';
import { getSideEffectName } from '@/i18n/names';

import { describeLastDose, describeMedication } from './describeInsight';

const text = insightsText.summary;

interface SummaryDetailsProps {
  topic: InsightTopic;
  summary: InsightSummary;
}

/** Lists every value of a request. */
export function SummaryDetails({ topic, summary }: SummaryDetailsProps) {
  const formatter = useFormatter();
  const sideEffectLines = summary.side_effects.map(({ kind, severity, days_ago: daysAgo }) => {
    const name = kind === 'other' ? text.otherSideEffect : getSideEffectName(kind);
    return text.sideEffect(name, severity, insightsText.daysAgo(daysAgo));
  });
  const fields = [
    [insightsText.topic, insightsText.topicNames[topic]],
    [text.medication, describeMedication(summary)],
    [text.lastDose, describeLastDose(summary, formatter) ?? text.none],
    [text.sideEffects, ...(sideEffectLines.length > 0 ? sideEffectLines : [text.none])],
  ];
  return (
    <Card>
      {fields.map(([label, ...values]) => (
        <Column key={label} accessible>
          <Caption>{label}</Caption>
          <Column gap="sm">
            {values.map((value, index) => (
              <AppText key={index} variant="bodyStrong">
                {value}
              </AppText>
            ))}
          </Column>
        </Column>
      ))}
    </Card>
  );
}
