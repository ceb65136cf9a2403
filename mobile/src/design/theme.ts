export type ColorScheme = 'light' | 'dark';

/** `color` has a contrast of 4.5 against `tint`, the surface and `onPrimary`. */
interface Accent {
  color: string;
  tint: string;
}

const lightColors = {
  background: '#F4F6FB',
  surface: '#FFFFFF',
  /** Tracks of bars and segmented controls, and placeholders. */
  track: '#E9EDF5',
  border: '#E6EAF2',
  /** Outlines that identify a control. */
  outline: '#8593A8',
  text: '#0F172A',
  mutedText: '#5B6B82',
  primary: '#2563EB',
  primaryTint: '#DBEAFE',
  onPrimary: '#FFFFFF',
  onPrimaryTint: '#1D4ED8',
  danger: '#BE123C',
  hero: '#2563EB',
  onHero: '#FFFFFF',
  heroControl: 'rgba(255, 255, 255, 0.2)',
  toast: '#0F172A',
  onToast: '#F8FAFC',
  toastAction: '#93C5FD',
  scrim: 'rgba(11, 18, 32, 0.55)',
};

const darkColors: typeof lightColors = {
  background: '#0B1220',
  surface: '#141D31',
  track: '#1F2A42',
  border: '#24304A',
  outline: '#64748B',
  text: '#F1F5F9',
  mutedText: '#94A3B8',
  primary: '#60A5FA',
  primaryTint: '#1D2E52',
  onPrimary: '#0B1220',
  onPrimaryTint: '#7DB6FB',
  danger: '#FB8A9B',
  hero: '#1E3A8A',
  onHero: '#FFFFFF',
  heroControl: 'rgba(255, 255, 255, 0.16)',
  toast: '#2B3957',
  onToast: '#F8FAFC',
  toastAction: '#93C5FD',
  scrim: 'rgba(2, 6, 16, 0.72)',
};

const lightAccents = {
  blue: { color: '#1D5BE0', tint: '#E3ECFD' },
  sky: { color: '#036FA8', tint: '#DFF1FA' },
  teal: { color: '#0B776E', tint: '#DCF3F0' },
  green: { color: '#147A3A', tint: '#E1F5E8' },
  lime: { color: '#4A750E', tint: '#EDF6D9' },
  amber: { color: '#A14D08', tint: '#FEF1D6' },
  orange: { color: '#BC3F0B', tint: '#FDEADF' },
  rose: { color: '#C81643', tint: '#FDE7EC' },
  pink: { color: '#B8187A', tint: '#FCE6F3' },
  violet: { color: '#7434E0', tint: '#EFE7FD' },
  indigo: { color: '#4F46E5', tint: '#E8E9FD' },
  slate: { color: '#56657B', tint: '#E9EDF5' },
} satisfies Record<string, Accent>;

export type AccentName = keyof typeof lightAccents;

const darkAccents: Record<AccentName, Accent> = {
  blue: { color: '#7DB6FB', tint: '#1D2E52' },
  sky: { color: '#4CC3F7', tint: '#14324B' },
  teal: { color: '#3DD6C2', tint: '#13373F' },
  green: { color: '#5BDF8B', tint: '#153833' },
  lime: { color: '#AEE04F', tint: '#27372B' },
  amber: { color: '#FBBF24', tint: '#38312A' },
  orange: { color: '#FB9B52', tint: '#3A2A2C' },
  rose: { color: '#FB8A9B', tint: '#3B2239' },
  pink: { color: '#F58BC8', tint: '#372344' },
  violet: { color: '#B69DFB', tint: '#2B2654' },
  indigo: { color: '#9FAAFB', tint: '#232A58' },
  slate: { color: '#A5B2C5', tint: '#243049' },
};

export interface Theme {
  scheme: ColorScheme;
  colors: typeof lightColors;
  accents: Record<AccentName, Accent>;
  /** Separates a surface from the background: a shadow in light mode, a border in dark mode. */
  elevation: { boxShadow: string } | { borderWidth: number; borderColor: string };
}

export const themes: Record<ColorScheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    accents: lightAccents,
    elevation: { boxShadow: '0 6px 16px rgba(30, 58, 138, 0.07)' },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    accents: darkAccents,
    elevation: { borderWidth: 1, borderColor: darkColors.border },
  },
};

/** The amber of the pennant in the logo. */
export const BRAND_AMBER = '#FBBF24';
