import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface ScreenPrivacy {
  /**
   * Blanks the app's preview in Android's app switcher, which also blocks screenshots. Android
   * takes that preview before the app can draw a cover; iOS takes it afterwards and needs nothing.
   */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

export function createScreenPrivacy(): ScreenPrivacy {
  return {
    async setPreviewHidden(isHidden) {
      if (Platform.OS !== 'android') return;
      await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    },
  };
}
