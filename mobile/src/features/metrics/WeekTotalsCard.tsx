import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { MetricSummary } from '@/core/metricSummary';
import { getDisplayUnit } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { ProgressRing } from '@/design/ProgressRing';
import { QueryView } from '@/design/QueryView';
import { metricStyles } from '@/design/recordStyles';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useAppContext, useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

import { getWeekTotalsQuery, type WeekTotals } from './loadWeekTotals';

const RING_SIZE = 44;
/** Keeps each word within half the card. */
const MAX_FONT_SCALE = 1.4;

const text = metricsText.week;

function WeekTotal({ summary }: { summary: MetricSummary }) {
  const { type, total, periodTarget, dailyAverage, targetRatio } = summary;
  const { formatAmount, formatMetric } = useFormatter();
  const profile = useProfile();
  const { icon: MetricIcon, accent } = metricStyles[type];
  const { color, tint } = useTheme().accents[accent];
  const icon = <MetricIcon color={color} size={18} />;
  const unit = getDisplayUnit(type, profile);
  const totalText = formatMetric(type, total, profile);
  const comparisonText =
    periodTarget === null
      ? text.dailyAverage(formatAmount(dailyAverage ?? 0, unit))
      : metricsText.ofTarget(formatAmount(periodTarget, unit));
  return (
    <Row
      accessible
      role="group"
      aria-label={`${metricNames[type]}: ${totalText}, ${comparisonText}`}
      style={styles.total}
    >
      {targetRatio === null ? (
        <Row justify="center" style={[styles.disc, { backgroundColor: tint }]}>
          {icon}
        </Row>
      ) : (
        <ProgressRing fraction={targetRatio} size={RING_SIZE} accent={accent}>
          {icon}
        </ProgressRing>
      )}
      <Column fill>
        <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{metricNames[type]}</Caption>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {totalText}
        </AppText>
        <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{comparisonText}</Caption>
      </Column>
    </Row>
  );
}

function WeekTotalsContent({ summaries, elapsedDayCount }: WeekTotals) {
  const withTarget = summaries.filter((summary) => summary.dailyTarget !== null);
  const withoutTarget = summaries.filter((summary) => summary.dailyTarget === null);
  const hasTargets = withTarget.length > 0;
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
        <View style={styles.totals}>
          {[...withTarget, ...withoutTarget].map((summary) => (
            <WeekTotal key={summary.type} summary={summary} />
          ))}
        </View>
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
  const query = useRecordQuery(getWeekTotalsQuery(today, firstWeekday));
  return (
    <QueryView query={query} loadingHeight={150}>
      {(totals) => <WeekTotalsContent {...totals} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  detailsButton: { marginVertical: -10 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.gap },
  total: { width: '50%', paddingRight: spacing.xs },
  disc: { width: RING_SIZE, height: RING_SIZE, borderRadius: radius.pill },
});
