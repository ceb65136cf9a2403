import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/design/useTheme';

/** In a longer interval, each segment stands for more than one day. */
const MAX_SEGMENT_COUNT = 14;
const SEGMENT_SPACING = 3;

interface CountdownRingProps {
  dayCount: number;
  elapsedDayCount: number;
  size: number;
  /** The color of the elapsed segments. */
  color: string;
  children: ReactNode;
}

/** One segment per day between two doses, filled clockwise. */
export function CountdownRing({
  dayCount,
  elapsedDayCount,
  size,
  color,
  children,
}: CountdownRingProps) {
  const { colors } = useTheme();
  const segmentCount = Math.min(dayCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((segmentCount * elapsedDayCount) / dayCount);
  const strokeWidth = size * 0.085;
  const center = size / 2;
  const ringRadius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * ringRadius;
  // Each round cap adds half the stroke width to its end of the dash.
  const gapLength = segmentCount === 1 ? 0 : strokeWidth + SEGMENT_SPACING;
  const dashLength = circumference / segmentCount - gapLength;
  const startDegrees = -90 + (180 * gapLength) / circumference;

  return (
    <View style={[styles.center, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        {Array.from({ length: segmentCount }, (_, index) => (
          <Circle
            key={index}
            cx={center}
            cy={center}
            r={ringRadius}
            fill="none"
            stroke={index < filledCount ? color : colors.primaryTint}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeDasharray={`${dashLength} ${circumference}`}
            transform={`rotate(${startDegrees + (360 * index) / segmentCount} ${center} ${center})`}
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
