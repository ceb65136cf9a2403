import { StyleSheet } from 'react-native';

import type { Icon } from './icon';
import { MIN_TOUCH_SIZE, radius } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface IconButtonProps {
  icon: Icon;
  /** Spoken by screen readers. */
  label: string;
  onPress: () => void;
  /** `surface` sits on the background, `tint` on a card and `hero` on the blue gradient. */
  variant?: 'surface' | 'tint' | 'hero';
  isDisabled?: boolean;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
}: IconButtonProps) {
  const { colors, elevation } = useTheme();
  const { iconColor, ...variantStyle } = {
    surface: { iconColor: colors.text, backgroundColor: colors.surface, ...elevation },
    tint: { iconColor: colors.onPrimaryTint, backgroundColor: colors.primaryTint },
    hero: { iconColor: colors.onHero, backgroundColor: colors.heroControl },
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, variantStyle, isDisabled && styles.disabled]}
    >
      <ButtonIcon color={iconColor} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.4 },
});
