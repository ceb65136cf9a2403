import type { Network } from '@/services/network';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    setOnline(value) {
      isOnline = value;
    },
  };
}
