import { useState } from 'react';

import type { MetricGroup } from '@/core/calendar';
import type { WeightPoint } from '@/core/records/metric';
import { ListRow } from '@/design/List';
import { metricStyles } from '@/design/recordStyles';
import { Sheet } from '@/design/Sheet';
import { describeEntryTime, MetricEntryList } from '@/features/metrics/MetricEntryList';
import { openMetricEntry } from '@/features/metrics/openMetricEntry';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { calendarText } from '@/i18n/calendar';
import { describeWeightChange, formatEarlierDate, metricsText } from '@/i18n/metrics';
import { metricNames } from '@/i18n/names';

interface MetricGroupRowProps {
  group: MetricGroup;
  precedingWeight: WeightPoint | null;
}

/** A metric's total for a day. It opens the only entry, or a sheet that lists several. */
export function MetricGroupRow({ group, precedingWeight }: MetricGroupRowProps) {
  const { type, total, entries } = group;
  const [firstEntry] = entries;
  const formatter = useFormatter();
  const profile = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const totalText = formatter.formatMetric(type, total, profile);

  function getSubtitle(): string {
    if (entries.length > 1) return calendarText.entryCount(entries.length);
    if (type !== 'weight' || !precedingWeight) return describeEntryTime(formatter, firstEntry);
    const changeKg = total - precedingWeight.weightKg;
    return metricsText.weight.since(
      describeWeightChange(formatter, changeKg, profile.weightUnit).label,
      formatEarlierDate(formatter, precedingWeight.date, firstEntry.date),
    );
  }

  function openEntry(id: string): void {
    setIsSheetOpen(false);
    openMetricEntry(id);
  }

  return (
    <>
      <ListRow
        {...metricStyles[type]}
        title={metricNames[type]}
        subtitle={getSubtitle()}
        value={totalText}
        onPress={() => (entries.length > 1 ? setIsSheetOpen(true) : openEntry(firstEntry.id))}
      />
      {isSheetOpen && (
        <Sheet title={`${metricNames[type]} · ${totalText}`} onClose={() => setIsSheetOpen(false)}>
          <MetricEntryList entries={entries} onOpen={openEntry} />
        </Sheet>
      )}
    </>
  );
}
