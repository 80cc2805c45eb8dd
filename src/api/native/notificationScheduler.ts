import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import { createSerialQueue } from '../../utils/task/createSerialQueue';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../platform/NotificationScheduler';
import { createBufferedEmitter } from './createBufferedEmitter';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

const REPEAT_FREQUENCIES = { none: RepeatFrequency.NONE, weekly: RepeatFrequency.WEEKLY };

/** The library throws if a timestamp has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function scheduleNotification({ id, title, body, deliverAt, repeat }: ScheduledNotification): Promise<void> {
  const now = Date.now();
  if (deliverAt <= now) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: { channelId: ANDROID_CHANNEL.id, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(deliverAt, now + MIN_LEAD_TIME_MS),
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** Call it while the bundle loads: Android delivers background events without mounting a component. */
export function createNotificationScheduler(): NotificationScheduler {
  const enqueue = createSerialQueue();
  const tapEmitter = createBufferedEmitter<string>();
  let hasEmittedTap = false;

  function emitTap(notification: Notification | undefined): void {
    if (notification?.id === undefined) return;
    hasEmittedTap = true;
    tapEmitter.emit(notification.id);
  }

  async function emitTapOnPress({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) emitTap(detail.notification);
  }

  async function emitLaunchTap(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification().catch(() => null);
    // The tap that launched the app can also have arrived as an event.
    if (!hasEmittedTap) emitTap(initialNotification?.notification);
  }

  notifee.onBackgroundEvent(emitTapOnPress);
  notifee.onForegroundEvent(emitTapOnPress);

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

    replaceSchedule: notifications =>
      enqueue(async () => {
        await notifee.cancelTriggerNotifications();
        if (notifications.length > 0) await notifee.createChannel(ANDROID_CHANNEL);
        for (const notification of notifications) await scheduleNotification(notification);
      }),

    subscribeToTaps(listener) {
      void emitLaunchTap();
      return tapEmitter.subscribe(listener);
    },
  };
}
