import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { LineIcon } from '@/design/LineIcon';
import { spacing, textStyles } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useOpenFeature } from '@/features/plus/useOpenFeature';
import { progressText } from '@/i18n/progress';

interface LockedPreviewProps {
  feature: 'results' | 'journey';
  /** A decorative drawing that uses none of the user's records. */
  illustration: ReactNode;
}

export function LockedPreview({ feature, illustration }: LockedPreviewProps) {
  const { accents } = useTheme();
  const openFeature = useOpenFeature();
  const { title, benefits } = progressText.locked[feature];
  return (
    <Card>
      <Row justify="space-between">
        <Badge label={progressText.locked.badge} accent="blue" />
        <IconBadge icon={Lock} accent="slate" size={32} />
      </Row>
      <View aria-hidden>{illustration}</View>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <Column gap="sm" style={styles.benefits}>
        {benefits.map((benefit) => (
          <Row key={benefit} align="flex-start">
            <LineIcon
              icon={Check}
              color={accents.green.color}
              size={18}
              lineHeight={textStyles.body.lineHeight}
            />
            <AppText style={styles.benefit}>{benefit}</AppText>
          </Row>
        ))}
      </Column>
      <Button label={progressText.locked.action} onPress={() => openFeature(feature)} />
      <Caption align="center">{progressText.locked.note}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  benefits: { marginBottom: spacing.sm },
  benefit: { flex: 1, fontSize: 15 },
});
