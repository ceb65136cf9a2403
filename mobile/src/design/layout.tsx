import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';
import { useTheme } from './useTheme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: StackProps) {
  const stackStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View {...viewProps} style={StyleSheet.flatten([stackStyle, fill && styles.fill, style])} />
  );
}

/** Set `wrap` wherever large text could overflow the row. */
export function Row({ wrap, style, ...stackProps }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      gap="sm"
      align="center"
      {...stackProps}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
