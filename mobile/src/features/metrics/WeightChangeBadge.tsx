import { Badge } from '@/design/Badge';
import type { WeightChangeText } from '@/i18n/metrics';

/** A loss is green. A gain is neutral, never red. */
export function WeightChangeBadge({ direction, label }: Omit<WeightChangeText, 'spokenLabel'>) {
  return <Badge label={label} accent={direction === 'down' ? 'green' : 'slate'} />;
}
