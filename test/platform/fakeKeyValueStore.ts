import type { KeyValueStore } from '../../src/api/platform/KeyValueStore';

export interface FakeKeyValueStore extends KeyValueStore {
  items: Map<string, string>;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}
