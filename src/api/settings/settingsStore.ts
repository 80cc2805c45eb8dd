import type { Unsubscribe } from '../../utils/device/types';
import { v4 as createRandomUuid } from '../../utils/libraries/uuid';
import * as v from '../../utils/libraries/valibot';
import { type Settings, settingsSchema } from '../../utils/settings/settings';
import { createEmitter } from '../../utils/state/observable';
import { createSerialQueue } from '../../utils/task/createSerialQueue';
import type { KeyValueStore } from '../platform/KeyValueStore';
import { readStoredJson } from './readStoredJson';

export const SETTINGS_KEY = 'settings';

export interface SettingsStore {
  /** Stores and returns the defaults on a fresh install. */
  loadSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  subscribeToUpdates(listener: (settings: Settings) => void): Unsubscribe;
  /** Restores the defaults with a new installId. An analytics opt-out is kept. */
  resetSettings(): Promise<Settings>;
}

export function createSettingsStore(keyValueStore: KeyValueStore): SettingsStore {
  const enqueue = createSerialQueue();
  const updateEmitter = createEmitter<Settings>();

  async function writeSettings(values: Partial<Settings>): Promise<Settings> {
    const settings = v.parse(settingsSchema, { installId: createRandomUuid(), ...values });
    await keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
    return settings;
  }

  async function readSettings(): Promise<Settings> {
    const settings = await readStoredJson(keyValueStore, SETTINGS_KEY, settingsSchema);
    if (settings) return settings;
    // Corrupt settings may have held an opt-out or a lock, so both default to on.
    const isCorrupt = (await keyValueStore.getItem(SETTINGS_KEY)) !== null;
    return writeSettings({ analyticsOptOut: isCorrupt, isAppLockEnabled: isCorrupt });
  }

  return {
    loadSettings: () => enqueue(readSettings),
    updateSettings: changes =>
      enqueue(async () => {
        const settings = await writeSettings({ ...(await readSettings()), ...changes });
        updateEmitter.emit(settings);
        return settings;
      }),
    subscribeToUpdates: updateEmitter.subscribe,
    resetSettings: () =>
      enqueue(async () => writeSettings({ analyticsOptOut: (await readSettings()).analyticsOptOut })),
  };
}
