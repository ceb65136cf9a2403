import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from './tokens';
import { useTheme } from './useTheme';

interface ScreenFrameProps {
  /** Paints the status bar area blue. */
  isHero?: boolean;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function FocusedStatusBar({ isLight }: { isLight: boolean }) {
  return useIsFocused() ? <StatusBar style={isLight ? 'light' : 'dark'} /> : null;
}

/** Handles the safe areas, the status bar and the keyboard for every kind of screen. */
export function ScreenFrame({ isHero = false, isTab = false, footer, children }: ScreenFrameProps) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <FocusedStatusBar isLight={isHero || scheme === 'dark'} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={{ height: insets.top, backgroundColor: isHero ? colors.hero : undefined }} />
        {children}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export const screenContentStyle = {
  paddingHorizontal: spacing.md,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
  gap: spacing.gap,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap, gap: spacing.sm },
});
