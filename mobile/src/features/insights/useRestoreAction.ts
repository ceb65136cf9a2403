import type { Action } from '@/design/Banner';
import { restorePurchase } from '@/features/plus/purchaseOperations';
import { useExclusiveMutation } from '@/features/plus/useExclusiveMutation';
import { useAppContext } from '@/features/runtime/useAppContext';
import { paywallText, plusText } from '@/i18n/plus';

/** Restores a purchase outside the paywall, and reports the result in a toast. */
export function useRestoreAction(): Action {
  const context = useAppContext();
  const { mutate } = useExclusiveMutation(async () => {
    const notice = await restorePurchase(context);
    context.showToast(
      notice
        ? { message: paywallText.notices[notice].message, tone: 'info' }
        : { message: paywallText.welcome },
    );
  });
  return { label: plusText.subscription.restore, onPress: () => mutate() };
}
