import { AppText } from './AppText';
import { Card } from './Card';
import { spacing } from './tokens';

/** One headed paragraph of a document. */
export function TextCard({ heading, body }: { heading: string; body: string }) {
  return (
    <Card style={{ gap: spacing.xs }}>
      <AppText variant="heading" role="heading">
        {heading}
      </AppText>
      <AppText tone="mutedText">{body}</AppText>
    </Card>
  );
}
