import { listDates, toEpochDay } from '@/core/dates';
import { Card } from '@/design/Card';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { ListCard, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { useTheme } from '@/design/useTheme';
import { WeightChangeBadge } from '@/features/metrics/WeightChangeBadge';
import { CardHeader } from '@/features/progress/CardHeader';
import { WEIGHT_FORM_ACTION } from '@/features/progress/logActions';
import { createWeightChartProps, toChartPoints } from '@/features/progress/weightChart';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { describeWeightChange } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';
import { weekText } from '@/i18n/week';

import type { Week } from './loadWeek';

const text = weekText.weight;

export function WeekWeightCard({ week }: { week: Week }) {
  const { range, isCurrent, weights, previousWeight } = week;
  const formatter = useFormatter();
  const { formatDate, formatWeight } = formatter;
  const { weightUnit } = useProfile();
  const { accents } = useTheme();
  const [firstWeight] = weights;
  const lastWeight = weights[weights.length - 1];

  if (!firstWeight || !lastWeight) {
    return (
      <ListCard>
        <ListRow
          {...metricStyles.weight}
          title={metricNames.weight}
          subtitle={weekText.noneLogged}
          onPress={isCurrent ? WEIGHT_FORM_ACTION.onPress : undefined}
        />
      </ListCard>
    );
  }

  const baseline = previousWeight ?? firstWeight;
  const hasChange = baseline !== lastWeight;
  const changeKg = lastWeight.weightKg - baseline.weightKg;
  const subtitle = hasChange
    ? text.baseline(
        formatWeight(baseline.weightKg, weightUnit),
        formatDate(baseline.date, 'monthDay'),
      )
    : text.loggedOn(formatDate(baseline.date, 'weekday'));
  const color = accents[metricStyles.weight.accent].color;
  return (
    <Card>
      <CardHeader
        {...metricStyles.weight}
        title={formatWeight(lastWeight.weightKg, weightUnit)}
        subtitle={subtitle}
        detail={
          hasChange && (
            <WeightChangeBadge {...describeWeightChange(formatter, changeKg, weightUnit)} />
          )
        }
      />
      {weights.length > 1 && (
        <TimeSeriesChart
          {...createWeightChartProps(formatter, weights, weightUnit)}
          segments={[{ points: toChartPoints(weights, weightUnit), color, isFilled: true }]}
          xDomain={{ min: toEpochDay(range.from), max: toEpochDay(range.to) }}
          ticks={listDates(range).map((date) => ({
            x: toEpochDay(date),
            label: formatDate(date, 'narrowWeekday'),
          }))}
          height={148}
        />
      )}
    </Card>
  );
}
