import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { DailyMetricType } from '@/core/records/metric';
import { getDisplayUnit, toStoredValue } from '@/core/units';
import { AppText, Caption } from '@/design/AppText';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { metricStyles } from '@/design/recordStyles';
import { FieldError, NumberField } from '@/design/TextField';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useProfile } from '@/features/runtime/useProfile';
import { goalsText } from '@/i18n/goals';
import { metricNames } from '@/i18n/names';

import type { GoalFormValues } from './goalFormValues';

/** Keeps each label beside its field, and six digits within the field. */
const MAX_FONT_SCALE = 1.5;

interface DailyTargetFieldProps {
  type: DailyMetricType;
  text: string;
  error: string | undefined;
  onChange: (changes: Partial<GoalFormValues>) => void;
}

/** Memoized, so that typing in one field re-renders no other. */
export const DailyTargetField = memo(function DailyTargetField({
  type,
  text,
  error,
  onChange,
}: DailyTargetFieldProps) {
  const { parseInput } = useFormatter();
  const unit = getDisplayUnit(type, useProfile());

  function changeText(newText: string): void {
    const storedValue = toStoredValue(parseInput(newText), unit);
    onChange({ [type]: newText.trim() === '' ? undefined : { text: newText, storedValue } });
  }

  return (
    <Column gap="xs">
      <Row wrap align="flex-start" justify="space-between">
        <Row aria-hidden gap="gap" style={styles.label}>
          <IconBadge {...metricStyles[type]} />
          <Column>
            <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {metricNames[type]}
            </AppText>
            <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{goalsText.unitPerDay(unit)}</Caption>
          </Column>
        </Row>
        <Column style={styles.field}>
          <NumberField
            label={`${metricNames[type]}, ${goalsText.unitPerDay(unit)}`}
            isLabelHidden
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholder={goalsText.noTarget}
            value={text}
            isInvalid={error !== undefined}
            onChangeText={changeText}
          />
        </Column>
      </Row>
      <FieldError message={error} />
    </Column>
  );
});

const styles = StyleSheet.create({
  // The label takes the spare width, so the field grows only when it wraps onto its own line.
  label: { flexGrow: 1000, minHeight: 51 },
  field: { flexGrow: 1, flexBasis: '44%', minWidth: 0 },
});
