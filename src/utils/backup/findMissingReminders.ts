import type { DISABLED_REMINDERS, ReminderSettings } from '../treatment/reminders/reminderSettings';

type SwitchKey = keyof typeof DISABLED_REMINDERS;

const DETAIL_KEYS: Record<SwitchKey, (keyof ReminderSettings)[]> = {
  isLogEnabled: ['logTime'],
  isCheckInEnabled: ['checkInIsoWeekday', 'checkInTime'],
  isDueEnabled: [],
  isPlanEnabled: ['planTime'],
};

/** Returns the settings of the reminders that are on in `incoming` and off in `local`, or null if there are none. */
export function findMissingReminders(
  local: ReminderSettings,
  incoming: ReminderSettings,
): Partial<ReminderSettings> | null {
  const keys = (Object.keys(DETAIL_KEYS) as SwitchKey[])
    .filter(key => incoming[key] && !local[key])
    .flatMap(key => [key, ...DETAIL_KEYS[key]]);
  return keys.length > 0 ? Object.fromEntries(keys.map(key => [key, incoming[key]])) : null;
}
