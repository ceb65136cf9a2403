import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { TextButton } from './Button';
import type { Icon } from './icon';
import { Column, Row } from './layout';
import { LineIcon } from './LineIcon';
import type { AccentName } from './theme';
import { radius, spacing } from './tokens';
import { useTheme } from './useTheme';

type BannerTone = 'info' | 'success' | 'warning' | 'danger';

const TONE_ACCENTS: Record<BannerTone, AccentName> = {
  info: 'blue',
  success: 'green',
  warning: 'amber',
  danger: 'rose',
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: BannerTone;
  icon?: Icon;
  actions?: readonly Action[];
}

export function Banner({ message, title, tone = 'info', icon, actions = [] }: BannerProps) {
  const { color, tint } = useTheme().accents[TONE_ACCENTS[tone]];
  const toneIcon = tone === 'warning' || tone === 'danger' ? TriangleAlert : Info;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap="gap"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <LineIcon icon={icon ?? toneIcon} color={color} size={20} />
      <Column fill style={styles.content}>
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText style={styles.message}>{message}</AppText>
        {actions.length > 0 && (
          <Row wrap gap="lg" style={styles.actions}>
            {actions.map((action) => (
              <TextButton key={action.label} {...action} color={color} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.lg, padding: spacing.md },
  content: { gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { rowGap: 0, marginBottom: -spacing.gap },
});
