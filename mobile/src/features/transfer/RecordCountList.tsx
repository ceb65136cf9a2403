import Utensils from 'lucide-react-native/icons/utensils';

import { DividedList, ListRow } from '@/design/List';
import {
  doseStyles,
  metricStyles,
  photoStyle,
  sideEffectStyle,
  type RecordStyle,
} from '@/design/recordStyles';
import { useFormatter } from '@/features/runtime/useAppContext';
import { transferText } from '@/i18n/transfer';

type CountName = keyof typeof transferText.countTitles;
type Counts = Partial<Record<CountName, number>>;

const COUNT_ROWS: [CountName, RecordStyle][] = [
  ['shots', doseStyles.injection],
  ['metrics', metricStyles.weight],
  ['weights', metricStyles.weight],
  ['otherMetrics', { icon: Utensils, accent: 'orange' }],
  ['sideEffects', sideEffectStyle],
  ['photos', photoStyle],
];

interface RecordCountListProps {
  counts: Counts;
  /** The records that `counts` would replace. */
  currentCounts?: Counts;
}

/** One row for each kind of record of which either argument counts at least one. */
export function RecordCountList({ counts, currentCounts }: RecordCountListProps) {
  const { formatNumber } = useFormatter();
  return (
    <DividedList>
      {COUNT_ROWS.filter(([name]) => counts[name] || currentCounts?.[name]).map(([name, style]) => (
        <ListRow
          key={name}
          {...style}
          title={transferText.countTitles[name]}
          subtitle={
            currentCounts && transferText.currentCount(formatNumber(currentCounts[name] ?? 0))
          }
          value={formatNumber(counts[name] ?? 0)}
        />
      ))}
    </DividedList>
  );
}
