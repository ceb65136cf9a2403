import EyeOff from 'lucide-react-native/icons/eye-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';

import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { FieldError } from '@/design/TextField';
import { spacing } from '@/design/tokens';
import { TimeField } from '@/features/forms/DateTimeFields';
import { useAppContext } from '@/features/runtime/useAppContext';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

import { BenefitRow } from './BenefitRow';
import { completeOnboarding } from './completeOnboarding';
import { ReminderPreview } from './ReminderPreview';
import { StepScreen, type StepProps } from './StepScreen';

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
    <StepScreen
      position={position}
      title={text.title}
      subtitle={values.hasStarted ? text.subtitle : text.notStartedSubtitle}
      footer={footer}
    >
      <Card style={{ gap: spacing.xs, paddingBottom: spacing.xs }}>
        <ReminderPreview form={values.medication.form} time={values.reminderTime} />
        <TimeField
          label={text.time}
          value={values.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      </Card>
      <Card style={{ gap: spacing.md }}>
        <BenefitRow icon={EyeOff} accent="violet" {...text.discreet} />
        <BenefitRow icon={Repeat} accent="amber" {...text.followUp} />
      </Card>
    </StepScreen>
  );
}
