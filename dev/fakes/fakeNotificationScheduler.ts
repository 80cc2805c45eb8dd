import type {
  NotificationPermission,
  NotificationResponse,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/api/platform/NotificationScheduler';
import type { Clock } from '../../src/utils/date/types';
import { createEmitter, createObservable, type Observable } from '../../src/utils/state/observable';
import { type ReminderAction, SNOOZE_MS } from '../../src/utils/treatment/reminders/reminderKinds';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** A request turns `undetermined` into `granted` and leaves `denied` as it is. */
  permission: Observable<NotificationPermission>;
  isExactAlarmDenied: Observable<boolean>;
  schedule: Observable<readonly ScheduledNotification[]>;
  /** A tap before the app subscribes is delivered on subscription, like one that launches the app. */
  tapNotification(notificationId: string, action?: ReminderAction): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const permission = createObservable<NotificationPermission>('undetermined');
  const isExactAlarmDenied = createObservable(false);
  const schedule = createObservable<readonly ScheduledNotification[]>([]);
  const responses = createEmitter<NotificationResponse>({ shouldBuffer: true });
  const notificationsById = new Map<string, ScheduledNotification>();

  function setSchedule(notifications: readonly ScheduledNotification[]): void {
    for (const notification of notifications) notificationsById.set(notification.id, notification);
    schedule.set(
      notifications
        .filter(({ deliverAt }) => deliverAt > clock.getNow())
        .sort((left, right) => left.deliverAt - right.deliverAt),
    );
  }

  return {
    permission,
    isExactAlarmDenied,
    schedule,
    getPermission: async () => permission.get(),
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set('granted');
      return permission.get();
    },
    openNotificationSettings: () => Promise.resolve(),
    getExactAlarmPermission: async () => (isExactAlarmDenied.get() ? 'denied' : 'granted'),
    openExactAlarmSettings: () => Promise.resolve(),
    async replaceSchedule(notifications, unansweredIds = []) {
      setSchedule([...schedule.get().filter(({ id }) => unansweredIds.includes(id)), ...notifications]);
    },
    subscribeToResponses: responses.subscribe,
    tapNotification(notificationId, action = 'open') {
      const notification = notificationsById.get(notificationId);
      if (notification && action === 'snooze') {
        const others = schedule.get().filter(({ id }) => id !== notificationId);
        setSchedule([...others, { ...notification, deliverAt: clock.getNow() + SNOOZE_MS }]);
      }
      responses.emit({ notificationId, action });
    },
  };
}
