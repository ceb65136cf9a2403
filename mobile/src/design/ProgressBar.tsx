import { StyleSheet, View } from 'react-native';

import type { AccentName } from './theme';
import { radius } from './tokens';
import { useTheme } from './useTheme';

interface ProgressBarProps {
  /** Clamped to 0 through 1. */
  fraction: number;
  accent?: AccentName;
  /** Without it the bar is decorative, for use beside text that states the value. */
  label?: string;
}

export function ProgressBar({ fraction, accent = 'blue', label }: ProgressBarProps) {
  const { accents, colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: accents[accent].color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: radius.pill, overflow: 'hidden' },
});
