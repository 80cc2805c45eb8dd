import { randomBytes } from 'node:crypto';

import { registerNativeModule } from './registry';

const storedValues = new Map<string, string>();

registerNativeModule('RNAsyncStorage', {
  getKeys: async () => [...storedValues.keys()],
  getValues: async (_database: string, keys: string[]) => keys.map(key => ({ key, value: storedValues.get(key) })),
  removeValues: async (_database: string, keys: string[]) => keys.forEach(key => storedValues.delete(key)),
  setValues: async (_database: string, entries: { key: string; value: string }[]) =>
    entries.forEach(({ key, value }) => storedValues.set(key, value)),
});

registerNativeModule('RNGetRandomValues', {
  getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
});

registerNativeModule('RNHapticFeedback', { trigger: jest.fn() });

export const localizeModule = registerNativeModule('RNLocalize', {
  getCountry: jest.fn(() => 'GB'),
  getTimeZone: () => 'UTC',
  uses24HourClock: jest.fn(() => true),
});

export const bootSplashModule = registerNativeModule('RNBootSplash', { hide: jest.fn().mockResolvedValue(true) });
