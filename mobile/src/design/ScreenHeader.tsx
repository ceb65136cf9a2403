import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonText } from '@/i18n/common';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { navigateBack } from './navigateBack';
import { MIN_TOUCH_SIZE, spacing } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  /** `tab` has a large title and no way back, `detail` has Back and `form` has Close. */
  kind?: 'tab' | 'detail' | 'form';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  kind = 'detail',
  actions,
  onBack = navigateBack,
}: ScreenHeaderProps) {
  if (kind === 'tab') {
    return (
      <Row style={styles.header}>
        <AppText variant="display" role="heading" style={styles.title}>
          {title}
        </AppText>
        {actions}
      </Row>
    );
  }
  return (
    <Row style={styles.header}>
      <IconButton
        icon={kind === 'form' ? X : ChevronLeft}
        label={kind === 'form' ? commonText.close : commonText.back}
        onPress={onBack}
      />
      <AppText
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.actions}>{actions}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  title: { flex: 1 },
  actions: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row', gap: spacing.sm },
});
