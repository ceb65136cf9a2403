import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonText } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Overlay } from './Overlay';
import { radius, spacing } from './tokens';
import { useTheme } from './useTheme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. iOS cannot present a dialog or a picker above it. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors, elevation } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View style={[elevation, styles.sheet, { backgroundColor: colors.background }]}>
        <Row justify="space-between" style={styles.header}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <IconButton icon={X} label={commonText.close} onPress={onClose} />
        </Row>
        <ScrollView
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: { padding: spacing.md, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, gap: spacing.gap },
});
