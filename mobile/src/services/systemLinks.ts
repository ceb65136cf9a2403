import { openSettings, openURL } from 'expo-linking';

export interface SystemLinks {
  /** Opens this app's page in the phone's settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export function createSystemLinks(): SystemLinks {
  return {
    openSettings,
    async openUrl(url) {
      await openURL(url);
    },
  };
}
