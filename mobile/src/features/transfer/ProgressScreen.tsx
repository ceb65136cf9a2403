import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { ProgressRing } from '@/design/ProgressRing';
import { Screen } from '@/design/Screen';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { commonText } from '@/i18n/common';
import { transferText } from '@/i18n/transfer';

import type { Operation } from './useOperation';

interface ProgressScreenProps {
  title: string;
  heading: string;
  operation: Operation;
}

/** Shows a spinner until `operation` reports a percentage. */
export function ProgressScreen({ title, heading, operation }: ProgressScreenProps) {
  const { colors } = useTheme();
  const { percent, cancel } = operation;
  return (
    <Screen title={title}>
      <Card style={styles.card}>
        <View
          accessible
          role="progressbar"
          aria-label={heading}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent || undefined}
        >
          <ProgressRing fraction={percent / 100} size={128}>
            {percent === 0 ? (
              <ActivityIndicator aria-hidden size="large" color={colors.primary} />
            ) : (
              <AppText variant="title">{transferText.percent(percent)}</AppText>
            )}
          </ProgressRing>
        </View>
        <Column gap="xs">
          <AppText variant="heading" role="heading" aria-live="polite" align="center">
            {heading}
          </AppText>
          <AppText tone="mutedText" align="center">
            {transferText.keepOpen}
          </AppText>
        </Column>
        <Button
          label={commonText.cancel}
          variant="secondary"
          isCompact
          isDisabled={percent === 100}
          onPress={cancel}
          style={styles.button}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  button: { paddingHorizontal: spacing.xl },
});
