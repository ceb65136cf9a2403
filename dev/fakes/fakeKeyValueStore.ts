import type { KeyValueStore } from '@/services/keyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
  /** While set, each write rejects with it. */
  writeError: Error | null;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const store: FakeKeyValueStore = {
    items: new Map(),
    writeError: null,
    getItem: async (key) => store.items.get(key) ?? null,
    async setItem(key, value) {
      if (store.writeError) throw store.writeError;
      store.items.set(key, value);
    },
    async removeItem(key) {
      if (store.writeError) throw store.writeError;
      store.items.delete(key);
    },
  };
  return store;
}
