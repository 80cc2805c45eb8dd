import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';
import notifee, { AlarmType, EventType, RepeatFrequency } from 'react-native-notify-kit';

import { notifyKitModule } from '../../../test/native/modules/notifyKit';
import type { ScheduledNotification } from '../platform/NotificationScheduler';
import { createNotificationScheduler } from './notificationScheduler';

const NOW = Date.UTC(2027, 0, 7);
const onBackgroundEventSpy = jest.spyOn(notifee, 'onBackgroundEvent');

function createNotification(id: string, delayMs: number): ScheduledNotification {
  return { id, title: 'Firn', body: 'Reminder', deliverAt: NOW + delayMs, repeat: 'none' };
}

function emitBackgroundEvent(type: EventType, id: string): Promise<void> {
  return onBackgroundEventSpy.mock.lastCall![0]({ type, detail: { notification: { id } } });
}

beforeAll(() => jest.useFakeTimers({ now: NOW }));

test('schedules future notifications with exact alarms and skips past ones', async () => {
  await createNotificationScheduler().replaceSchedule([
    createNotification('past', 0),
    createNotification('imminent', 1),
    { ...createNotification('weekly', 60_000), repeat: 'weekly' },
  ]);

  const alarmManager = { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE };
  expect([...notifyKitModule.pendingTriggers]).toMatchObject([
    ['imminent', { timestamp: NOW + 1000, repeatFrequency: RepeatFrequency.NONE, alarmManager }],
    ['weekly', { timestamp: NOW + 60_000, repeatFrequency: RepeatFrequency.WEEKLY, alarmManager }],
  ]);
});

test('of two overlapping schedules, only the second remains', async () => {
  const scheduler = createNotificationScheduler();
  await Promise.all(['first', 'second'].map(id => scheduler.replaceSchedule([createNotification(id, 60_000)])));
  expect([...notifyKitModule.pendingTriggers.keys()]).toEqual(['second']);
});

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorizationStatus %d to %s', async (authorizationStatus, expectedPermission) => {
  notifyKitModule.requestPermission.mockResolvedValueOnce({ authorizationStatus });
  expect(await createNotificationScheduler().requestPermission()).toBe(expectedPermission);
});

test.each([true, false])('delivers the launch tap once (also sent as an event: %s)', async isSentAsEvent => {
  const scheduler = createNotificationScheduler();
  notifyKitModule.getInitialNotification.mockResolvedValueOnce({ notification: { id: 'launch' } });
  if (isSentAsEvent) await emitBackgroundEvent(EventType.PRESS, 'launch');

  const listener = jest.fn();
  scheduler.subscribeToResponses(response => listener(response.notificationId));
  await flushPromises();
  expect(listener.mock.calls).toEqual([['launch']]);
});

test('delivers foreground and background taps, and no other event type', async () => {
  const listener = jest.fn();
  createNotificationScheduler().subscribeToResponses(response => listener(response.notificationId));

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: EventType.PRESS,
    detail: { notification: { id: 'foreground' } },
  });
  await emitBackgroundEvent(EventType.DELIVERED, 'delivered');
  await emitBackgroundEvent(EventType.PRESS, 'background');
  expect(listener.mock.calls).toEqual([['foreground'], ['background']]);
});
