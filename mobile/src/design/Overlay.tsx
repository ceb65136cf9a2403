import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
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

/** The modal layer of a sheet or dialog. The scrim and Android's back button close it. */
export function Overlay({ label, position, onClose, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      visible={use(OverlayVisibilityContext)}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          justifyContent: position,
          paddingTop: insets.top + spacing.lg,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Entrance style={styles.content}>{children}</Entrance>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1 },
});
