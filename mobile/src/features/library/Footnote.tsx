import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';

import { Caption } from '@/design/AppText';
import { Row } from '@/design/layout';
import { LineIcon } from '@/design/LineIcon';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';

/** A standing note below the cards of a screen. */
export function Footnote({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <Row align="flex-start" style={styles.note}>
      <LineIcon icon={Info} color={colors.mutedText} size={18} />
      <Caption>{text}</Caption>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.sm },
});
