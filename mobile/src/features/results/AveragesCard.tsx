import type { MetricSummary } from '@/core/metricSummary';
import { getDisplayUnit } from '@/core/units';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { DividedList, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { spacing } from '@/design/tokens';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { metricNames } from '@/i18n/names';
import { resultsText } from '@/i18n/results';

import { AVERAGE_DAY_COUNT } from './loadResults';

const text = resultsText.averages;

export function AveragesCard({ metrics }: { metrics: readonly MetricSummary[] }) {
  const { formatAmount, formatMetric } = useFormatter();
  const profile = useProfile();
  return (
    <Card style={metrics.length > 0 && { gap: spacing.xs, paddingBottom: spacing.sm }}>
      <CardHeader title={text.title} detail={text.period(AVERAGE_DAY_COUNT)} />
      {metrics.length === 0 ? (
        <Caption>{text.none}</Caption>
      ) : (
        <DividedList>
          {metrics.map(({ type, dailyAverage, dailyTarget, loggedDayCount }) => (
            <ListRow
              key={type}
              {...metricStyles[type]}
              title={metricNames[type]}
              subtitle={text.describeBasis(
                loggedDayCount,
                dailyTarget === null
                  ? null
                  : formatAmount(dailyTarget, getDisplayUnit(type, profile)),
              )}
              value={formatMetric(type, dailyAverage ?? 0, profile)}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}
