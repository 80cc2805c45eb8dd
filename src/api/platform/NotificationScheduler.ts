import type { Unsubscribe } from '../../utils/device/types';
import type { Reminder } from '../../utils/treatment/reminders/buildReminderSchedule';
import type { ReminderAction } from '../../utils/treatment/reminders/reminderKinds';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

/** No field may hold a health value: the system stores notifications outside the journal. */
export type ScheduledNotification = Reminder;

export interface NotificationResponse {
  notificationId: string;
  action: ReminderAction;
}

export interface NotificationScheduler {
  /** Android reports `denied` before the first request too, so request whenever the result is not `granted`. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  /** Without this permission, Android can deliver a notification up to an hour late. iOS always grants it. */
  getExactAlarmPermission(): Promise<'denied' | 'granted'>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Cancels every pending notification, then schedules those of `notifications` that are still in the future.
   * A snoozed notification stays pending only if its id is in `unansweredIds`.
   */
  replaceSchedule(notifications: readonly ScheduledNotification[], unansweredIds?: readonly string[]): Promise<void>;
  /**
   * Calls `listener` with each response that opened the app, including one that launched it. The scheduler itself
   * delivers a snoozed notification again after SNOOZE_MS, since the app may not be running.
   */
  subscribeToResponses(listener: (response: NotificationResponse) => void): Unsubscribe;
}
