import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_AMBER } from './theme';

/** The mark: an injection pen as a flagpole, with an amber pennant. */
export function Logo({ size, penColor = '#FFFFFF' }: { size: number; penColor?: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect x={11} y={1} width={5} height={5} rx={1.5} fill={penColor} />
      <Rect x={9} y={5} width={9} height={28} rx={3.5} fill={penColor} />
      <Rect x={11} y={32} width={5} height={6} rx={1.5} fill={penColor} />
      <Rect x={12.6} y={37} width={1.8} height={10} rx={0.9} fill={penColor} />
      <Path
        d="M22.5 8L42 16L22.5 24Z"
        fill={BRAND_AMBER}
        stroke={BRAND_AMBER}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
