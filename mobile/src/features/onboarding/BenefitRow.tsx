import { AppText, Caption } from '@/design/AppText';
import type { Icon } from '@/design/icon';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import type { AccentName } from '@/design/theme';

interface BenefitRowProps {
  icon: Icon;
  accent?: AccentName;
  title: string;
  message: string;
}

export function BenefitRow({ icon, accent, title, message }: BenefitRowProps) {
  return (
    <Row gap="gap" align="flex-start">
      <IconBadge icon={icon} accent={accent} size={40} />
      <Column fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption>{message}</Caption>
      </Column>
    </Row>
  );
}
