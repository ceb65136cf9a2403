import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { buildLinePath } from '@/core/chart/path';
import { createLinearScale, getDomain, scalePoints, type ChartPoint } from '@/core/chart/scale';
import { widenDomain } from '@/core/chart/valueAxis';
import { BRAND_AMBER } from '@/design/theme';
import { useTheme } from '@/design/useTheme';
import { MIN_WEIGHT_SPAN_KG } from '@/features/progress/weightChart';

const HEIGHT = 80;
const DOT_RADIUS = 5;

/** A line without axes that ends in a dot. The figures beside it are its text equivalent. */
export function TrendLine({ points }: { points: readonly ChartPoint[] }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const weightDomain = widenDomain(getDomain(points.map(({ y }) => y)), MIN_WEIGHT_SPAN_KG);
  const pixelPoints = scalePoints(
    points,
    createLinearScale(getDomain(points.map(({ x }) => x)), DOT_RADIUS, width - DOT_RADIUS),
    createLinearScale(weightDomain, HEIGHT - DOT_RADIUS, DOT_RADIUS),
  );
  const lastPoint = pixelPoints.at(-1);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={HEIGHT}>
          <Path
            d={buildLinePath(pixelPoints)}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={BRAND_AMBER} />
        </Svg>
      )}
    </View>
  );
}
