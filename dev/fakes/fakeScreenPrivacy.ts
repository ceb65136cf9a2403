import type { ScreenPrivacy } from '@/services/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isPreviewHidden: boolean;
  /** While set, `setPreviewHidden` rejects with it. */
  error: Error | null;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isPreviewHidden: false,
    error: null,
    async setPreviewHidden(isHidden) {
      if (screenPrivacy.error) throw screenPrivacy.error;
      screenPrivacy.isPreviewHidden = isHidden;
    },
  };
  return screenPrivacy;
}
