import * as z from 'zod/mini';

import { isLocalTime } from '../../date/recordTime';

const isEnabled = z.catch(z.boolean(), false);
const localTime = z.string().check(z.refine(isLocalTime));

/**
 * Stored outside the journal directory, so no key or value may reveal a symptom or treatment.
 * Each key has its own default, so that the settings of an earlier release stay valid.
 */
export const reminderSettingsSchema = z.object({
  isLogEnabled: isEnabled,
  logTime: z.catch(localTime, '20:00'),
  isCheckInEnabled: isEnabled,
  checkInIsoWeekday: z.catch(z.int().check(z.gte(1), z.lte(7)), 7),
  checkInTime: z.catch(localTime, '18:00'),
  isDueEnabled: isEnabled,
  isPlanEnabled: isEnabled,
  planTime: z.catch(localTime, '07:30'),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DISABLED_REMINDERS = {
  isLogEnabled: false,
  isCheckInEnabled: false,
  isDueEnabled: false,
  isPlanEnabled: false,
};

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = reminderSettingsSchema.parse({});

export function hasEnabledReminder(settings: Partial<ReminderSettings>): boolean {
  return [settings.isLogEnabled, settings.isCheckInEnabled, settings.isDueEnabled, settings.isPlanEnabled].includes(
    true,
  );
}
