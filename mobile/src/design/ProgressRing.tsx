import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { AccentName } from './theme';
import { useTheme } from './useTheme';

interface ProgressRingProps {
  /** Clamped to 0 through 1. */
  fraction: number;
  size: number;
  accent?: AccentName;
  /** Drawn in the center. */
  children?: ReactNode;
}

export function ProgressRing({ fraction, size, accent = 'blue', children }: ProgressRingProps) {
  const { color, tint } = useTheme().accents[accent];
  const strokeWidth = Math.max(5, size * 0.09);
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circleProps = { cx: center, cy: center, r: ringRadius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={tint} />
        {fraction > 0 && (
          <Circle
            {...circleProps}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={`${Math.min(fraction, 1) * circumference} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.ring}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
