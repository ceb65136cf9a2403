import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';

import { commonText } from '@/i18n/common';

import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button, TextButton } from './Button';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './layout';
import type { AccentName } from './theme';
import { spacing } from './tokens';

interface EmptyStateProps {
  icon: Icon;
  accent?: AccentName;
  title: string;
  message: string;
  action?: Action;
}

/** A card that says why there is nothing to show and what to do next. */
export function EmptyState({ icon, accent, title, message, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconBadge icon={icon} accent={accent} size={56} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" role="heading" align="center">
          {title}
        </AppText>
        <AppText tone="mutedText" align="center" style={styles.message}>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} isCompact style={styles.button} />}
    </Card>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title = commonText.loadFailed.title,
  message = commonText.loadFailed.message,
  onRetry,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      accent="amber"
      title={title}
      message={message}
      action={{ label: commonText.retry, onPress: onRetry }}
    />
  );
}

/** The form of `ErrorState` that replaces a small card. */
export function ErrorRow({ onRetry }: Pick<ErrorStateProps, 'onRetry'>) {
  return (
    <Card style={styles.row}>
      <IconBadge icon={CircleAlert} accent="amber" />
      <Row fill wrap justify="space-between" style={styles.rowContent}>
        <AppText variant="bodyStrong">{commonText.loadFailed.title}</AppText>
        <TextButton label={commonText.retry} onPress={onRetry} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingVertical: spacing.xl },
  text: { alignSelf: 'stretch' },
  message: { fontSize: 15, lineHeight: 22 },
  button: { paddingHorizontal: spacing.lg, maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.gap },
  rowContent: { rowGap: 0 },
});
