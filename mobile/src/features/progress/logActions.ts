import { router } from 'expo-router';

import type { Action } from '@/design/Banner';
import { useProfile } from '@/features/runtime/useProfile';
import { doseNouns } from '@/i18n/names';
import { progressText } from '@/i18n/progress';

export const WEIGHT_FORM_ACTION: Action = {
  label: progressText.logWeight,
  onPress: () => router.push({ pathname: '/log/metric', params: { type: 'weight' } }),
};

/** The action of an empty state: log a shot or pill, or a weight when there is no medication. */
export function useFirstEntryAction(): Action {
  const { medication } = useProfile();
  if (!medication) return WEIGHT_FORM_ACTION;
  return {
    label: progressText.logDose(doseNouns[medication.form]),
    onPress: () => router.push('/log/shot'),
  };
}
