import type { ReactNode } from 'react';

import { AppText } from '@/design/AppText';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import type { RecordStyle } from '@/design/recordStyles';

interface SectionCardProps extends RecordStyle {
  title: string;
  children: ReactNode;
}

/** A card of reading matter under an icon and a heading. */
export function SectionCard({ icon, accent, title, children }: SectionCardProps) {
  return (
    <Card>
      <Row gap="gap">
        <IconBadge icon={icon} accent={accent} />
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}
