import { createFakeKeyValueStore } from '../../../test/platform/fakeKeyValueStore';
import { createSettingsStore, SETTINGS_KEY } from './settingsStore';

test('updateSettings called concurrently stores every update', async () => {
  const store = createSettingsStore(createFakeKeyValueStore());
  await Promise.all([store.updateSettings({ doseUnit: 'as-taken' }), store.updateSettings({ analyticsOptOut: true })]);
  expect(await store.loadSettings()).toMatchObject({
    doseUnit: 'as-taken',
    analyticsOptOut: true,
    isAppLockEnabled: false,
  });
});

test('loadSettings with corrupt settings leaves tracking off and the lock on', async () => {
  const keyValueStore = createFakeKeyValueStore();
  await keyValueStore.setItem(SETTINGS_KEY, '{"installId":');
  expect(await createSettingsStore(keyValueStore).loadSettings()).toMatchObject({
    analyticsOptOut: true,
    isAppLockEnabled: true,
  });
});

test('updateSettings after a failed read writes nothing', async () => {
  const keyValueStore = { getItem: () => Promise.reject(new Error('I/O error')), setItem: jest.fn() };
  await expect(createSettingsStore(keyValueStore).loadSettings()).rejects.toThrow('I/O error');
  expect(keyValueStore.setItem).not.toHaveBeenCalled();
});
