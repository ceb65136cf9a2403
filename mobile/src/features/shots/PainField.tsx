import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_PAIN } from '@/core/records/shot';
import { AppText } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Column, Row } from '@/design/layout';
import { MIN_TOUCH_SIZE } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { shotsText } from '@/i18n/shots';

const text = shotsText.pain;

interface PainFieldProps {
  /** Null until the user touches the slider, so that no rating is recorded by default. */
  pain: number | null;
  onChange: (changes: { pain: number | null }) => void;
}

export const PainField = memo(function PainField({ pain, onChange }: PainFieldProps) {
  const { colors } = useTheme();
  const valueText = pain === null ? text.notRated : text.describe(pain);
  const changePain = (value: number) => onChange({ pain: value });
  return (
    <Column>
      <Row wrap justify="space-between" style={styles.header}>
        <AppText style={styles.label}>{text.label}</AppText>
        <Row wrap gap="md" style={styles.value}>
          <AppText variant="label" tone={pain === null ? 'mutedText' : 'text'}>
            {valueText}
          </AppText>
          {pain !== null && (
            <TextButton
              label={text.clear}
              accessibilityLabel={text.clearLabel}
              onPress={() => onChange({ pain: null })}
            />
          )}
        </Row>
      </Row>
      <Slider
        accessibilityLabel={text.label}
        aria-valuenow={pain ?? 0}
        aria-valuetext={valueText}
        minimumValue={0}
        maximumValue={MAX_PAIN}
        step={1}
        tapToSeek
        value={pain ?? 0}
        onValueChange={changePain}
        // A touch that leaves the thumb at 0 changes no value, but does rate the pain.
        onSlidingComplete={changePain}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={pain === null ? colors.outline : colors.primary}
        style={styles.slider}
      />
    </Column>
  );
});

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, rowGap: 0, alignContent: 'center' },
  // As tall as Clear at any font scale, so the slider does not move when Clear appears.
  label: { paddingVertical: 10 },
  value: { flexShrink: 1, rowGap: 0 },
  slider: { height: MIN_TOUCH_SIZE, marginTop: -6 },
});
