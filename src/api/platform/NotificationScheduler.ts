import type { Instant } from '../../utils/date/types';
import type { Unsubscribe } from '../../utils/device/types';

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

/** No field may hold a health value: the system stores notifications outside the journal. */
export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  deliverAt: Instant;
  repeat: 'none' | 'weekly';
}

export interface NotificationScheduler {
  /** Android reports `denied` before the first request too, so request whenever the result is not `granted`. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openNotificationSettings(): Promise<void>;
  /** Cancels every pending notification, then schedules those of `notifications` that are still in the future. */
  replaceSchedule(notifications: readonly ScheduledNotification[]): Promise<void>;
  /** Calls `listener` with the id of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (notificationId: string) => void): Unsubscribe;
}
