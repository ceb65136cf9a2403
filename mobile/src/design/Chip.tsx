import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import type { Icon } from './icon';
import { Row } from './layout';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useEffectiveWidth } from './useEffectiveWidth';
import { useTheme } from './useTheme';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: Icon;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  role = 'button',
  isSelected = false,
  icon: ChipIcon,
  style,
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? colors.onPrimary : colors.text;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
        style,
      ]}
    >
      {ChipIcon && <ChipIcon color={contentColor} size={17} />}
      <AppText variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  chipStyle?: StyleProp<ViewStyle>;
}

/** Below this effective width four chips form two rows of two, not rows of three and one. */
const MIN_FOUR_CHIP_ROW_WIDTH = 280;

/** A single choice among wrapping chips. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  chipStyle,
}: ChipGroupProps<Value>) {
  const hasTwoColumns = useEffectiveWidth() < MIN_FOUR_CHIP_ROW_WIDTH && options.length === 4;
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibilityLabel={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[chipStyle, hasTwoColumns && styles.half]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
  half: { flexGrow: 1, minWidth: '45%' },
  label: { fontSize: 15 },
});
