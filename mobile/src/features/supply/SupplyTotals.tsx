import Package from 'lucide-react-native/icons/package';

import { getSupplyStatus } from '@/core/supplyUsage';
import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { useTheme } from '@/design/useTheme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { doseNouns } from '@/i18n/names';
import { supplyText } from '@/i18n/supply';

import type { SupplySummary } from './loadSupplyOverview';

/** The doses left of the current medication and when they run out. */
export function SupplyTotals({ summary }: { summary: SupplySummary }) {
  const { formatDate } = useFormatter();
  const { accents } = useTheme();
  const today = useToday();
  const { medication, usages, remainingCount, runOutDate, refillDate } = summary;
  const needsRefill = remainingCount === 0 || (refillDate !== null && refillDate <= today);
  const hasExpiredSupply = usages.some((usage) => getSupplyStatus(usage, today) === 'expired');

  return (
    <>
      <Row gap="gap">
        <IconBadge icon={Package} accent={needsRefill ? 'amber' : 'teal'} />
        <Column fill>
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <AppText variant="heading">
              {supplyText.remaining(remainingCount, doseNouns[medication.form])}
            </AppText>
            {needsRefill && <Badge label={supplyText.refillSoon} accent="amber" />}
          </Row>
          <Caption>
            {runOutDate
              ? supplyText.runOut(formatDate(runOutDate, 'weekdayMonthDay'))
              : supplyText.noRunOut}
          </Caption>
        </Column>
      </Row>
      {hasExpiredSupply && (
        <Caption color={accents.amber.color}>{supplyText.expiredWarning}</Caption>
      )}
    </>
  );
}
