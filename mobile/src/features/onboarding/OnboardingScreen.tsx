import { useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { BackHandler } from 'react-native';

import type { FieldErrors } from '@/core/validation';
import { useValidationMessages } from '@/features/forms/useValidationMessages';
import { validateMedicationInput } from '@/features/medication/regimen';
import { validateStartWeight } from '@/features/profile/startWeight';
import { useAppContext } from '@/features/runtime/useAppContext';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';

import { DoseStep } from './DoseStep';
import { MedicationStep } from './MedicationStep';
import {
  createOnboardingValues,
  loadImportedFacts,
  type ImportedFacts,
  type OnboardingValues,
} from './onboardingValues';
import { RemindersStep } from './RemindersStep';
import type { StepProps } from './StepScreen';
import { UnitsStep } from './UnitsStep';
import { WelcomeStep } from './WelcomeStep';

interface Step {
  Component: ComponentType<StepProps>;
  validate?: (values: OnboardingValues) => FieldErrors;
}

const NO_IMPORT: ImportedFacts = { newestShot: null, firstWeightKg: null };

const ALL_STEPS: readonly Step[] = [
  { Component: MedicationStep },
  { Component: DoseStep, validate: (values) => validateMedicationInput(values.medication) },
  { Component: UnitsStep, validate: (values) => validateStartWeight(values.startWeight.weightKg) },
  { Component: RemindersStep },
];

function useHardwareBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function OnboardingSteps({ facts, onExit }: { facts: ImportedFacts; onExit: () => void }) {
  const context = useAppContext();
  const [values, setValues] = useState(() => createOnboardingValues(context, facts));
  const [stepIndex, setStepIndex] = useState(0);
  const [showsErrors, setShowsErrors] = useState(false);
  const messages = useValidationMessages(values.weightUnit);

  function showStep(index: number): void {
    setShowsErrors(false);
    if (index < 0) onExit();
    else setStepIndex(index);
  }
  const showPreviousStep = () => showStep(stepIndex - 1);
  useHardwareBack(showPreviousStep);

  const steps = ALL_STEPS.filter(({ Component }) => values.hasStarted || Component !== DoseStep);
  const step = steps[stepIndex];
  if (!step) throw new Error(`stepIndex ${stepIndex} is outside the ${steps.length} steps`);
  const fieldErrors = step.validate?.(values) ?? {};
  const isStepValid = Object.keys(fieldErrors).length === 0;

  return (
    <step.Component
      position={{ stepNumber: stepIndex + 1, stepCount: steps.length, onBack: showPreviousStep }}
      values={values}
      getError={(fieldPath) => {
        const code = fieldErrors[fieldPath];
        return showsErrors && code ? messages[code] : undefined;
      }}
      onChange={(changes) => setValues((current) => ({ ...current, ...changes }))}
      onNext={() => (isStepValid ? showStep(stepIndex + 1) : setShowsErrors(true))}
    />
  );
}

export function OnboardingScreen() {
  const [isWelcomeShown, setIsWelcomeShown] = useState(true);
  // The facts only prefill fields, so onboarding works the same without them.
  const { data: facts = NO_IMPORT } = useRecordQuery({
    key: ['importedFacts'],
    recordKinds: ['shots', 'weights'],
    load: loadImportedFacts,
  });

  if (!isWelcomeShown) {
    return <OnboardingSteps facts={facts} onExit={() => setIsWelcomeShown(true)} />;
  }
  const hasImported = facts.newestShot !== null || facts.firstWeightKg !== null;
  return <WelcomeStep hasImported={hasImported} onStart={() => setIsWelcomeShown(false)} />;
}
