import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { NewerDatabaseError } from '@/db/migrate';
import { themes, type ColorScheme } from '@/design/theme';
import { ThemeContext } from '@/design/useTheme';
import type { AppContext } from '@/features/runtime/appContext';
import { createAppContext } from '@/features/runtime/createAppContext';
import { AppReactContext, useAppContext, useSetting } from '@/features/runtime/useAppContext';
import { shellText } from '@/i18n/shell';
import type { Services } from '@/services/services';

import { FailureScreen } from './FailureScreen';

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; context: AppContext };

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

/** Opens the stored data, then provides the app context, the query cache and the theme. */
export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const systemScheme = useSystemColorScheme();
  const [areFontsLoaded, fontError] = useFonts({
    Manrope_500Medium,
    Manrope_600SemiBold,
    Manrope_700Bold,
  });
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });

  const startApp = useCallback(() => {
    createAppContext(services).then(
      (context) => setStartup({ status: 'ready', context }),
      (error: unknown) => setStartup({ status: 'failed', error }),
    );
  }, [services]);
  useEffect(startApp, [startApp]);

  // The splash screen covers this state. After a font error the system font is used.
  if (startup.status === 'loading' || (!areFontsLoaded && !fontError)) return null;

  if (startup.status === 'failed') {
    const { title, message, newerVersionMessage } = shellText.startupFailed;
    return (
      <ThemeContext value={themes[systemScheme]}>
        <FailureScreen
          title={title}
          message={startup.error instanceof NewerDatabaseError ? newerVersionMessage : message}
          onRetry={() => {
            setStartup({ status: 'loading' });
            startApp();
          }}
        />
      </ThemeContext>
    );
  }

  return (
    <AppReactContext value={startup.context}>
      <QueryClientProvider client={startup.context.queryClient}>
        <PreferredThemeProvider>{children}</PreferredThemeProvider>
      </QueryClientProvider>
    </AppReactContext>
  );
}
