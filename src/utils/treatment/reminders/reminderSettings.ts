import * as z from 'zod/mini';

import { isLocalTime } from '../../date/recordTime';

const localTime = z.string().check(z.refine(isLocalTime));

/** Stored outside the journal directory, so no key or value may reveal a symptom or treatment. */
export const reminderSettingsSchema = z.object({
  isLogEnabled: z.boolean(),
  logTime: localTime,
  isCheckInEnabled: z.boolean(),
  checkInIsoWeekday: z.int().check(z.gte(1), z.lte(7)),
  checkInTime: localTime,
  isDueEnabled: z.boolean(),
  isPlanEnabled: z.boolean(),
  planTime: localTime,
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DISABLED_REMINDERS = {
  isLogEnabled: false,
  isCheckInEnabled: false,
  isDueEnabled: false,
  isPlanEnabled: false,
};

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  ...DISABLED_REMINDERS,
  logTime: '20:00',
  checkInIsoWeekday: 7,
  checkInTime: '18:00',
  planTime: '07:30',
};

export function hasEnabledReminder(settings: Partial<ReminderSettings>): boolean {
  return [settings.isLogEnabled, settings.isCheckInEnabled, settings.isDueEnabled, settings.isPlanEnabled].includes(
    true,
  );
}
