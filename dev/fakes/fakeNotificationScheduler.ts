import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/api/platform/NotificationScheduler';
import type { Clock } from '../../src/utils/date/types';
import { createEmitter, createObservable, type Observable } from './observable';

export interface FakeNotificationScheduler extends NotificationScheduler {
  /** A request turns `undetermined` into `granted` and leaves `denied` as it is. */
  permission: Observable<NotificationPermission>;
  schedule: Observable<readonly ScheduledNotification[]>;
  /** A tap before the app subscribes is delivered on subscription, like one that launches the app. */
  tapNotification(notificationId: string): void;
}

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  const permission = createObservable<NotificationPermission>('undetermined');
  const schedule = createObservable<readonly ScheduledNotification[]>([]);
  const taps = createEmitter<string>({ shouldBuffer: true });
  return {
    permission,
    schedule,
    getPermission: async () => permission.get(),
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set('granted');
      return permission.get();
    },
    openNotificationSettings: () => Promise.resolve(),
    async replaceSchedule(notifications) {
      schedule.set(notifications.filter(notification => notification.deliverAt > clock.getNow()));
    },
    subscribeToTaps: taps.subscribe,
    tapNotification: taps.emit,
  };
}
