import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from './AppText';
import { TextButton } from './Button';
import { Entrance } from './Entrance';
import { themes } from './theme';
import type { ToastStore, VisibleToast } from './toastStore';
import { radius, spacing } from './tokens';
import { useTheme } from './useTheme';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const MAX_TOAST_FONT_SCALE = 1.5;

/** Clears the tab bar's raised button and a form's pinned button. */
const BOTTOM_OFFSET = 88;

/** A toast is dark in both themes. */
const TONE_STYLES = {
  success: { ToneIcon: CircleCheck, color: themes.dark.accents.green.color },
  info: { ToneIcon: Info, color: themes.dark.accents.blue.color },
  error: { ToneIcon: CircleAlert, color: themes.dark.accents.amber.color },
};

function ToastView({ toast, store }: { toast: VisibleToast; store: ToastStore }) {
  const { colors } = useTheme();
  const { id, message, action, tone = 'success' } = toast;
  const { ToneIcon, color } = TONE_STYLES[tone];
  const durationMs = action || tone !== 'success' ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => store.getState().expireToast(id), durationMs);
    return () => clearTimeout(timer);
  }, [id, message, durationMs, store]);

  return (
    <Entrance style={[styles.toast, { backgroundColor: colors.toast }]}>
      <ToneIcon color={color} size={20} />
      <AppText tone="onToast" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          color={colors.toastAction}
          maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
          onPress={() => {
            store.getState().dismissToast(id);
            action.onPress();
          }}
        />
      )}
    </Entrance>
  );
}

export function ToastHost({ store }: { store: ToastStore }) {
  const toasts = useStore(store, (state) => state.toasts);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toasts.map((toast) => (
        <ToastView key={toast.id} toast={toast} store={store} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    boxShadow: '0 8px 24px rgba(2, 6, 16, 0.28)',
  },
  message: { flex: 1, paddingVertical: spacing.gap, fontSize: 15, lineHeight: 20 },
});
