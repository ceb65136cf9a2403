import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { findCatalogMedication } from '@/core/catalog/catalog';
import { Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { ChipGroup } from '@/design/Chip';
import { Column, Row } from '@/design/layout';
import { FieldError, NumberField } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { useEffectiveWidth } from '@/design/useEffectiveWidth';
import { useFormatter } from '@/features/runtime/useAppContext';
import { medicationText } from '@/i18n/medication';
import { DOSE_FRACTION_DIGITS } from '@/i18n/numberFormatter';

import type { MedicationInput } from './medicationInput';

/** Below this width six chips do not fit in a row, so they form rows of three. */
const SINGLE_ROW_MIN_WIDTH = 370;

interface DoseFieldProps {
  value: MedicationInput;
  onChange: (value: MedicationInput) => void;
  error?: string;
}

/** The label's dose steps as chips, with a number field for any other dose. */
export function DoseField({ value, onChange, error }: DoseFieldProps) {
  const { formatDose, formatInput, parseInput } = useFormatter();
  const effectiveWidth = useEffectiveWidth();
  const doseStepsMg = findCatalogMedication(value.medicationId)?.doseStepsMg ?? [];
  const [isTyping, setIsTyping] = useState(
    doseStepsMg.length === 0 || (value.doseText !== '' && !doseStepsMg.includes(value.doseMg)),
  );
  const message = error && value.doseText === '' ? medicationText.doseRequired : error;
  const formatStep = (doseMg: number) => formatInput(doseMg, DOSE_FRACTION_DIGITS);

  return (
    <Column gap={isTyping ? 'gap' : undefined}>
      {doseStepsMg.length > 0 && (
        <ChipGroup
          label={medicationText.doseInMg}
          options={doseStepsMg.map((doseMg) => ({
            value: doseMg,
            label: formatStep(doseMg),
            accessibilityLabel: formatDose(doseMg),
          }))}
          value={value.doseMg}
          onChange={(doseMg) => onChange({ ...value, doseMg, doseText: formatStep(doseMg) })}
          chipStyle={[styles.chip, effectiveWidth < SINGLE_ROW_MIN_WIDTH && styles.wideChip]}
        />
      )}
      {isTyping ? (
        <NumberField
          label={medicationText.dose}
          unit="mg"
          hint={medicationText.doseHint}
          error={message}
          value={value.doseText}
          onChangeText={(doseText) =>
            onChange({ ...value, doseText, doseMg: parseInput(doseText) })
          }
        />
      ) : (
        <Row wrap justify="space-between" style={styles.footer}>
          {message ? (
            <FieldError message={message} />
          ) : (
            <Caption>{medicationText.doseInMg}</Caption>
          )}
          <TextButton label={medicationText.otherDose} onPress={() => setIsTyping(true)} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, maxWidth: '32%', paddingHorizontal: spacing.xs },
  wideChip: { flexBasis: '30%' },
  footer: { rowGap: 0, marginBottom: -spacing.gap },
});
