import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { commonText } from '@/i18n/common';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { DialogStore } from './dialogStore';
import { Column } from './layout';
import { Overlay } from './Overlay';
import { spacing } from './tokens';

export function DialogHost({ store }: { store: DialogStore }) {
  const { queue, answerConfirmation } = useStore(store);
  const [confirmation] = queue;
  if (!confirmation) return null;
  return (
    <Overlay label={confirmation.title} position="center" onClose={() => answerConfirmation(false)}>
      <Card style={styles.card}>
        <ScrollView contentContainerStyle={styles.text}>
          <AppText variant="title" role="heading">
            {confirmation.title}
          </AppText>
          <AppText tone="mutedText">{confirmation.message}</AppText>
        </ScrollView>
        <Column gap="sm">
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? commonText.cancel}
            variant="secondary"
            onPress={() => answerConfirmation(false)}
          />
        </Column>
      </Card>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, margin: spacing.lg, padding: spacing.lg, gap: spacing.lg },
  text: { gap: spacing.sm },
});
