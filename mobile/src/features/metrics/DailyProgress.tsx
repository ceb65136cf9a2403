import type { DailyMetricType } from '@/core/records/metric';
import { getDisplayUnit } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { Column } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { metricStyles } from '@/design/recordStyles';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';

/** Amounts are in the stored unit of `type`. */
interface DailyProgressProps {
  type: DailyMetricType;
  total: number;
  dailyTarget: number | null;
}

/** A day's total, with its target and a bar when there is a target. */
export function DailyProgress({ type, total, dailyTarget }: DailyProgressProps) {
  const { formatAmount } = useFormatter();
  const unit = getDisplayUnit(type, useProfile());
  return (
    <Column gap="sm">
      <AppText variant="title">
        {formatAmount(total, unit)}
        <Caption maxFontSizeMultiplier={1.5}>
          {dailyTarget === null ? ` ${unit}` : ` / ${formatAmount(dailyTarget, unit)} ${unit}`}
        </Caption>
      </AppText>
      {dailyTarget !== null && (
        <ProgressBar fraction={total / dailyTarget} accent={metricStyles[type].accent} />
      )}
    </Column>
  );
}
