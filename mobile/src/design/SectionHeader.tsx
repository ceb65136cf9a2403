import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Row } from './layout';
import { spacing } from './tokens';

/** A heading above a card, with an optional control or caption after it. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wrap justify="space-between" style={{ marginTop: children ? 0 : spacing.sm, rowGap: 0 }}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
