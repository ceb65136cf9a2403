import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { sm: 11, md: 16, lg: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const MAX_FONT_SCALE = 2;

export const fontFamilies = {
  regular: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
} as const;

export const textStyles = {
  /** The one number that a screen is about. */
  figure: { fontFamily: fontFamilies.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 29, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
