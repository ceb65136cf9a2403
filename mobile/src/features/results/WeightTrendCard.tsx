import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState } from 'react';

import type { ChartPoint } from '@/core/chart/scale';
import { findSegmentAt } from '@/core/chart/timeSeriesLayout';
import { ALL_DATES } from '@/core/dates';
import { splitWeightsByPeriod, type DosePeriod } from '@/core/dosePeriods';
import { addMonths } from '@/core/months';
import type { WeightPoint } from '@/core/records/metric';
import { fromStoredValue, getScalarWeightUnit } from '@/core/units';
import { computeWeightChange, type WeightChange } from '@/core/weightChange';
import { AppText, Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { EmptyState } from '@/design/EmptyState';
import { Column } from '@/design/layout';
import { getDoseAccentName } from '@/design/recordStyles';
import { SegmentedControl } from '@/design/SegmentedControl';
import { useTheme } from '@/design/useTheme';
import { WEIGHT_FORM_ACTION } from '@/features/progress/logActions';
import { StatRow } from '@/features/progress/StatRow';
import { createWeightChartProps, toChartPoints } from '@/features/progress/weightChart';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { resultsText } from '@/i18n/results';

import type { Results } from './loadResults';

const text = resultsText.weight;

const CHART_HEIGHT = 204;
const RANGES = ['month', 'quarter', 'year', 'all'] as const;
const RANGE_OPTIONS = RANGES.map((value) => ({ value, ...text.ranges[value] }));
const RANGE_MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

function ChangeStats({ label, change }: { label: string; change: WeightChange | null }) {
  const { formatSignedNumber } = useFormatter();
  const unit = getScalarWeightUnit(useProfile().weightUnit);

  function formatChange(changeKg: number | null = null): string | null {
    return changeKg === null ? null : formatSignedNumber(fromStoredValue(changeKg, unit));
  }

  return (
    <StatRow
      stats={[
        { label, value: formatChange(change?.changeKg), unit },
        { label: text.percent, value: change && formatSignedNumber(change.percent), unit: '%' },
        { label: text.perWeek, value: formatChange(change?.weeklyChangeKg), unit },
      ]}
    />
  );
}

function DoseChart({ weights, periods }: { weights: WeightPoint[]; periods: DosePeriod[] }) {
  const formatter = useFormatter();
  const { weightUnit } = useProfile();
  const { accents } = useTheme();
  const segments = useMemo(
    () =>
      splitWeightsByPeriod(weights, periods).map(({ period, weights: periodWeights }) => {
        const accent = period
          ? getDoseAccentName(period.medication.medicationId, period.doseMg)
          : 'blue';
        return {
          points: toChartPoints(periodWeights, weightUnit),
          color: accents[accent].color,
          isFilled: true,
          label: period ? formatter.formatDose(period.doseMg) : undefined,
        };
      }),
    [weights, periods, weightUnit, accents, formatter],
  );
  const chartProps = createWeightChartProps(formatter, weights, weightUnit);

  function describePoint(point: ChartPoint) {
    const { title, detail } = chartProps.describePoint(point);
    const dose = findSegmentAt(segments, point.x)?.label;
    return { title, detail: dose ? `${detail} · ${dose}` : detail };
  }

  return (
    <TimeSeriesChart
      {...chartProps}
      segments={segments}
      describePoint={describePoint}
      height={CHART_HEIGHT}
    />
  );
}

export function WeightTrendCard({ results }: { results: Results }) {
  const today = useToday();
  const [range, setRange] = useState<(typeof RANGES)[number]>('all');
  const from = range === 'all' ? ALL_DATES.from : addMonths(today, -RANGE_MONTH_COUNTS[range]);
  const weights = useMemo(
    () => results.weights.filter(({ date }) => date >= from),
    [results.weights, from],
  );
  if (results.weights.length === 0) {
    return <EmptyState icon={ChartLine} {...text.empty} action={WEIGHT_FORM_ACTION} />;
  }
  const change = computeWeightChange(weights, range === 'all' ? results.startWeightKg : null);
  return (
    <Card>
      <ChangeStats label={range === 'all' ? text.totalChange : text.change} change={change} />
      {!change && weights.length === 1 && <Caption>{text.singleWeight}</Caption>}
      {weights.length > 0 ? (
        <DoseChart key={range} weights={weights} periods={results.dosePeriods} />
      ) : (
        <Column gap="gap" align="center" justify="center" style={{ minHeight: CHART_HEIGHT }}>
          <AppText tone="mutedText" align="center">
            {text.emptyRange}
          </AppText>
          <Button {...WEIGHT_FORM_ACTION} variant="secondary" isCompact />
        </Column>
      )}
      <SegmentedControl
        label={text.rangeLabel}
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
    </Card>
  );
}
