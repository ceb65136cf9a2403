import { Appearance } from 'react-native';

export interface SystemAppearance {
  /** Applies the app's theme to what the system draws: dialogs, pickers and the share sheet. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

export function createAppearance(): SystemAppearance {
  return {
    setTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
