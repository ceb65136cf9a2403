import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';

import type { UnitPreferences } from '@/core/units';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { metricStyles } from '@/design/recordStyles';
import { WeightField } from '@/features/forms/WeightField';
import { createWeightInput, parseWeightInput } from '@/features/forms/weightInput';
import { UnitFields } from '@/features/profile/UnitFields';
import { useFormatter } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

import { BenefitRow } from './BenefitRow';
import { StepScreen, type StepProps } from './StepScreen';

export function UnitsStep({ position, values, getError, onChange, onNext }: StepProps) {
  const formatter = useFormatter();
  const [hasTypedWeight, setHasTypedWeight] = useState(false);
  const text = onboardingText.units;

  /** A typed number keeps its digits, since only its unit was wrong. An imported one converts. */
  function changeUnits(changes: Partial<UnitPreferences>): void {
    if (!changes.weightUnit) return onChange(changes);
    const startWeight = hasTypedWeight
      ? parseWeightInput(formatter, { ...values.startWeight, poundsText: '' }, changes.weightUnit)
      : createWeightInput(formatter, values.startWeight.weightKg, changes.weightUnit);
    onChange({ ...changes, startWeight });
  }

  return (
    <StepScreen
      position={position}
      title={text.title}
      subtitle={text.subtitle}
      footer={<Button label={commonText.continue} onPress={onNext} />}
    >
      <Card>
        <BenefitRow icon={Ruler} accent="teal" {...text.unitsCard} />
        <UnitFields units={values} onChange={changeUnits} />
      </Card>
      <Card>
        <BenefitRow {...metricStyles.weight} {...text.weightCard} />
        <WeightField
          label={text.startWeight}
          isLarge
          unit={values.weightUnit}
          value={values.startWeight}
          error={getError('startWeightKg')}
          onChange={(startWeight) => {
            setHasTypedWeight(true);
            onChange({ startWeight });
          }}
        />
      </Card>
    </StepScreen>
  );
}
