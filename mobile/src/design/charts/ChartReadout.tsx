import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '@/core/chart/scale';

import { AppText, Caption } from '../AppText';
import { radius, spacing } from '../tokens';
import { useTheme } from '../useTheme';

export interface PointDescription {
  title: string;
  detail: string;
}

interface ChartReadoutProps extends PointDescription {
  centerX: number;
  chartWidth: number;
  /** The distance from the chart's top or bottom edge. */
  inset: { top: number } | { bottom: number };
}

/** The value of the touched point. */
export function ChartReadout({ title, detail, centerX, chartWidth, inset }: ChartReadoutProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const translateX = clampValue(centerX - width / 2, 0, chartWidth - width);
  return (
    <View
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.readout,
        inset,
        { backgroundColor: colors.toast, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] },
      ]}
    >
      <AppText variant="label" tone="onToast" maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
      <Caption tone="onToast" maxFontSizeMultiplier={1.3}>
        {detail}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    left: 0,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
});
