import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Column } from '@/design/layout';
import { ProgressRing } from '@/design/ProgressRing';
import { spacing } from '@/design/tokens';
import { backupText } from '@/i18n/backup';
import { commonText } from '@/i18n/common';

import type { Progress } from './useProgress';

export function ProgressCard({ title, progress }: { title: string; progress: Progress }) {
  const percent = Math.floor(progress.fraction * 100);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressRing fraction={progress.fraction} size={128}>
          <AppText variant="title">{backupText.percent(percent)}</AppText>
        </ProgressRing>
      </View>
      <Column gap="xs">
        <AppText variant="heading" role="heading" aria-live="polite" align="center">
          {title}
        </AppText>
        <AppText tone="mutedText" align="center">
          {backupText.keepOpen}
        </AppText>
      </Column>
      <Button
        label={commonText.cancel}
        variant="secondary"
        isCompact
        isDisabled={percent === 100}
        onPress={progress.cancel}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  button: { paddingHorizontal: spacing.xl },
});
