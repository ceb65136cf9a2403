import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { AppText } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { IconButton } from '@/design/IconButton';
import { Column, Row } from '@/design/layout';
import { Logo } from '@/design/Logo';
import { navigateBack } from '@/design/navigateBack';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { commonText } from '@/i18n/common';
import { paywallText, plusText } from '@/i18n/plus';

export function PaywallHeader({ onRestore }: { onRestore: () => void }) {
  const { colors } = useTheme();
  return (
    <>
      <Row justify="space-between">
        <IconButton icon={X} label={commonText.close} variant="hero" onPress={navigateBack} />
        <TextButton label={paywallText.restore} color={colors.onHero} onPress={onRestore} />
      </Row>
      <Column align="center" style={styles.title}>
        <Logo size={52} />
        <AppText variant="display" tone="onHero" role="heading" align="center">
          {plusText.name}
        </AppText>
        <AppText tone="onHero" align="center">
          {paywallText.tagline}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // The logo rises between the two buttons, which must keep their whole touch area.
  title: { marginTop: -spacing.md, pointerEvents: 'box-none' },
});
