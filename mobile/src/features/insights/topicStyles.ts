import Salad from 'lucide-react-native/icons/salad';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { InsightTopic } from '@/core/records/insight';
import { sideEffectStyle, type RecordStyle } from '@/design/recordStyles';

export const topicStyles: Record<InsightTopic, RecordStyle> = {
  after_dose: { icon: Sparkles, accent: 'blue' },
  food: { icon: Salad, accent: 'green' },
  side_effects: sideEffectStyle,
};
