import { createContext, use, useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Entrance } from './Entrance';
import { spacing } from './tokens';
import { useTheme } from './useTheme';

/** A modal draws above every view, so the app lock hides sheets and dialogs by providing false. */
export const OverlayVisibilityContext = createContext(true);

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of a sheet or dialog. The scrim and Android's back button close it. It dismisses
 * the keyboard and does not avoid it, so `children` must contain no text field.
 */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      aria-label={label}
      visible={use(OverlayVisibilityContext)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          justifyContent: position,
          paddingTop: insets.top + spacing.lg,
          paddingBottom: position === 'center' ? insets.bottom : 0,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Entrance style={styles.content}>{children}</Entrance>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
});
