import { createTestContext } from '../../../test/createTestContext';
import {
  loadReminderSettings,
  restoreReminderSettings,
  updateReminderSettings,
} from '../../api/treatment/reminders/reminderSettingsStore';
import { DEFAULT_REMINDER_SETTINGS } from '../../utils/treatment/reminders/reminderSettings';
import { invalidateQueries } from '../journalApi';
import { createStore } from '../store';
import { startReminderSync } from './reminderSync';

let context, store, replaceSchedule, stopSync;

const flushTimers = () => jest.advanceTimersByTimeAsync(100);
const getNextDelivery = () => new Date(context.notificationScheduler.schedule.get()[0].deliverAt).toISOString();

async function reactivateApp() {
  context.device.setLifecycleState('background');
  context.device.setLifecycleState('active');
  await flushTimers();
}

beforeEach(async () => {
  context = createTestContext();
  await context.database.open();
  jest.useFakeTimers();
  context.notificationScheduler.permission.set('granted');
  await updateReminderSettings(context.keyValueStore, { isLogEnabled: true });
  replaceSchedule = jest.spyOn(context.notificationScheduler, 'replaceSchedule');
  store = createStore(context);
  stopSync = store.dispatch(startReminderSync());
  await flushTimers();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

test('startReminderSync on activation after travel restores the local clock time', async () => {
  expect(getNextDelivery()).toBe('2027-01-07T20:00:00.000Z');
  context.clock.setTimeZone('America/Los_Angeles');
  await reactivateApp();
  expect(getNextDelivery()).toBe('2027-01-08T04:00:00.000Z');
});

test('startReminderSync applies an equal schedule again on activation, but not after a journal change', async () => {
  store.dispatch(invalidateQueries());
  await flushTimers();
  expect(replaceSchedule).toHaveBeenCalledTimes(1);
  await reactivateApp();
  expect(replaceSchedule).toHaveBeenCalledTimes(2);
});

test('startReminderSync retries a failed scheduling call', async () => {
  replaceSchedule.mockRejectedValueOnce(new Error('The notification service is unavailable'));
  context.clock.setNow('2027-06-01T12:00Z');
  await reactivateApp();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(getNextDelivery()).toBe('2027-06-01T19:00:00.000Z');
});

test('restoreReminderSettings stores settings only where none were chosen', async () => {
  const restoredSettings = { ...DEFAULT_REMINDER_SETTINGS, isDueEnabled: true };
  const freshStore = createTestContext().keyValueStore;
  await restoreReminderSettings(freshStore, restoredSettings);
  await restoreReminderSettings(context.keyValueStore, restoredSettings);
  expect(await loadReminderSettings(freshStore)).toEqual(restoredSettings);
  expect(await loadReminderSettings(context.keyValueStore)).toMatchObject({ isLogEnabled: true, isDueEnabled: false });
});
