import { MAX_SEVERITY } from '@/core/records/sideEffect';
import type { WeekSeverity } from '@/core/weeklySeverity';
import { Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { BarChart } from '@/design/charts/BarChart';
import { sideEffectStyle } from '@/design/recordStyles';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter } from '@/features/runtime/useAppContext';
import { resultsText } from '@/i18n/results';

const text = resultsText.severity;

const SEVERITY_TICKS = [1, 3, MAX_SEVERITY];
const WEEKS_PER_LABEL = 3;

export function SeverityCard({ weeks }: { weeks: readonly WeekSeverity[] }) {
  const { formatDate, formatNumber } = useFormatter();
  const bars = weeks.map(({ range, averageSeverity, entryCount }, index) => {
    const date = formatDate(range.from, 'monthDay');
    const result =
      averageSeverity === null
        ? text.noEntries
        : text.describeWeek(formatNumber(averageSeverity), entryCount);
    return {
      value: averageSeverity,
      label: index % WEEKS_PER_LABEL === 1 ? date : undefined,
      description: `${text.weekOf(date)}: ${result}`,
    };
  });
  return (
    <Card>
      <CardHeader title={text.title} detail={text.period(weeks.length)} />
      {weeks.some(({ entryCount }) => entryCount > 0) ? (
        <BarChart
          title={text.chartSummary}
          bars={bars}
          accent={sideEffectStyle.accent}
          ticks={SEVERITY_TICKS}
          formatValue={formatNumber}
          caption={text.explanation}
          height={124}
        />
      ) : (
        <Caption>{text.none}</Caption>
      )}
    </Card>
  );
}
