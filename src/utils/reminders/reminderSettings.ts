import * as z from 'zod/mini';

import { isLocalTime } from '../date/recordTime';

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

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isLogEnabled: false,
  logTime: '20:00',
  isCheckInEnabled: false,
  checkInIsoWeekday: 7,
  checkInTime: '18:00',
  isDueEnabled: false,
  isPlanEnabled: false,
  planTime: '07:30',
};

export function hasEnabledReminder(settings: ReminderSettings): boolean {
  return settings.isLogEnabled || settings.isCheckInEnabled || settings.isDueEnabled || settings.isPlanEnabled;
}
