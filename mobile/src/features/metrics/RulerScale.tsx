import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { WeightUnit } from '@/core/units';
import { clampTickIndex, getTickWeightKg, TICKS_PER_UNIT } from '@/core/weightRuler';
import { Caption } from '@/design/AppText';
import { metricStyles } from '@/design/recordStyles';
import { radius } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useFormatter } from '@/features/runtime/useAppContext';

export const TICK_SPACING = 9;

/** The scale is wider than a phone and is clipped, so it needs no measurement. */
const TICKS_PER_SIDE = 30;
const SCALE_WIDTH = 2 * TICKS_PER_SIDE * TICK_SPACING;
const LABEL_WIDTH = TICKS_PER_UNIT * TICK_SPACING;
const TICK_AREA_HEIGHT = 46;

function isWholeUnit(tickIndex: number): boolean {
  return tickIndex % TICKS_PER_UNIT === 0;
}

function getTickLength(tickIndex: number): number {
  if (isWholeUnit(tickIndex)) return 32;
  return tickIndex % (TICKS_PER_UNIT / 2) === 0 ? 22 : 14;
}

/** Draws the ticks around `centerIndex`, which lies under the indicator. */
export function RulerScale({ centerIndex, unit }: { centerIndex: number; unit: WeightUnit }) {
  const { colors, accents } = useTheme();
  const { formatAmount, formatWeight } = useFormatter();
  const ticks = Array.from({ length: 2 * TICKS_PER_SIDE + 1 }, (_, offset) => ({
    index: centerIndex - TICKS_PER_SIDE + offset,
    x: offset * TICK_SPACING,
  })).filter(({ index }) => clampTickIndex(index, unit) === index);
  const tickPath = ticks
    .map(({ index, x }) => `M${x} ${TICK_AREA_HEIGHT - 2}v${-getTickLength(index)}`)
    .join('');
  const clearSurface = `${colors.surface}00`;

  function formatLabel(tickIndex: number): string {
    const weightKg = getTickWeightKg(tickIndex, unit);
    return unit === 'st' ? formatWeight(weightKg, unit) : formatAmount(weightKg, unit);
  }

  return (
    <View aria-hidden style={styles.viewport}>
      <View style={styles.scale}>
        <Svg width={SCALE_WIDTH} height={TICK_AREA_HEIGHT}>
          <Path d={tickPath} stroke={colors.outline} strokeWidth={1.5} strokeLinecap="round" />
        </Svg>
        {ticks
          .filter(({ index }) => isWholeUnit(index))
          .map(({ index, x }) => (
            <Caption
              key={index}
              align="center"
              maxFontSizeMultiplier={1.2}
              style={[styles.label, { left: x - LABEL_WIDTH / 2 }]}
            >
              {formatLabel(index)}
            </Caption>
          ))}
      </View>
      <LinearGradient
        colors={[colors.surface, clearSurface, clearSurface, colors.surface]}
        locations={[0, 0.18, 0.82, 1]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View
        style={[styles.indicator, { backgroundColor: accents[metricStyles.weight.accent].color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { alignItems: 'center', overflow: 'hidden', pointerEvents: 'none' },
  scale: { width: SCALE_WIDTH, height: TICK_AREA_HEIGHT + 26 },
  label: { position: 'absolute', top: TICK_AREA_HEIGHT + 4, width: LABEL_WIDTH },
  indicator: {
    position: 'absolute',
    width: 4,
    height: TICK_AREA_HEIGHT,
    borderRadius: radius.pill,
  },
});
