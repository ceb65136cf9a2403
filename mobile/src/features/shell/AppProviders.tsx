import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { NewerDatabaseError } from '@/db/migrate';
import { themes, type ColorScheme } from '@/design/theme';
import { ThemeContext } from '@/design/useTheme';
import { AppReactContext, useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { shellText } from '@/i18n/shell';

import { FailureScreen } from './FailureScreen';
import type { LaunchStore } from './launchStore';

function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useSystemColorScheme();
  const preference = useSetting('theme');
  const { appearance } = useAppContext();
  useEffect(() => appearance.setTheme(preference), [appearance, preference]);
  const theme = themes[preference === 'system' ? systemScheme : preference];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

interface AppProvidersProps {
  launchStore: LaunchStore;
  children: ReactNode;
}

/** Waits for the launch and the fonts, then provides the app context, query cache and theme. */
export function AppProviders({ launchStore, children }: AppProvidersProps) {
  const systemScheme = useSystemColorScheme();
  const [areFontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_600SemiBold,
    Manrope_700Bold,
  });
  const launch = useStore(launchStore);

  // The splash screen covers this state. After a font error the system font is used.
  if (launch.status === 'loading' || (!areFontsLoaded && !fontError)) return null;

  if (launch.status === 'failed') {
    const { title, message, newerVersionMessage } = shellText.startupFailed;
    return (
      <ThemeContext value={themes[systemScheme]}>
        <FailureScreen
          title={title}
          message={launch.error instanceof NewerDatabaseError ? newerVersionMessage : message}
          onRetry={launch.retry}
        />
      </ThemeContext>
    );
  }

  return (
    <AppReactContext value={launch.context}>
      <QueryClientProvider client={launch.context.queryClient}>
        <PreferredThemeProvider>{children}</PreferredThemeProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}
