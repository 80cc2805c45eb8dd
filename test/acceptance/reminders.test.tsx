import { act, screen, waitFor } from '@testing-library/react-native';

import { medicationRepository } from '../../src/api/treatment/medication/medicationRepository';
import { createReminderId } from '../../src/utils/treatment/reminders/reminderKinds';
import { buildMedication, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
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

async function tapReminder({ notificationScheduler }, kind) {
  act(() => notificationScheduler.tapNotification(createReminderId(kind, 0)));
  await flushUpdates();
}

test('the daily reminder follows its time and the journal, and "Delete all data" cancels it', async () => {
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

test('reminders stop with their medication, including the rest of that day', async () => {
  const context = createTestContext();
  await storeRecords(context, medicationRepository, [
    buildMedication('2026-06-01', { schedule: { kind: 'daily', times: ['20:00'] } }),
  ]);
  await renderApp({ context });
  await pressButton('Methotrexate');
  await pressButton('Reminders, Off');
  await pressControl('switch', 'Medications due');
  await waitForNextDelivery(context, '2027-01-07T20:00Z');

  await pressButton('Back');
  await pressButton('Stop');
  await pressButton('Stop medication');
  await waitForNextDelivery(context, undefined);
});

test('a refused permission is explained, and granting it in the system settings starts the reminders', async () => {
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

test('a tap opens its screen, also at launch, and never discards an open form', async () => {
  const context = createTestContext();
  context.notificationScheduler.tapNotification(createReminderId('log', 0));
  await renderApp({ context });
  await screen.findByLabelText('All symptoms');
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
