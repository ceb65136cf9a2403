import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { Icon } from './icon';
import type { Theme } from './theme';
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { SpringTouchable, Touchable } from './Touchable';
import { useTheme } from './useTheme';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: Icon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, accents }: Theme, variant: ButtonVariant) {
  return {
    primary: { background: colors.primary, content: colors.onPrimary },
    secondary: { background: colors.primaryTint, content: colors.onPrimaryTint },
    danger: { background: colors.danger, content: colors.onPrimary },
    dangerSecondary: { background: accents.rose.tint, content: colors.danger },
  }[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps) {
  const { background, content } = getButtonColors(useTheme(), variant);
  return (
    <SpringTouchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: background, opacity: isDisabled ? 0.45 : 1 },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {ButtonIcon && !isBusy && <ButtonIcon color={content} size={20} />}
      <AppText
        variant={isCompact ? 'label' : 'heading'}
        color={content}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE : 1.75}
      >
        {label}
      </AppText>
    </SpringTouchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Needed when `label` alone is ambiguous, such as a second “Change” on one screen. */
  accessibilityLabel?: string;
  color?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: TextButtonProps) {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.text, style]}>
      <AppText
        variant="label"
        tone="primary"
        color={color}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  text: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.gap,
  },
});
