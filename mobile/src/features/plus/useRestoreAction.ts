import { useMutation } from '@tanstack/react-query';

import type { Action } from '@/design/Banner';
import { useAppContext } from '@/features/runtime/useAppContext';
import { paywallText, plusText } from '@/i18n/plus';

import { restorePurchase } from './purchaseOperations';

/** Restores a purchase outside the paywall, and reports the result in a toast. */
export function useRestoreAction(): Action {
  const context = useAppContext();
  const { mutate, isPending } = useMutation({
    mutationFn: () => restorePurchase(context),
    onSuccess: (notice) =>
      context.showToast(
        notice
          ? { message: paywallText.notices[notice].message, tone: 'info' }
          : { message: paywallText.welcome },
      ),
  });
  return {
    label: plusText.subscription.restore,
    onPress() {
      if (!isPending) mutate();
    },
  };
}
