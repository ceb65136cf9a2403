import BookOpen from 'lucide-react-native/icons/book-open';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Milestone from 'lucide-react-native/icons/milestone';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { RecordStyle } from '@/design/recordStyles';

/** Everything that needs Pennant Plus, in the paywall's order. All else is free. */
export const GATED_FEATURES = {
  insights: { href: '/insights', icon: Sparkles, accent: 'blue' },
  results: { href: '/progress?section=results', icon: ChartLine, accent: 'teal' },
  journey: { href: '/progress?section=journey', icon: Milestone, accent: 'violet' },
  quiz: { href: '/quiz', icon: ListChecks, accent: 'orange' },
  library: { href: '/library', icon: BookOpen, accent: 'sky' },
} satisfies Record<string, RecordStyle & { href: string }>;

export type GatedFeature = keyof typeof GATED_FEATURES;

export const GATED_FEATURE_NAMES = Object.keys(GATED_FEATURES) as GatedFeature[];

/** Returns whether `value` addresses a gated feature or a screen below one. */
export function isGatedHref(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    Object.values(GATED_FEATURES).some(({ href }) => `${value}/`.startsWith(`${href}/`))
  );
}

/** Returns the address of the paywall, which continues to `nextHref` after a purchase. */
export function getPaywallHref(nextHref: string) {
  return { pathname: '/paywall', params: { next: nextHref } };
}
