import assert from 'node:assert/strict';

import type { JournalContext } from '../../../src/api/JournalContext';
import { buildMedication, storeMedications } from '../../medicationBuilders';
import { launchApp } from '../AppDriver';
import type { Phone } from '../createPhone';
import { testOnPhones } from '../testOnPhones';
import { enableReminder, launchFromNotification, openFromMore, runInBackground } from '../userActions';

const LOCKED = { settings: { isAppLockEnabled: true } };
const TAKEN_INTAKE = { status: 'taken', scheduled_date: '2027-01-08', scheduled_time: '08:00' };

const createFolicAcidOptions = (...times: string[]) => ({
  fillJournal: (context: JournalContext) =>
    storeMedications(context, [
      buildMedication('2026-06-01', { name: 'Folic acid', schedule: { kind: 'daily', times } }),
    ]),
});
const FOLIC_ACID = createFolicAcidOptions('08:00');

const listIntakes = ({ sqlite }: Phone) =>
  sqlite.queryJournal('SELECT status, scheduled_date, scheduled_time FROM medication_intake');

function listDeliveryTimes({ notifications }: Phone): string[] {
  return notifications.listPending().map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(0, 16));
}

testOnPhones('a tap on the daily reminder starts the app and opens the day log once', {}, async phone => {
  await enableReminder(await launchApp(phone), 'Daily log');
  const app = await launchFromNotification(phone);
  app.getControl('button', 'Add symptoms');
  await app.pressButton('Cancel');
  await runInBackground(app, () => undefined);
  app.getControl('button', 'Log symptom');
});

testOnPhones('a tap that starts the locked app opens the day log only after the unlock', LOCKED, async phone => {
  await enableReminder(await launchApp(phone), 'Daily log');
  phone.biometrics.isCancelling = true;
  const app = await launchFromNotification(phone);
  assert.equal(app.getScreenText(), 'Firn is locked\nUnlock');
  phone.biometrics.isCancelling = false;
  await app.pressButton('Unlock');
  app.getControl('button', 'Add symptoms');
});

testOnPhones('"All taken" starts the app and records the 08:00 dose once', FOLIC_ACID, async phone => {
  await enableReminder(await launchApp(phone), 'Medications due');
  assert.doesNotMatch(JSON.stringify(phone.notifications.listPending()), /Folic|15 mg/);
  const app = await launchFromNotification(phone, 'All taken');
  assert.match(app.getScreenText(), /Folic acid taken/);
  assert.deepEqual(listIntakes(phone), [TAKEN_INTAKE]);
});

testOnPhones(
  '"All taken" that starts the locked app records the dose only after the unlock',
  { ...FOLIC_ACID, ...LOCKED },
  async phone => {
    await enableReminder(await launchApp(phone), 'Medications due');
    phone.biometrics.isCancelling = true;
    const app = await launchFromNotification(phone, 'All taken');
    assert.deepEqual(listIntakes(phone), []);
    phone.biometrics.isCancelling = false;
    await app.pressButton('Unlock');
    assert.deepEqual(listIntakes(phone), [TAKEN_INTAKE]);
  },
);

for (const appState of ['active', 'background'] as const) {
  testOnPhones(`"All taken" records the dose while the app's state is ${appState}`, FOLIC_ACID, async phone => {
    const app = await launchApp(phone);
    await enableReminder(app, 'Medications due');
    phone.system.setAppState(appState);
    phone.notifications.pressNotification(await phone.notifications.deliverNext(), 'All taken');
    phone.system.setAppState('active');
    await app.waitUntilIdle();
    assert.deepEqual(listIntakes(phone), [TAKEN_INTAKE]);
  });
}

testOnPhones(
  '"In 30 minutes" on the stopped and locked app repeats the reminder at 08:30, also after a launch',
  { ...FOLIC_ACID, ...LOCKED },
  async phone => {
    const expectedTimes = ['2027-01-08T08:30', '2027-01-09T08:00'];
    await enableReminder(await launchApp(phone), 'Medications due');
    phone.biometrics.isCancelling = true;
    await launchFromNotification(phone, 'In 30 minutes');
    assert.deepEqual(listDeliveryTimes(phone).slice(0, 2), expectedTimes);

    phone.biometrics.isCancelling = false;
    await launchApp(phone);
    assert.deepEqual(listDeliveryTimes(phone).slice(0, 2), expectedTimes);
    assert.deepEqual(listIntakes(phone), []);
    await launchFromNotification(phone, 'All taken');
    assert.deepEqual(listIntakes(phone), [TAKEN_INTAKE]);
  },
);

testOnPhones(
  'replaceSchedule with four doses a day, every reminder and a snooze stays within the 64 notifications of iOS',
  { ...createFolicAcidOptions('08:00', '12:00', '16:00', '22:00'), platform: 'ios' },
  async phone => {
    const app = await launchApp(phone);
    for (const name of ['Medications due', 'Daily log', 'Weekly FSS check-in']) await enableReminder(app, name);
    await launchFromNotification(phone, 'In 30 minutes');
    assert.equal(listDeliveryTimes(phone)[0], '2027-01-07T16:30');
    assert.ok(listDeliveryTimes(phone).length <= 64);
  },
);

testOnPhones(
  'RemindersScreen with the permission denied schedules nothing until it is granted in the system settings',
  {},
  async phone => {
    phone.notifications.isGrantingPermission = false;
    const app = await launchApp(phone);
    await openFromMore(app, 'Reminders');
    await app.pressControl('switch', 'Daily log');
    assert.match(app.getScreenText(), /notifications are turned off for Firn/);
    assert.deepEqual(listDeliveryTimes(phone), []);

    await app.pressButton('Open settings');
    assert.equal((phone.system.isIos ? phone.core : phone.notifications).settingsOpenCount, 1);
    await runInBackground(app, () => (phone.notifications.permission = 'granted'));
    assert.equal(listDeliveryTimes(phone)[0], '2027-01-07T20:00');
  },
);
