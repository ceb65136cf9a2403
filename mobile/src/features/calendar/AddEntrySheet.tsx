import { router } from 'expo-router';

import type { IsoDate } from '@/core/dates';
import { ListCard, ListRow } from '@/design/List';
import { doseStyles, metricStyles, sideEffectStyle } from '@/design/recordStyles';
import { Sheet } from '@/design/Sheet';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { useFormatter } from '@/features/runtime/useAppContext';
import { calendarText } from '@/i18n/calendar';
import { metricNames } from '@/i18n/names';

/** Opens a log form that starts on `date`. */
export function AddEntrySheet({ date, onClose }: { date: IsoDate; onClose: () => void }) {
  const { formatDate } = useFormatter();
  const form = useDoseForm();
  const names = calendarText.markerNames(form);

  function openForm(pathname: string, params: { type?: string } = {}): void {
    onClose();
    router.push({ pathname, params: { ...params, date } });
  }

  return (
    <Sheet title={calendarText.addTitle(formatDate(date, 'longMonthDay'))} onClose={onClose}>
      <ListCard>
        <ListRow {...doseStyles[form]} title={names.shot} onPress={() => openForm('/log/shot')} />
        <ListRow
          {...metricStyles.weight}
          title={metricNames.weight}
          onPress={() => openForm('/log/metric', { type: 'weight' })}
        />
        <ListRow
          {...metricStyles.water}
          title={calendarText.otherMetric}
          onPress={() => openForm('/log/metric', { type: 'water' })}
        />
        <ListRow
          {...sideEffectStyle}
          title={names.sideEffect}
          onPress={() => openForm('/log/side-effect')}
        />
      </ListCard>
    </Sheet>
  );
}
