import type { SystemLinks } from '@/services/systemLinks';

export interface FakeSystemLinks extends SystemLinks {
  settingsOpenCount: number;
  openedUrls: string[];
}

export function createFakeSystemLinks(): FakeSystemLinks {
  const systemLinks: FakeSystemLinks = {
    settingsOpenCount: 0,
    openedUrls: [],
    async openSettings() {
      systemLinks.settingsOpenCount += 1;
    },
    async openUrl(url) {
      systemLinks.openedUrls.push(url);
    },
  };
  return systemLinks;
}
