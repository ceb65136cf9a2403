import Utensils from 'lucide-react-native/icons/utensils';

import type { RecordCounts } from '@/core/import/importSummary';
import { DividedList, ListRow } from '@/design/List';
import { doseStyles, metricStyles, sideEffectStyle, type RecordStyle } from '@/design/recordStyles';
import { useFormatter } from '@/features/runtime/useAppContext';
import { importText } from '@/i18n/import';

const COUNT_ROWS: (RecordStyle & { countName: keyof RecordCounts; title: string })[] = [
  { countName: 'shotCount', title: importText.counts.shots, ...doseStyles.injection },
  { countName: 'weightCount', title: importText.counts.weights, ...metricStyles.weight },
  {
    countName: 'otherMetricCount',
    title: importText.counts.otherMetrics,
    icon: Utensils,
    accent: 'orange',
  },
  { countName: 'sideEffectCount', title: importText.counts.sideEffects, ...sideEffectStyle },
];

/** One row for each kind of record that `counts` has. */
export function RecordCountList({ counts }: { counts: RecordCounts }) {
  const { formatNumber } = useFormatter();
  return (
    <DividedList>
      {COUNT_ROWS.filter(({ countName }) => counts[countName] > 0).map(({ countName, ...row }) => (
        <ListRow key={countName} {...row} value={formatNumber(counts[countName])} />
      ))}
    </DividedList>
  );
}
