import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { MAX_SEVERITY, type SideEffect } from '@/core/records/sideEffect';
import { ListRow } from '@/design/List';
import { sideEffectStyle } from '@/design/recordStyles';
import { radius } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useFormatter, useToday } from '@/features/runtime/useAppContext';
import { getSeverityName, getSideEffectName } from '@/i18n/names';

/** Rising bars, one filled for each step of `severity`. The row states it in words. */
function SeverityMeter({ severity }: { severity: number }) {
  const { accents, colors } = useTheme();
  return (
    <View aria-hidden style={styles.meter}>
      {Array.from({ length: MAX_SEVERITY }, (_, index) => {
        const backgroundColor =
          index < severity ? accents[sideEffectStyle.accent].color : colors.border;
        return (
          <View key={index} style={[styles.bar, { height: 8 + 3 * index, backgroundColor }]} />
        );
      })}
    </View>
  );
}

interface SideEffectRowProps {
  sideEffect: SideEffect;
  /** Shows the date in place of the time, for lists that span several days. */
  showsDate?: boolean;
}

/** Opens `sideEffect` for editing. */
export function SideEffectRow({ sideEffect, showsDate = false }: SideEffectRowProps) {
  const { id, kind, severity, localDate, occurredAt, utcOffsetMinutes } = sideEffect;
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const occurrenceText = showsDate
    ? formatRelativeDate(localDate, today)
    : formatTime(occurredAt, utcOffsetMinutes);
  return (
    <ListRow
      {...sideEffectStyle}
      title={getSideEffectName(kind)}
      subtitle={`${occurrenceText} · ${getSeverityName(severity)}`}
      value={<SeverityMeter severity={severity} />}
      onPress={() => router.push({ pathname: '/log/side-effect', params: { id } })}
    />
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2.5 },
  bar: { width: 4.5, borderRadius: radius.pill },
});
