import { Button } from '@/design/Button';
import { selectMedication } from '@/features/medication/medicationInput';
import { MedicationList } from '@/features/medication/MedicationList';
import { changeRegimenMedication } from '@/features/medication/regimen';
import { onboardingText } from '@/i18n/onboarding';

import { StepScreen, type StepProps } from './StepScreen';

export function MedicationStep({ position, values, onChange, onNext }: StepProps) {
  const { title, subtitle, notStarted } = onboardingText.medication;

  function chooseMedication(medicationId: string): void {
    const medication = selectMedication(values.medication, medicationId);
    onChange({ ...changeRegimenMedication(values, medication), hasStarted: true });
    onNext();
  }

  function skipMedication(): void {
    onChange({ hasStarted: false });
    onNext();
  }

  return (
    <StepScreen
      position={position}
      title={title}
      subtitle={subtitle}
      footer={<Button label={notStarted} variant="secondary" onPress={skipMedication} />}
    >
      <MedicationList selectedId={values.medication.medicationId} onSelect={chooseMedication} />
    </StepScreen>
  );
}
