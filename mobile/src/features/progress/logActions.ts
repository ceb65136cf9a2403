import { router } from 'expo-router';

import type { Action } from '@/design/Banner';
import { useProfile } from '@/features/runtime/useProfile';
import { doseNouns } from '@/i18n/names';
import { progressText } from '@/i18n/progress';

export const WEIGHT_FORM_ACTION: Action = {
  label: progressText.logWeight,
  onPress: () => router.push({ pathname: '/log/metric', params: { type: 'weight' } }),
};

/** Its label says shot or pill, by the current medication. */
export function useShotFormAction(): Action {
  const form = useProfile().medication?.form ?? 'injection';
  return { label: progressText.logDose(doseNouns[form]), onPress: () => router.push('/log/shot') };
}
