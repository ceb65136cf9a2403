import { memo } from 'react';

import { findEntryInstant } from '@/core/calendar';
import { toLocalTime } from '@/core/dates';
import type { MetricEntry } from '@/core/records/metric';
import { ListCard, ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import type { Formatter } from '@/i18n/formatter';
import { metricsText } from '@/i18n/metrics';

/** Returns the time at which `entry` was logged, or the reason that it has none. */
export function describeEntryTime({ formatClockTime }: Formatter, entry: MetricEntry): string {
  const instant = findEntryInstant(entry);
  if (instant) return formatClockTime(toLocalTime(instant));
  return entry.importId === null ? metricsText.addedLater : metricsText.imported;
}

interface MetricEntryListProps {
  entries: readonly MetricEntry[];
  onOpen: (id: string) => void;
}

export const MetricEntryList = memo(function MetricEntryList({
  entries,
  onOpen,
}: MetricEntryListProps) {
  const formatter = useFormatter();
  const profile = useProfile();
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          {...metricStyles[entry.type]}
          title={formatter.formatMetric(entry.type, entry.value, profile)}
          subtitle={describeEntryTime(formatter, entry)}
          onPress={() => onOpen(entry.id)}
        />
      ))}
    </ListCard>
  );
});
