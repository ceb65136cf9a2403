import type { ApiClient } from '@/services/apiClient';
import type { Network } from '@/services/network';
import { runWithTimeout } from '@/services/requestTimeout';
import type { TokenStore } from '@/services/tokenStore';

const FORGET_TIMEOUT_MS = 3000;

interface DeviceServices {
  apiClient: ApiClient;
  network: Network;
  tokenStore: TokenStore;
}

/**
 * Deletes the device token and, when online, asks the server to forget it. Without a token it
 * sends nothing. It rejects only when the token cannot be deleted from the phone.
 */
export async function forgetDevice({
  apiClient,
  network,
  tokenStore,
}: DeviceServices): Promise<void> {
  const token = await tokenStore.getToken().catch(() => null);
  await tokenStore.deleteToken();
  if (token === null || !(await network.isOnline())) return;

  // The server's row holds no health data, so a failed request must not fail the deletion.
  await runWithTimeout(FORGET_TIMEOUT_MS, (signal) =>
    apiClient.DELETE('/devices/me', { headers: { Authorization: `Bearer ${token}` }, signal }),
  ).catch(() => undefined);
}
