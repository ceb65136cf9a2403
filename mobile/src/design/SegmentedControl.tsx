import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ChoiceOption } from './Chip';
import { MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface SegmentedControlProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The characters that fit across the track of a 320 pt screen at the larger font scale. */
const SHORT_TRACK_LENGTH = 18;

/** Segments have equal widths, so the longest label limits the font scale of all. */
function getMaxFontScale(options: readonly { label: string }[]): number {
  const maxLabelLength = Math.max(...options.map(({ label }) => label.length));
  return maxLabelLength * options.length <= SHORT_TRACK_LENGTH ? 1.5 : 1.2;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, scheme } = useTheme();
  const selectedColor = scheme === 'light' ? colors.surface : colors.background;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: selectedColor }]}>
              <AppText
                variant={isSelected ? 'label' : 'bodyStrong'}
                tone={isSelected ? 'text' : 'mutedText'}
                align="center"
                maxFontSizeMultiplier={getMaxFontScale(options)}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.pill },
  label: { fontSize: 14 },
});
