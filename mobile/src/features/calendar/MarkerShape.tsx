import { StyleSheet, View } from 'react-native';

import type { CalendarMarker } from '@/core/calendar';
import { sideEffectStyle } from '@/design/recordStyles';
import { radius } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';

export const MARKER_SIZE = 9;

/** Each marker has its own shape, so that color is never the only signal. */
export function MarkerShape({ marker }: { marker: CalendarMarker }) {
  const { colors, accents } = useTheme();
  const colorStyle = {
    shot: { backgroundColor: colors.primary },
    metric: { backgroundColor: accents.green.color },
    sideEffect: { borderBottomColor: accents[sideEffectStyle.accent].color },
    predicted: { borderColor: colors.primary },
  }[marker];
  return <View style={[styles[marker], colorStyle]} />;
}

const styles = StyleSheet.create({
  shot: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: radius.pill },
  metric: { width: 7, height: 7, borderRadius: 1.5 },
  sideEffect: {
    borderLeftWidth: MARKER_SIZE / 2,
    borderRightWidth: MARKER_SIZE / 2,
    borderBottomWidth: 8,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  predicted: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 1.5,
  },
});
