import { Button } from '@/design/Button';
import { IntervalCard } from '@/features/medication/IntervalCard';
import { LabelNotice } from '@/features/medication/LabelNotice';
import { MedicationCard } from '@/features/medication/MedicationCard';
import { changeRegimenMedication } from '@/features/medication/regimen';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

import { StepScreen, type StepProps } from './StepScreen';

export function DoseStep({ position, values, getError, onChange, onNext }: StepProps) {
  const { title, subtitle, intervalHint } = onboardingText.dose;
  return (
    <StepScreen
      position={position}
      title={title}
      subtitle={subtitle}
      footer={<Button label={commonText.continue} onPress={onNext} />}
    >
      <MedicationCard
        value={values.medication}
        onChange={(medication) => onChange(changeRegimenMedication(values, medication))}
        nameError={getError('customName')}
        doseError={getError('doseMg')}
      />
      <IntervalCard
        intervalDays={values.intervalDays}
        hint={intervalHint}
        onChange={(intervalDays) => onChange({ intervalDays })}
      />
      <LabelNotice
        medicationId={values.medication.medicationId}
        intervalDays={values.intervalDays}
      />
    </StepScreen>
  );
}
