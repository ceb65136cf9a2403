import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { spacing } from '@/design/tokens';
import { progressText } from '@/i18n/progress';

/** Keeps three figures on one line. */
const MAX_FONT_SCALE = 1.3;

export interface Stat {
  label: string;
  /** Null when there is too little data. */
  value: string | null;
  unit?: string;
}

/** Labeled figures side by side. */
export function StatRow({ stats, isCompact }: { stats: readonly Stat[]; isCompact?: boolean }) {
  return (
    <Row wrap align="flex-start">
      {stats.map(({ label, value, unit }) => (
        <Column
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value === null ? progressText.noValue : [value, unit].join(' ').trim()}`}
          style={styles.stat}
        >
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{label}</Caption>
          <Row align="baseline" style={styles.value}>
            <AppText
              variant={isCompact ? 'heading' : 'title'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {value ?? '–'}
            </AppText>
            {value !== null && unit ? (
              <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{unit}</Caption>
            ) : null}
          </Row>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  value: { gap: spacing.xs },
});
