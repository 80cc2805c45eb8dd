import * as v from '../../libraries/valibot';
import { isoWeekdaySchema, localTimeSchema } from '../../record/valueSchemas';

const isEnabled = v.fallback(v.boolean(), false);

/**
 * Stored outside the journal directory, so no key or value may reveal a symptom or treatment.
 * Each key has its own default, so that the settings of an earlier release stay valid.
 */
export const reminderSettingsSchema = v.object({
  isLogEnabled: isEnabled,
  logTime: v.fallback(localTimeSchema, '20:00'),
  isCheckInEnabled: isEnabled,
  checkInIsoWeekday: v.fallback(isoWeekdaySchema, 7),
  checkInTime: v.fallback(localTimeSchema, '18:00'),
  isDueEnabled: isEnabled,
  isPlanEnabled: isEnabled,
  planTime: v.fallback(localTimeSchema, '07:30'),
});

export type ReminderSettings = v.InferOutput<typeof reminderSettingsSchema>;

export const DISABLED_REMINDERS = {
  isLogEnabled: false,
  isCheckInEnabled: false,
  isDueEnabled: false,
  isPlanEnabled: false,
};

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = v.parse(reminderSettingsSchema, {});

export function hasEnabledReminder(settings: Partial<ReminderSettings>): boolean {
  return [settings.isLogEnabled, settings.isCheckInEnabled, settings.isDueEnabled, settings.isPlanEnabled].includes(
    true,
  );
}
