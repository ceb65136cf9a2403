import { StyleSheet, View } from 'react-native';

import { positionLabels, type Bounds } from '@/core/chart/timeSeriesLayout';

import { AppText } from '../AppText';
import { radius, spacing } from '../tokens';
import { estimateLabelWidth } from './axes';
import type { ChartSegment } from './SeriesLines';

/** The height of a badge and the gap below it. */
export const SEGMENT_LABEL_HEIGHT = 26;

interface SegmentLabelsProps {
  /** In pixels. */
  segments: readonly ChartSegment[];
  container: Bounds;
}

export function SegmentLabels({ segments, container }: SegmentLabelsProps) {
  const labels = segments.flatMap(({ label, color, points: [start] }) => {
    if (label === undefined || !start) return [];
    const width = estimateLabelWidth(label) + spacing.xs;
    return [{ text: label, color, x: start.x, width, height: SEGMENT_LABEL_HEIGHT }];
  });
  const line = segments.flatMap(({ points }) => points);
  return positionLabels(labels, line, container).map(({ text, color, x, left, top }) => (
    <View key={x} style={[styles.badge, { left, top, backgroundColor: color }]}>
      <AppText
        variant="captionStrong"
        tone="onPrimary"
        maxFontSizeMultiplier={1.1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  ));
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: radius.pill,
  },
  text: { fontSize: 12 },
});
