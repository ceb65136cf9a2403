import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small device settings and caches. Records belong in the database. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export function createKeyValueStore(): KeyValueStore {
  return AsyncStorage;
}
