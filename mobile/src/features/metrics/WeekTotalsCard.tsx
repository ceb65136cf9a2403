import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import type { MetricSummary } from '@/core/metricSummary';
import { getDisplayUnit } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { ProgressRing } from '@/design/ProgressRing';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useAppContext, useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

import { loadWeekTotals, type WeekTotals } from './loadWeekTotals';

const text = metricsText.week;

function WeekTotal({ summary }: { summary: MetricSummary }) {
  const { type, total, periodTarget, dailyAverage, targetRatio } = summary;
  const { formatAmount, formatMetric } = useFormatter();
  const profile = useProfile();
  const { icon: MetricIcon, accent } = metricStyles[type];
  const { color } = useTheme().accents[accent];
  const totalText = formatMetric(type, total, profile);
  const comparisonText =
    periodTarget === null
      ? text.dailyAverage(formatAmount(dailyAverage ?? 0, getDisplayUnit(type, profile)))
      : metricsText.ofTarget(formatMetric(type, periodTarget, profile));
  return (
    <Row
      accessible
      role="group"
      aria-label={`${metricNames[type]}: ${totalText}, ${comparisonText}`}
      style={styles.total}
    >
      <ProgressRing fraction={targetRatio ?? 0} size={46} accent={accent}>
        <MetricIcon color={color} size={18} />
      </ProgressRing>
      <Column>
        <Caption>{metricNames[type]}</Caption>
        <AppText variant="label" maxFontSizeMultiplier={1.6}>
          {totalText}
        </AppText>
        <Caption maxFontSizeMultiplier={1.6}>{comparisonText}</Caption>
      </Column>
    </Row>
  );
}

function WeekTotalsContent({ summaries, elapsedDayCount }: WeekTotals) {
  const hasTargets = summaries.some((summary) => summary.dailyTarget !== null);
  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <AppText variant="heading" role="heading">
            {text.title}
          </AppText>
          {hasTargets && <Caption>{text.againstTargets(elapsedDayCount)}</Caption>}
          {summaries.length === 0 && <Caption>{text.empty}</Caption>}
        </Column>
        {summaries.length > 0 && (
          <TextButton
            label={text.details}
            accessibilityLabel={text.detailsLabel}
            onPress={() => router.navigate('/progress?section=week')}
            style={styles.detailsButton}
          />
        )}
      </Row>
      {summaries.length > 0 && (
        <Row wrap style={styles.totals}>
          {summaries.map((summary) => (
            <WeekTotal key={summary.type} summary={summary} />
          ))}
        </Row>
      )}
      {!hasTargets && (
        <Button
          label={text.setTargets}
          variant="secondary"
          isCompact
          onPress={() => router.push('/goals')}
        />
      )}
    </Card>
  );
}

/** Each metric's total for this week, against its daily target times the days elapsed. */
export function WeekTotalsCard() {
  const { firstWeekday } = useAppContext().locale;
  const today = useToday();
  const query = useRecordQuery({
    key: ['weekTotals', today, firstWeekday],
    recordKinds: ['metrics', 'goal'],
    load: (db) => loadWeekTotals(db, today, firstWeekday),
  });
  return <QueryView query={query}>{(totals) => <WeekTotalsContent {...totals} />}</QueryView>;
}

const styles = StyleSheet.create({
  detailsButton: { marginVertical: -10 },
  totals: { columnGap: 0, rowGap: spacing.gap },
  total: { minWidth: '50%', paddingRight: spacing.xs },
});
