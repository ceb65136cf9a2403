import { StyleSheet } from 'react-native';

import type { Label } from '@/core/labels';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Column } from '@/design/layout';
import { ListCard } from '@/design/List';
import { spacing } from '@/design/tokens';
import { useFormatter } from '@/features/runtime/useAppContext';
import { labelText } from '@/i18n/library';

import { LinkRow } from './LinkRow';

/** The warnings of `label`, with the most serious in a banner, then its date and source. */
export function LabelWarnings({ label }: { label: Label }) {
  const { formatDate } = useFormatter();
  const [firstWarning, ...otherWarnings] = label.warnings;
  return (
    <>
      {firstWarning && (
        <Banner tone="warning" title={firstWarning.title} message={firstWarning.text} />
      )}
      {otherWarnings.length > 0 && (
        <ListCard>
          {otherWarnings.map(({ title, text }) => (
            <Column key={title} accessible style={styles.warning}>
              <AppText variant="label">{title}</AppText>
              <AppText tone="mutedText" style={styles.text}>
                {text}
              </AppText>
            </Column>
          ))}
        </ListCard>
      )}
      {label.source && (
        <>
          <ListCard>
            <LinkRow
              title={labelText.source(label.source.name)}
              subtitle={labelText.labelDate(formatDate(label.source.label_date, 'monthDayYear'))}
              url={label.source.url}
            />
          </ListCard>
          <Caption align="center">
            {labelText.currentAsOf(formatDate(label.updatedOn, 'monthDayYear'))}
          </Caption>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { paddingVertical: spacing.gap, gap: 2 },
  text: { fontSize: 15, lineHeight: 22 },
});
