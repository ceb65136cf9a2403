import { router } from 'expo-router';

import type { SideEffect } from '@/core/records/sideEffect';
import { Badge } from '@/design/Badge';
import { ListRow } from '@/design/List';
import { sideEffectStyle } from '@/design/recordStyles';
import type { AccentName } from '@/design/theme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { getSeverityName, getSideEffectName } from '@/i18n/names';

const SEVERITY_ACCENTS: readonly AccentName[] = ['slate', 'slate', 'amber', 'rose', 'rose'];

interface SideEffectRowProps {
  sideEffect: SideEffect;
  /** For lists that span several days. */
  showsDate?: boolean;
}

/** Opens `sideEffect` for editing. */
export function SideEffectRow({ sideEffect, showsDate = false }: SideEffectRowProps) {
  const { id, kind, severity, localDate, occurredAt, utcOffsetMinutes } = sideEffect;
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const time = formatTime(occurredAt, utcOffsetMinutes);
  return (
    <ListRow
      {...sideEffectStyle}
      title={getSideEffectName(kind)}
      subtitle={showsDate ? `${formatRelativeDate(localDate, today)} · ${time}` : time}
      value={<Badge label={getSeverityName(severity)} accent={SEVERITY_ACCENTS[severity - 1]} />}
      onPress={() => router.push({ pathname: '/log/side-effect', params: { id } })}
    />
  );
}
