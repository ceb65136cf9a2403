import { listDates, toEpochDay } from '@/core/dates';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { ListCard, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { useTheme } from '@/design/useTheme';
import { CardHeader } from '@/features/progress/CardHeader';
import { WEIGHT_FORM_ACTION } from '@/features/progress/logActions';
import { createWeightChartProps, toChartPoints } from '@/features/progress/weightChart';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { describeWeightChange } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';
import { weekText } from '@/i18n/week';

import type { Week } from './loadWeek';

const text = weekText.weight;

export function WeekWeightCard({ week: { range, weights, previousWeight } }: { week: Week }) {
  const formatter = useFormatter();
  const { formatDate, formatWeight } = formatter;
  const { weightUnit } = useProfile();
  const { accents } = useTheme();
  const isCurrentWeek = useToday() <= range.to;
  const [firstWeight] = weights;
  const lastWeight = weights[weights.length - 1];

  if (!firstWeight || !lastWeight) {
    return (
      <ListCard>
        <ListRow
          {...metricStyles.weight}
          title={metricNames.weight}
          subtitle={weekText.noneLogged}
          onPress={isCurrentWeek ? WEIGHT_FORM_ACTION.onPress : undefined}
        />
      </ListCard>
    );
  }

  const baseline = previousWeight ?? firstWeight;
  const change = describeWeightChange(
    formatter,
    lastWeight.weightKg - baseline.weightKg,
    weightUnit,
  );
  const hasChange = baseline !== lastWeight;
  const describeWeekday = hasChange ? text.sinceDay : text.loggedOn;
  const color = accents[metricStyles.weight.accent].color;
  return (
    <Card>
      <CardHeader
        {...metricStyles.weight}
        title={formatWeight(lastWeight.weightKg, weightUnit)}
        subtitle={
          previousWeight
            ? text.sinceWeekBefore
            : describeWeekday(formatDate(baseline.date, 'weekday'))
        }
        detail={
          hasChange && (
            <Badge label={change.label} accent={change.direction === 'down' ? 'green' : 'slate'} />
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
