import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { computePeriodChange, type DosePeriod } from '@/core/dosePeriods';
import { getMedicationName } from '@/core/records/medication';
import type { WeightPoint } from '@/core/records/metric';
import { AppText, Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { DividedList } from '@/design/List';
import { spacing } from '@/design/tokens';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { DoseBadge } from '@/features/shots/DoseBadge';
import { doseNouns } from '@/i18n/names';
import { pluralize } from '@/i18n/plural';
import { resultsText } from '@/i18n/results';

import type { Results } from './loadResults';

const text = resultsText.doses;

const PERIODS_PER_PAGE = 6;

function PeriodRow({ period, weights }: { period: DosePeriod; weights: WeightPoint[] }) {
  const formatter = useFormatter();
  const { weightUnit } = useProfile();
  const { medication, doseMg, shotCount, firstShotDate, lastShotDate } = period;
  const dates = formatter.formatDateRange({ from: firstShotDate, to: lastShotDate }, useToday());
  const change = computePeriodChange(period, weights);
  const weeklyChangeKg = change?.weeklyChangeKg ?? null;
  return (
    <Column accessible gap="xs" style={styles.period}>
      <Row wrap justify="space-between" style={styles.line}>
        <Row wrap style={styles.name}>
          <DoseBadge medicationId={medication.medicationId} doseMg={doseMg} />
          <AppText variant="bodyStrong">{getMedicationName(medication)}</AppText>
        </Row>
        {change ? (
          <AppText variant="heading">
            {formatter.formatWeightChange(change.changeKg, weightUnit)}
          </AppText>
        ) : (
          <Caption>{text.noResult}</Caption>
        )}
      </Row>
      <Row wrap justify="space-between" style={styles.line}>
        <Caption>{`${pluralize(shotCount, doseNouns[medication.form])} · ${dates}`}</Caption>
        {weeklyChangeKg !== null && (
          <Caption>
            {text.perWeek(formatter.formatWeightChange(weeklyChangeKg, weightUnit))}
          </Caption>
        )}
      </Row>
    </Column>
  );
}

export function DoseHistoryCard({ results: { dosePeriods, weights } }: { results: Results }) {
  const [visibleCount, setVisibleCount] = useState(PERIODS_PER_PAGE);
  return (
    <Card style={dosePeriods.length > 0 && styles.card}>
      <CardHeader title={text.title} />
      {dosePeriods.length === 0 ? (
        <Caption>{text.none}</Caption>
      ) : (
        <DividedList>
          {dosePeriods
            .slice(-visibleCount)
            .reverse()
            .map((period, index) => (
              <PeriodRow key={index} period={period} weights={weights} />
            ))}
        </DividedList>
      )}
      {dosePeriods.length > visibleCount && (
        <TextButton
          label={text.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PERIODS_PER_PAGE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.sm },
  period: { paddingVertical: 10 },
  line: { rowGap: 2 },
  name: { flexShrink: 1, rowGap: 2 },
});
