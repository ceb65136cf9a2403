import { useWindowDimensions, View } from 'react-native';

import type { Icon } from './icon';
import { MAX_FONT_SCALE } from './tokens';

interface LineIconProps {
  icon: Icon;
  color: string;
  size: number;
  /** The line height of the adjacent text before font scaling. The default is `size`. */
  lineHeight?: number;
}

/** An icon that stays centered on the first line of the adjacent text at any font scale. */
export function LineIcon({ icon: IconComponent, color, size, lineHeight = size }: LineIconProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={{ minHeight: lineHeight * fontScale, justifyContent: 'center' }}>
      <IconComponent color={color} size={size} />
    </View>
  );
}
