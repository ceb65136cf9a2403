import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { SeriesLines } from '@/design/charts/SeriesLines';
import type { AccentName } from '@/design/theme';
import { useTheme } from '@/design/useTheme';

const WIDTH = 320;
const HEIGHT = 132;
const SVG_PROPS = { width: '100%', height: HEIGHT, viewBox: `0 0 ${WIDTH} ${HEIGHT}` };

const TREND_YS = [26, 30, 39, 41, 50, 52, 62, 63, 72, 78, 79, 88, 90, 98, 99, 106];
const TREND_ACCENTS: readonly AccentName[] = ['slate', 'violet', 'teal'];
const STEPS_PER_SEGMENT = 5;

const TIMELINE_ROWS: readonly { accent: AccentName; width: number }[] = [
  { accent: 'green', width: 120 },
  { accent: 'violet', width: 170 },
  { accent: 'blue', width: 96 },
];
const ROW_HEIGHT = HEIGHT / TIMELINE_ROWS.length;

export function TrendIllustration() {
  const { accents } = useTheme();
  const points = TREND_YS.map((y, index) => ({ x: 10 + index * 20, y }));
  const segments = TREND_ACCENTS.map((accent, index) => ({
    points: points.slice(index * STEPS_PER_SEGMENT, (index + 1) * STEPS_PER_SEGMENT + 1),
    color: accents[accent].color,
    isFilled: true,
  }));
  return (
    <Svg {...SVG_PROPS}>
      <SeriesLines segments={segments} baselineY={HEIGHT} />
      {segments.map(
        ({ points: [start], color }) =>
          start && (
            <Rect
              key={color}
              x={start.x}
              y={start.y - 24}
              width={40}
              height={15}
              rx={7.5}
              fill={color}
            />
          ),
      )}
    </Svg>
  );
}

export function TimelineIllustration() {
  const { accents, colors } = useTheme();
  const lineProps = { x1: 16, x2: 16, y1: ROW_HEIGHT / 2, y2: HEIGHT - ROW_HEIGHT / 2 };
  return (
    <Svg {...SVG_PROPS}>
      <Line {...lineProps} stroke={colors.border} strokeWidth={2} />
      {TIMELINE_ROWS.map(({ accent, width }, index) => {
        const { color, tint } = accents[accent];
        const y = (index + 0.5) * ROW_HEIGHT;
        return (
          <G key={accent}>
            <Circle cx={16} cy={y} r={9} fill={color} stroke={tint} strokeWidth={6} />
            <Rect x={40} y={y - 18} width={WIDTH - 40} height={36} rx={12} fill={tint} />
            <Rect x={54} y={y - 4} width={width} height={8} rx={4} fill={color} opacity={0.45} />
            <Rect x={WIDTH - 52} y={y - 7} width={38} height={14} rx={7} fill={color} />
          </G>
        );
      })}
    </Svg>
  );
}
