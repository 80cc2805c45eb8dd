import { act, screen, waitFor } from '@testing-library/react-native';

import { intakeRepository } from '../../src/api/treatment/medication/intakeRepository';
import { updateReminderSettings } from '../../src/api/treatment/reminders/reminderSettingsStore';
import { createReminderId } from '../../src/utils/treatment/reminders/reminderKinds';
import { createTestContext } from '../createTestContext';
import { buildMedication, storeMedications } from '../medicationBuilders';
import { enterText, flushUpdates, pressButton, pressControl, renderApp } from '../renderApp';

async function enableDailyLog() {
  await pressControl('tab', 'More');
  await pressButton('Reminders');
  await pressControl('switch', 'Daily log');
}

function waitForNextDelivery({ notificationScheduler }, expectedTime: string | undefined) {
  return waitFor(() =>
    expect(notificationScheduler.schedule.get()[0]?.deliverAt).toBe(expectedTime && Date.parse(expectedTime)),
  );
}

async function tapReminder({ notificationScheduler }, kind, action = 'open', date = '2027-01-07') {
  act(() => notificationScheduler.tapNotification(createReminderId({ kind, date, time: '08:00' }), action));
  await flushUpdates();
}

test('RemindersScreen sets a daily reminder that follows its time and the journal, and "Delete all data" cancels it', async () => {
  const context = await renderApp();
  expect(context.notificationScheduler.permission.get()).toBe('undetermined');
  await enableDailyLog();
  await enterText('Daily log time', '21:15');
  await waitForNextDelivery(context, '2027-01-07T21:15Z');

  await pressButton('Back');
  await pressControl('tab', 'Today');
  await pressButton('No symptoms today');
  await waitForNextDelivery(context, '2027-01-08T21:15Z');

  await pressControl('tab', 'More');
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText(/DELETE/, 'DELETE');
  await pressButton('Delete all data');
  await screen.findByLabelText('I understand');
  await waitForNextDelivery(context, undefined);
});

test('StopMedicationDialog cancels the reminders, including the rest of that day', async () => {
  const context = createTestContext();
  await storeMedications(context, [buildMedication('2026-06-01', { schedule: { kind: 'daily', times: ['20:00'] } })]);
  await renderApp({ context });
  await pressControl('tab', 'More');
  await pressButton('Meds & courses');
  await pressButton('Methotrexate');
  await pressButton('Reminders, Off');
  await pressControl('switch', 'Medications due');
  await waitForNextDelivery(context, '2027-01-07T20:00Z');

  await pressButton('Back');
  await pressButton('Stop');
  await pressButton('Stop medication');
  await waitForNextDelivery(context, undefined);
});

