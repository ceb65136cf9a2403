import { getNetworkStateAsync } from 'expo-network';

export interface Network {
  /** Asks the operating system and sends no request. An unknown state counts as online. */
  isOnline(): Promise<boolean>;
}

export function createNetwork(): Network {
  return {
    isOnline: () =>
      getNetworkStateAsync().then(
        (state) => state.isConnected !== false,
        () => true,
      ),
  };
}
