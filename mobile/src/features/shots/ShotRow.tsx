import { router } from 'expo-router';

import { getMedicationName } from '@/core/records/medication';
import type { Shot } from '@/core/records/shot';
import { ListRow } from '@/design/List';
import { doseStyles } from '@/design/recordStyles';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { siteNames } from '@/i18n/names';

import { DoseBadge } from './DoseBadge';

/** Opens `shot` for editing. With `showsDate` the date leads, for lists that span many days. */
export function ShotRow({ shot, showsDate = false }: { shot: Shot; showsDate?: boolean }) {
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const name = getMedicationName(shot);
  // A no-break space keeps AM or PM on the line of its time.
  const time = formatTime(shot.takenAt, shot.utcOffsetMinutes).replace(' ', '\u00A0');
  const siteParts = shot.site === 'none' ? [] : [siteNames[shot.site]];
  const subtitle = showsDate
    ? [`${name} · ${time}`, ...siteParts].join('\n')
    : [time, ...siteParts].join(' · ');
  return (
    <ListRow
      {...doseStyles[shot.form]}
      title={showsDate ? formatRelativeDate(shot.localDate, today) : name}
      subtitle={subtitle}
      value={<DoseBadge medicationId={shot.medicationId} doseMg={shot.doseMg} />}
      onPress={() => router.push({ pathname: '/log/shot', params: { id: shot.id } })}
    />
  );
}
