import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { ProgressBar } from '@/design/ProgressBar';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { importText } from '@/i18n/import';

export function ReadingCard() {
  const { colors } = useTheme();
  const { title, message } = importText.reading;
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
      <Caption align="center">{message}</Caption>
    </Card>
  );
}

export function WritingCard({ percent }: { percent: number }) {
  const { title, percent: formatPercent } = importText.writing;
  return (
    <Card style={styles.card}>
      <AppText variant="figure" align="center">
        {formatPercent(percent)}
      </AppText>
      <ProgressBar fraction={percent / 100} label={title} />
      <AppText variant="heading" role="heading" align="center">
        {title}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, paddingVertical: spacing.xl },
});
