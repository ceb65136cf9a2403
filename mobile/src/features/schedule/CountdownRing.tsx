import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ProgressRing } from '@/design/ProgressRing';
import type { AccentName } from '@/design/theme';
import { useTheme } from '@/design/useTheme';

/** Longer intervals draw one continuous arc. */
const MAX_SEGMENT_COUNT = 14;
const SEGMENT_SPACING = 3;

interface CountdownRingProps {
  dayCount: number;
  elapsedDayCount: number;
  size: number;
  accent: AccentName;
  children: ReactNode;
}

/** One segment per day between two doses, filled clockwise. */
export function CountdownRing({
  dayCount,
  elapsedDayCount,
  size,
  accent,
  children,
}: CountdownRingProps) {
  const { colors, accents } = useTheme();
  if (dayCount < 2 || dayCount > MAX_SEGMENT_COUNT) {
    const fraction = elapsedDayCount / Math.max(dayCount, 1);
    return (
      <ProgressRing fraction={fraction} size={size} accent={accent}>
        {children}
      </ProgressRing>
    );
  }

  const { color, tint } =
    accent === 'blue' ? { color: colors.primary, tint: colors.primaryTint } : accents[accent];
  const strokeWidth = size * 0.085;
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  // Each round cap adds half the stroke width to its end of the dash.
  const gapLength = strokeWidth + SEGMENT_SPACING;
  const dashLength = circumference / dayCount - gapLength;
  const startDegrees = -90 + (180 * gapLength) / circumference;

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        {Array.from({ length: dayCount }, (_, index) => (
          <Circle
            key={index}
            cx={center}
            cy={center}
            r={ringRadius}
            fill="none"
            stroke={index < elapsedDayCount ? color : tint}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={`${dashLength} ${circumference}`}
            transform={`rotate(${startDegrees + (360 * index) / dayCount} ${center} ${center})`}
          />
        ))}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