test('RemindersScreen explains a refused permission, and granting it in the system settings starts the reminders', async () => {
  const context = createTestContext();
  const { notificationScheduler, device } = context;
  const openSettings = jest.spyOn(notificationScheduler, 'openNotificationSettings');
  notificationScheduler.permission.set('denied');
  await renderApp({ context });
  await enableDailyLog();
  expect(await screen.findByText(/notifications are turned off for Firn/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  act(() => device.setLifecycleState('background'));
  notificationScheduler.permission.set('granted');
  act(() => device.setLifecycleState('active'));
  expect(await screen.findByText('Next: Today, 20:00')).toBeOnTheScreen();
  await waitForNextDelivery(context, '2027-01-07T20:00Z');
});

test('ReminderResponder opens the screen of a tap, also at launch, and never discards an open form', async () => {
  const context = createTestContext();
  await tapReminder(context, 'log');
  await renderApp({ context });
  await screen.findByLabelText('Add symptoms');
  await pressButton('Cancel');

  await pressControl('tab', 'More');
  await pressButton('Meds & courses');
  await pressButton('Add medication');
  await enterText('Name', 'Vitamin B12');
  await tapReminder(context, 'due');
  expect(screen.getByText('Medication reminder. Go to Today when you have finished here.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Vitamin B12')).toBeOnTheScreen();
  await pressButton('Save');
  await screen.findByText('Medication saved');

  await tapReminder(context, 'due');
  expect(await screen.findByLabelText('Log symptom')).toBeOnTheScreen();
  await tapReminder(context, 'check-in');
  expect(await screen.findByLabelText('Save')).toBeDisabled();
});

test.each(['Export', 'Backup & restore', 'Import'])(
  'ReminderResponder opens the screen of a tap from %s',
  async name => {
    const context = await renderApp();
    await pressControl('tab', 'More');
    await pressButton(name);
    await tapReminder(context, 'check-in');
    expect(await screen.findByLabelText('Save')).toBeDisabled();
  },
);

test('RemindersScreen offers exact alarms while they are denied', async () => {
  const context = createTestContext();
  const openSettings = jest.spyOn(context.notificationScheduler, 'openExactAlarmSettings');
  context.notificationScheduler.isExactAlarmDenied.set(true);
  await renderApp({ context });
  await enableDailyLog();
  await pressButton('Allow exact alarms');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

describe('the 08:00 reminder of folic acid', () => {
  const folicAcid = buildMedication('2026-06-01', {
    name: 'Folic acid',
    schedule: { kind: 'daily', times: ['08:00'] },
  });
  let context;
  const loadIntakes = () => intakeRepository.selectRecords(context.database, '');

  beforeEach(async () => {
    context = createTestContext({ now: '2027-01-07T07:59Z' });
    context.notificationScheduler.permission.set('granted');
    await updateReminderSettings(context.keyValueStore, { isDueEnabled: true });
    await storeMedications(context, [folicAcid]);
  });

  test('ReminderResponder records All taken only after the unlock, once, and names it', async () => {
    await context.settingsStore.updateSettings({ isAppLockEnabled: true });
    await renderApp({ context });
    act(() => context.device.setLifecycleState('background'));
    await tapReminder(context, 'due', 'all-taken');
    await tapReminder(context, 'due', 'all-taken');
    expect(await loadIntakes()).toEqual([]);
    act(() => context.device.setLifecycleState('active'));
    expect(await screen.findByText('Folic acid taken')).toBeOnTheScreen();
    expect(await loadIntakes()).toMatchObject([{ slot: { date: '2027-01-07', time: '08:00' } }]);
    await pressButton('Undo');
    expect(await loadIntakes()).toEqual([]);
  });

  test('ReminderResponder records nothing for All taken on yesterday’s reminder', async () => {
    await renderApp({ context });
    await tapReminder(context, 'due', 'all-taken', '2027-01-06');
    expect(await screen.findByText('That reminder is out of date, so nothing was recorded.')).toBeOnTheScreen();
    expect(await loadIntakes()).toEqual([]);
  });

  test('ReminderResponder asks by name before All taken records a weekly drug', async () => {
    await storeMedications(context, [
      buildMedication('2026-06-01', { schedule: { kind: 'weekdays', isoWeekdays: [4], times: ['08:00'] } }),
    ]);
    await renderApp({ context });
    await tapReminder(context, 'due', 'all-taken');
    expect(await screen.findByText('Did you take Methotrexate 15 mg?')).toBeOnTheScreen();
    await pressButton('Not yet');
    expect(await loadIntakes()).toMatchObject([{ medicationId: folicAcid.id }]);
  });

  test('startReminderSync keeps a snoozed reminder until its dose is ticked', async () => {
    await renderApp({ context });
    await waitForNextDelivery(context, '2027-01-07T08:00Z');
    context.clock.setNow('2027-01-07T08:05Z');
    act(() => context.device.setLifecycleState('background'));
    await tapReminder(context, 'due', 'snooze');
    act(() => context.device.setLifecycleState('active'));
    await flushUpdates();
    await waitForNextDelivery(context, '2027-01-07T08:35Z');
    await pressButton('All taken');
    await waitForNextDelivery(context, '2027-01-08T08:00Z');
  });
});
