import { fromStoredValue, getDisplayUnit } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { BarChart } from '@/design/charts/BarChart';
import { metricStyles } from '@/design/recordStyles';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { metricNames } from '@/i18n/names';
import { weekText } from '@/i18n/week';

import type { WeekMetric } from './loadWeek';

const text = weekText.metrics;

export function WeekMetricCard({ metric }: { metric: WeekMetric }) {
  const { formatAmount, formatDate, formatMetric, formatNumber } = useFormatter();
  const profile = useProfile();
  const { type, days, total, dailyAverage, dailyTarget, periodTarget } = metric;
  const name = metricNames[type];
  const unit = getDisplayUnit(type, profile);

  function formatValue(storedValue: number): string {
    return formatMetric(type, storedValue, profile);
  }

  function describeChange(): string | undefined {
    if (dailyAverage === null || metric.previousDailyAverage === null) return undefined;
    const change = dailyAverage - metric.previousDailyAverage;
    const amount = formatValue(Math.abs(change));
    return amount === formatValue(0) ? text.unchanged : text.change(amount, change > 0);
  }

  const totalText =
    dailyTarget === null || periodTarget === null
      ? text.total(formatValue(total))
      : text.totalOfTarget(
          formatAmount(total, unit),
          formatValue(periodTarget),
          formatValue(dailyTarget),
        );
  return (
    <Card>
      <CardHeader
        {...metricStyles[type]}
        title={name}
        detail={
          dailyAverage === null ? (
            weekText.noneLogged
          ) : (
            <AppText variant="heading">
              {formatValue(dailyAverage)} <Caption>{text.dailyAverage}</Caption>
            </AppText>
          )
        }
      />
      {dailyAverage !== null && (
        <BarChart
          title={text.chartSummary(name)}
          accent={metricStyles[type].accent}
          bars={days.map(({ date, total: dayTotal }) => ({
            value: dayTotal === null ? null : fromStoredValue(dayTotal, unit),
            label: formatDate(date, 'narrowWeekday'),
            description: `${formatDate(date, 'weekday')}: ${
              dayTotal === null ? text.notLogged : formatValue(dayTotal)
            }`,
          }))}
          target={dailyTarget === null ? null : fromStoredValue(dailyTarget, unit)}
          formatValue={formatNumber}
          caption={totalText}
          footnote={describeChange()}
          height={100}
        />
      )}
    </Card>
  );
}
