import { Linking, Platform } from 'react-native';
import notifee, {
  AlarmType,
  type AndroidAction,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type IOSNotificationCategory,
  type Notification,
  type NotificationSettings,
  RepeatFrequency,
  TriggerType,
} from 'react-native-notify-kit';

import type { Instant } from '../../utils/date/types';
import { createEmitter } from '../../utils/state/observable';
import { createSerialQueue } from '../../utils/task/createSerialQueue';
import { REMINDER_ACTION_LABELS, SNOOZE_MS } from '../../utils/treatment/reminders/reminderKinds';
import type {
  NotificationPermission,
  NotificationResponse,
  NotificationScheduler,
  ScheduledNotification,
} from '../platform/NotificationScheduler';

const ANDROID_CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

const ANDROID_ACTIONS: AndroidAction[] = [
  { title: REMINDER_ACTION_LABELS['all-taken'], pressAction: { id: 'all-taken', launchActivity: 'default' } },
  { title: REMINDER_ACTION_LABELS.snooze, pressAction: { id: 'snooze' } },
];

/** On iOS, React Native starts with the app's scene, so an action that stayed in the background could be lost. */
const IOS_CATEGORY: IOSNotificationCategory = {
  id: 'due',
  actions: Object.entries(REMINDER_ACTION_LABELS).map(([id, title]) => ({ id, title, foreground: true })),
};

const REPEAT_FREQUENCIES = { none: RepeatFrequency.NONE, weekly: RepeatFrequency.WEEKLY };

/** The library throws if a timestamp has passed by the time it is validated. */
const MIN_LEAD_TIME_MS = 1000;

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

async function scheduleNotification({
  id,
  title,
  body,
  deliverAt,
  repeat,
  hasActions,
}: ScheduledNotification): Promise<void> {
  const now = Date.now();
  if (deliverAt <= now) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: ANDROID_CHANNEL.id,
        smallIcon: 'ic_notification',
        ...(hasActions && { actions: ANDROID_ACTIONS }),
      },
      ios: { sound: 'default', ...(hasActions && { categoryId: IOS_CATEGORY.id }) },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(deliverAt, now + MIN_LEAD_TIME_MS),
      repeatFrequency: REPEAT_FREQUENCIES[repeat],
      // Without SCHEDULE_EXACT_ALARM, the library sets an inexact alarm.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

function toSnoozed({ id = '', title = '', body = '' }: Notification, deliverAt: Instant): ScheduledNotification {
  return { id, title, body, deliverAt, repeat: 'none', hasActions: true };
}

async function listSnoozed(ids: readonly string[]): Promise<ScheduledNotification[]> {
  if (ids.length === 0) return [];
  return (await notifee.getTriggerNotifications())
    .flatMap(({ notification, trigger }) =>
      trigger.type === TriggerType.TIMESTAMP ? toSnoozed(notification, trigger.timestamp) : [],
    )
    .filter(({ id }) => ids.includes(id));
}

/** Call it while the bundle loads: Android delivers background events without mounting a component. */
export function createNotificationScheduler(): NotificationScheduler {
  const enqueue = createSerialQueue();
  const responseEmitter = createEmitter<NotificationResponse>({ shouldBuffer: true });
  let hasHandledPress = false;

  async function handlePress({ notification, pressAction }: Event['detail']): Promise<void> {
    if (notification?.id === undefined) return;
    hasHandledPress = true;
    const action = pressAction?.id === 'all-taken' || pressAction?.id === 'snooze' ? pressAction.id : 'open';
    if (action === 'snooze') await enqueue(() => scheduleNotification(toSnoozed(notification, Date.now() + SNOOZE_MS)));
    if (action !== 'snooze' || Platform.OS === 'ios') responseEmitter.emit({ notificationId: notification.id, action });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) await handlePress(detail);
  }

  async function handleLaunchPress(): Promise<void> {
    const initialNotification = await notifee.getInitialNotification();
    // The press that launched the app can also have arrived as an event.
    if (initialNotification && !hasHandledPress) await handlePress(initialNotification);
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => toPermission(await notifee.requestPermission({ badge: false, carPlay: false })),
    openNotificationSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    getExactAlarmPermission: async () =>
      (await notifee.getNotificationSettings()).android.alarm === AndroidNotificationSetting.DISABLED
        ? 'denied'
        : 'granted',
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    replaceSchedule: (notifications, unansweredIds = []) =>
      enqueue(async () => {
        const allNotifications = [...(await listSnoozed(unansweredIds)), ...notifications];
        await notifee.cancelTriggerNotifications();
        if (allNotifications.length === 0) return;
        await notifee.createChannel(ANDROID_CHANNEL);
        if (allNotifications.some(({ hasActions }) => hasActions))
          await notifee.setNotificationCategories([IOS_CATEGORY]);
        for (const notification of allNotifications) await scheduleNotification(notification);
      }),

    subscribeToResponses(listener) {
      void handleLaunchPress();
      return responseEmitter.subscribe(listener);
    },
  };
}
