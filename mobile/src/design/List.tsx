import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconBadge } from './IconBadge';
import { Column, Divider, Row } from './layout';
import type { AccentName } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';
import { useEffectiveWidth } from './useEffectiveWidth';
import { useTheme } from './useTheme';

interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  accent?: AccentName;
  /** Text or a badge after the title. It wraps below the title when space runs out. */
  value?: ReactNode;
}

/** Below this effective width the value shares the title's line, so the subtitle has its own. */
const MIN_TWO_COLUMN_WIDTH = 340;

function RowContent({ title, subtitle, icon, accent, value }: RowContentProps) {
  const hasTwoColumns = useEffectiveWidth() >= MIN_TWO_COLUMN_WIDTH || !subtitle;
  const titleText = <AppText variant="bodyStrong">{title}</AppText>;
  const subtitleText = subtitle ? <Caption>{subtitle}</Caption> : null;
  const valueNode = typeof value === 'string' ? <AppText variant="label">{value}</AppText> : value;
  return (
    <>
      {icon && <IconBadge icon={icon} accent={accent} />}
      {hasTwoColumns ? (
        <Row fill wrap justify="space-between" style={styles.content}>
          <Column style={styles.titles}>
            {titleText}
            {subtitleText}
          </Column>
          {valueNode}
        </Row>
      ) : (
        <Column fill style={styles.content}>
          <Row wrap justify="space-between" style={styles.content}>
            {titleText}
            {valueNode}
          </Row>
          {subtitleText}
        </Column>
      )}
    </>
  );
}

/** With `onPress`, the row is a button and ends in a chevron. */
export function ListRow({ onPress, ...contentProps }: RowContentProps & { onPress?: () => void }) {
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        <RowContent {...contentProps} />
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowContent {...contentProps} />
      <ChevronRight color={colors.mutedText} size={18} style={styles.chevron} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <RowContent {...contentProps} />
      <Switch
        accessible
        // Switch does not translate `aria-label` for the native control.
        accessibilityLabel={contentProps.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: colors.outline, true: colors.primary }}
        thumbColor={colors.onHero}
      />
    </View>
  );
}

/** Separates `children` with dividers. */
export function DividedList({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
  },
  content: { rowGap: 2 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 80, minWidth: '45%' },
  chevron: { marginLeft: -spacing.xs },
});
