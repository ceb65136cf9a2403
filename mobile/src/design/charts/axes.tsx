import { StyleSheet } from 'react-native';
import { Line } from 'react-native-svg';

import { clampValue } from '@/core/chart/scale';

import { Caption, type AppTextProps } from '../AppText';
import { useTheme } from '../useTheme';

export const LABEL_HEIGHT = 18;
export const X_AXIS_HEIGHT = 24;
const AXIS_GAP = 6;

/** The width of a digit in a chart label at its largest text scale. */
const CHARACTER_WIDTH = 8;

/** A label at a pixel position along its axis. */
export interface AxisLabel {
  position: number;
  text: string;
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + AXIS_GAP;
}

/** Text at a fixed position in a chart. It scales little, as the chart has a fixed height. */
export function ChartLabel({ style, ...textProps }: AppTextProps) {
  return (
    <Caption
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      {...textProps}
      style={[styles.label, style]}
    />
  );
}

export function GridLines({ ys, width }: { ys: readonly number[]; width: number }) {
  const { colors } = useTheme();
  return ys.map((y) => (
    <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} strokeDasharray="4 4" />
  ));
}

export function YAxisLabels({ labels }: { labels: readonly AxisLabel[] }) {
  return labels.map(({ position, text }) => (
    <ChartLabel key={position} style={{ right: 0, top: position - LABEL_HEIGHT / 2 }}>
      {text}
    </ChartLabel>
  ));
}

/** Centers each label on its position, but keeps it within `width`. */
export function XAxisLabels({ labels, width }: { labels: readonly AxisLabel[]; width: number }) {
  return labels.map(({ position, text }) => {
    const labelWidth = estimateLabelWidth(text) + AXIS_GAP;
    const left = clampValue(position - labelWidth / 2, -AXIS_GAP, width - labelWidth + AXIS_GAP);
    return (
      <ChartLabel key={position} align="center" style={{ bottom: 0, left, width: labelWidth }}>
        {text}
      </ChartLabel>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 12, lineHeight: LABEL_HEIGHT - 2 },
});
