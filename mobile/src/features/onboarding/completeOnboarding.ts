import { createProfile } from '@/features/profile/updateProfile';
import type { AppContext } from '@/features/runtime/appContext';

import { toProfile, type OnboardingValues } from './onboardingValues';

export async function completeOnboarding(
  context: AppContext,
  values: OnboardingValues,
  { requestsPermission }: { requestsPermission: boolean },
): Promise<void> {
  // A failed prompt must not block the app: Today reports the missing permission and asks again.
  if (requestsPermission) await context.notifier.requestPermission().catch(() => undefined);
  await createProfile(context, toProfile(values, context.clock.now()));
}
