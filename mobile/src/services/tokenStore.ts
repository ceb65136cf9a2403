import * as SecureStore from 'expo-secure-store';

/** Keeps the server's anonymous device token. */
export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const TOKEN_KEY = 'deviceToken';

export function createTokenStore(): TokenStore {
  // The token identifies one phone, so it must not migrate to another through a backup.
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, options),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, options),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, options),
  };
}
