import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Theme } from './theme';
import { MAX_FONT_SCALE, textStyles, type TextVariant } from './tokens';
import { useTheme } from './useTheme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof Theme['colors'];
  /** An accent's color, in place of `tone`. */
  color?: string;
  align?: TextStyle['textAlign'];
}

/** Large styles scale less, as the platforms' own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.2,
  display: 1.4,
  title: 1.5,
};

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyles[variant],
        { color: color ?? colors[tone], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}

/** Secondary text. */
export function Caption(props: AppTextProps) {
  return <AppText variant="caption" tone="mutedText" {...props} />;
}
