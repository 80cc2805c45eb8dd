import type { KeyValueStore } from '../../src/api/platform/KeyValueStore';
import type { Observable } from '../../src/utils/state/observable';

const APP_PREFIX = 'firn:';
const DEV_PREFIX = 'firn-dev:';

export const localKeyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(APP_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(APP_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(APP_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(APP_PREFIX))
      .map(key => key.slice(APP_PREFIX.length)),
};

/** Keeps simulated device state across reloads, outside the app's KeyValueStore. */
export function persistObservable<Value>(key: string, observable: Observable<Value>): void {
  const storedJson = localStorage.getItem(DEV_PREFIX + key);
  if (storedJson !== null) observable.set(JSON.parse(storedJson) as Value);
  observable.subscribe(value => localStorage.setItem(DEV_PREFIX + key, JSON.stringify(value)));
}
