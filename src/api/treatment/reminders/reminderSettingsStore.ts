import { createSerialQueue } from '../../../utils/task/createSerialQueue';
import {
  DEFAULT_REMINDER_SETTINGS,
  hasEnabledReminder,
  type ReminderSettings,
  reminderSettingsSchema,
} from '../../../utils/treatment/reminders/reminderSettings';
import type { KeyValueStore } from '../../platform/KeyValueStore';
import { readStoredJson } from '../../settings/readStoredJson';

const REMINDER_SETTINGS_KEY = 'reminders';

const enqueueUpdate = createSerialQueue();

export async function loadReminderSettings(keyValueStore: KeyValueStore): Promise<ReminderSettings> {
  const settings = await readStoredJson(keyValueStore, REMINDER_SETTINGS_KEY, reminderSettingsSchema);
  return settings ?? DEFAULT_REMINDER_SETTINGS;
}

export function updateReminderSettings(
  keyValueStore: KeyValueStore,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  return enqueueUpdate(async () => {
    const settings = { ...(await loadReminderSettings(keyValueStore)), ...changes };
    await keyValueStore.setItem(REMINDER_SETTINGS_KEY, JSON.stringify(settings));
  });
}

/** Stores the `settings` of a backup, unless the user has already chosen reminders on this phone. */
export async function restoreReminderSettings(keyValueStore: KeyValueStore, settings: ReminderSettings): Promise<void> {
  if (hasEnabledReminder(settings) && (await keyValueStore.getItem(REMINDER_SETTINGS_KEY)) === null) {
    await updateReminderSettings(keyValueStore, settings);
  }
}
