import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import type { RecordStyle } from '@/design/recordStyles';

interface CardHeaderProps extends Partial<RecordStyle> {
  title: string;
  subtitle?: string;
  /** Text or a badge after the title. It wraps below the title when space runs out. */
  detail?: ReactNode;
}

export function CardHeader({ title, subtitle, icon, accent, detail }: CardHeaderProps) {
  return (
    <Row gap="gap">
      {icon && <IconBadge icon={icon} accent={accent} />}
      <Row fill wrap justify="space-between" style={styles.content}>
        <Column style={styles.titles}>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </Column>
        {typeof detail === 'string' ? <Caption>{detail}</Caption> : detail}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { rowGap: 2 },
  titles: { flexShrink: 1 },
});
