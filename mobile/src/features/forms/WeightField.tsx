import type { WeightUnit } from '@/core/units';
import { Caption } from '@/design/AppText';
import { Column, Row } from '@/design/layout';
import { FieldMessage, NumberField } from '@/design/TextField';
import { useFormatter } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';

import { parseWeightInput, type WeightInput } from './weightInput';

interface WeightFieldProps {
  label: string;
  unit: WeightUnit;
  value: WeightInput;
  onChange: (value: WeightInput) => void;
  hint?: string;
  error?: string;
  autoFocus?: boolean;
  isLarge?: boolean;
}

/** One number field, or two for stone and pounds. */
export function WeightField({ unit, value, onChange, ...fieldProps }: WeightFieldProps) {
  const formatter = useFormatter();

  function changeText(changes: Partial<WeightInput>): void {
    onChange(parseWeightInput(formatter, { ...value, ...changes }, unit));
  }

  const mainProps = {
    unit,
    value: value.text,
    onChangeText: (text: string) => changeText({ text }),
  };
  if (unit !== 'st') return <NumberField {...fieldProps} {...mainProps} />;

  const { label, hint, error, autoFocus, isLarge } = fieldProps;
  return (
    <Column style={{ gap: 6 }}>
      <Caption aria-hidden>{label}</Caption>
      <Row>
        <Column fill>
          <NumberField
            {...mainProps}
            label={`${label}, ${commonText.stone}`}
            isLabelHidden
            isLarge={isLarge}
            autoFocus={autoFocus}
          />
        </Column>
        <Column fill>
          <NumberField
            label={`${label}, ${commonText.pounds}`}
            isLabelHidden
            isLarge={isLarge}
            unit="lb"
            value={value.poundsText}
            onChangeText={(poundsText) => changeText({ poundsText })}
          />
        </Column>
      </Row>
      <FieldMessage hint={hint} error={error} />
    </Column>
  );
}
