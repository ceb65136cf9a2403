import { Button, TextButton } from '@/design/Button';
import { selectMedication } from '@/features/medication/medicationInput';
import { MedicationList } from '@/features/medication/MedicationList';
import { changeRegimenMedication } from '@/features/medication/regimen';
import { commonText } from '@/i18n/common';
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

  const { medicationId: selectedId } = values.medication;
  const footer =
    selectedId === '' ? (
      <Button label={notStarted} variant="secondary" onPress={skipMedication} />
    ) : (
      <>
        <Button label={commonText.continue} onPress={() => chooseMedication(selectedId)} />
        <TextButton label={notStarted} onPress={skipMedication} />
      </>
    );

  return (
    <StepScreen position={position} title={title} subtitle={subtitle} footer={footer}>
      <MedicationList selectedId={selectedId} onSelect={chooseMedication} />
    </StepScreen>
  );
}
