import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { radius, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from './useTheme';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors, elevation } = useTheme();
  return [styles.card, elevation, { backgroundColor: colors.surface }];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useCardStyle(), style]} />;
}

/** A card that is one button. It must contain no other button. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable {...touchableProps} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: spacing.md, gap: spacing.gap },
});
