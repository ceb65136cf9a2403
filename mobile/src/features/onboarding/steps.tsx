import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import type { UnitPreferences } from '@/core/units';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { ListCard } from '@/design/List';
import { FieldError } from '@/design/TextField';
import { TimeField } from '@/features/forms/DateTimeFields';
import { WeightField } from '@/features/forms/WeightField';
import { createWeightInput, parseWeightInput } from '@/features/forms/weightInput';
import { IntervalCard } from '@/features/medication/IntervalCard';
import { MedicationCard } from '@/features/medication/MedicationCard';
import { selectMedication } from '@/features/medication/medicationInput';
import { MedicationList } from '@/features/medication/MedicationList';
import { changeRegimenMedication } from '@/features/medication/regimen';
import { UnitFields } from '@/features/profile/UnitFields';
import { useAppContext, useFormatter } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

import { BenefitRow } from './BenefitRow';
import { completeOnboarding } from './completeOnboarding';
import type { OnboardingValues } from './onboardingValues';
import { StepScreen, type StepPosition } from './StepScreen';

export interface StepProps {
  position: StepPosition;
  values: OnboardingValues;
  getError: (fieldPath: string) => string | undefined;
  onChange: (changes: Partial<OnboardingValues>) => void;
  onNext: () => void;
}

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
    </StepScreen>
  );
}

export function UnitsStep({ position, values, getError, onChange, onNext }: StepProps) {
  const formatter = useFormatter();
  const [hasTypedWeight, setHasTypedWeight] = useState(false);
  const { title, subtitle, startWeight: weightLabel } = onboardingText.units;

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
      title={title}
      subtitle={subtitle}
      footer={<Button label={commonText.continue} onPress={onNext} />}
    >
      <Card>
        <UnitFields units={values} onChange={changeUnits} />
      </Card>
      <Card>
        <WeightField
          label={weightLabel}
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

export function RemindersStep({ position, values, onChange }: StepProps) {
  const context = useAppContext();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');
  const text = onboardingText.reminders;

  function finishOnboarding(options: { requestsPermission: boolean }): void {
    setStatus('saving');
    completeOnboarding(context, values, options).catch(() => setStatus('failed'));
  }

  const footer = (
    <>
      {status === 'failed' && <FieldError message={commonText.saveFailed} />}
      <Button
        label={text.allow}
        isBusy={status === 'saving'}
        onPress={() => finishOnboarding({ requestsPermission: true })}
      />
      <TextButton
        label={text.skip}
        onPress={() => finishOnboarding({ requestsPermission: false })}
      />
    </>
  );
  return (
    <StepScreen position={position} title={text.title} subtitle={text.subtitle} footer={footer}>
      <ListCard>
        <TimeField
          label={text.time}
          value={values.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      </ListCard>
      <Card>
        <BenefitRow
          icon={EyeOff}
          accent="violet"
          title={text.discreetTitle}
          message={text.discreetMessage}
        />
      </Card>
    </StepScreen>
  );
}
