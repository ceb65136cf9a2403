import { DAYS_PER_WEEK } from '@/core/dates';
import type { GoalProgress } from '@/core/goalProgress';
import { AppText, Caption } from '@/design/AppText';
import { Column } from '@/design/layout';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { goalsText } from '@/i18n/goals';

const text = goalsText.projection;

const NO_DATE_TEXTS = {
  target_reached: { title: text.noDate, detail: text.reachedDetail },
  non_negative_slope: { title: text.noDate, detail: text.steadyDetail },
  exceeds_max_horizon: { title: text.beyondHorizon, detail: text.beyondHorizonDetail },
};

interface GoalProjectionTextProps {
  progress: GoalProgress;
  /** Adds the weekly rate from which the date follows. */
  showsPace?: boolean;
}

/** The projected date, or the reason that there is none. */
export function GoalProjectionText({ progress, showsPace = false }: GoalProjectionTextProps) {
  const { formatShortDate, formatWeightChange } = useFormatter();
  const { weightUnit } = useProfile();
  const today = useToday();
  const { projection, trend } = progress;

  if (projection.status !== 'projected') {
    const { title, detail } =
      projection.status === 'insufficient_data'
        ? {
            title: text.missingWeights(trend.missingWeightCount),
            detail: text.missingWeightsDetail,
          }
        : NO_DATE_TEXTS[projection.status];
    return (
      <Column gap="xs">
        <AppText variant="label">{title}</AppText>
        <Caption>{detail}</Caption>
      </Column>
    );
  }

  const weeklyChangeKg = (trend.slopeKgPerDay ?? 0) * DAYS_PER_WEEK;
  return (
    <Column gap="xs">
      <AppText tone="mutedText" style={{ fontSize: 15 }}>
        {text.datePrefix}
        <AppText variant="label">{formatShortDate(projection.date, today, 'longMonthDay')}</AppText>
        {text.dateSuffix}
      </AppText>
      {trend.isEarlyEstimate && <Caption>{text.earlyEstimate}</Caption>}
      {showsPace && <Caption>{text.pace(formatWeightChange(weeklyChangeKg, weightUnit))}</Caption>}
    </Column>
  );
}
