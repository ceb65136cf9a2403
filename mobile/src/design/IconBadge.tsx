import { View } from 'react-native';

import type { Icon } from './icon';
import type { AccentName } from './theme';
import { useTheme } from './useTheme';

interface IconBadgeProps {
  icon: Icon;
  accent?: AccentName;
  size?: number;
}

/** A decorative line icon in a tinted rounded square. */
export function IconBadge({ icon: BadgeIcon, accent = 'blue', size = 36 }: IconBadgeProps) {
  const { color, tint } = useTheme().accents[accent];
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.31,
        backgroundColor: tint,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <BadgeIcon color={color} size={size * 0.53} />
    </View>
  );
}
