import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '@/design/EmptyState';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Needs no navigator and no app context, either of which may be what failed. */
export function FailureScreen(props: FailureScreenProps) {
  const { colors } = useTheme();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ErrorState {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2 * spacing.xl,
  },
});
