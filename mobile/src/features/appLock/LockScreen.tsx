import { StatusBar } from 'expo-status-bar';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect } from 'react';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Logo } from '@/design/Logo';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { appLockText } from '@/i18n/appLock';

interface LockScreenProps {
  /** False draws only the logo, as a cover for the app switcher. */
  isLocked: boolean;
  hasFailed: boolean;
  onUnlock: () => void;
}

/** Keeps the keyboard and Android's back button from reaching the screen below. */
function useInputBlock(isLocked: boolean): void {
  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss()),
      BackHandler.addEventListener('hardwareBackPress', () => {
        BackHandler.exitApp();
        return true;
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [isLocked]);
}

export function LockScreen({ isLocked, hasFailed, onUnlock }: LockScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useInputBlock(isLocked);
  return (
    <View
      testID="app-cover"
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: colors.hero, paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <ScrollView contentContainerStyle={styles.content}>
        <Logo size={96} />
        {isLocked && (
          <>
            <AppText variant="display" role="heading" tone="onHero" align="center">
              {appLockText.lockedTitle}
            </AppText>
            <AppText aria-live="polite" tone="onHero" align="center">
              {hasFailed ? appLockText.unlockFailed : appLockText.lockedMessage}
            </AppText>
          </>
        )}
      </ScrollView>
      {isLocked && (
        <Button
          label={appLockText.unlock}
          icon={LockOpen}
          variant="secondary"
          onPress={onUnlock}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.xl,
  },
  button: { margin: spacing.md },
});
