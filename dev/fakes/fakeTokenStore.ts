import type { TokenStore } from '@/services/tokenStore';

export interface FakeTokenStore extends TokenStore {
  token: string | null;
  /** While true, every method rejects, as a locked keychain does. */
  isFailing: boolean;
}

export function createFakeTokenStore(): FakeTokenStore {
  function throwIfFailing(): void {
    if (tokenStore.isFailing) throw new Error('tokenStore.isFailing is true');
  }

  const tokenStore: FakeTokenStore = {
    token: null,
    isFailing: false,
    async getToken() {
      throwIfFailing();
      return tokenStore.token;
    },
    async setToken(token) {
      throwIfFailing();
      tokenStore.token = token;
    },
    async deleteToken() {
      throwIfFailing();
      tokenStore.token = null;
    },
  };
  return tokenStore;
}
