import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { launchApp } from '../AppDriver';
import type { Phone } from '../createPhone';
import { testOnPhones } from '../testOnPhones';
import { logEntry, openFromMore } from '../userActions';

const IPHONE = { platform: 'ios' } as const;

const createMessage = (value: number) => ({
  uuid: randomUUID(),
  kind: 'symptom',
  symptomId: 'cough',
  value,
  at: '2027-01-07T09:00:00Z',
});

const listSeverities = ({ sqlite }: Phone) =>
  sqlite.queryJournal('SELECT severity FROM symptom_entry ORDER BY severity');

const getAcknowledgedIds = ({ watch }: Phone) =>
  new Set(watch.transferredUserInfo.flatMap(userInfo => Reflect.get(userInfo, 'ackedUuids')));

for (const isAppLockEnabled of [false, true]) {
  const title = `two watch messages waiting at launch are stored once and acknowledged (locked: ${isAppLockEnabled})`;
  testOnPhones(title, { ...IPHONE, settings: { isAppLockEnabled } }, async phone => {
    const messages = [createMessage(3), createMessage(7)];
    messages.forEach(phone.watch.receiveUserInfo);
    phone.biometrics.isCancelling = true;
    await launchApp(phone);
    assert.deepEqual(listSeverities(phone), [{ severity: 3 }, { severity: 7 }]);
    assert.deepEqual(getAcknowledgedIds(phone), new Set(messages.map(({ uuid }) => uuid)));
  });
}

testOnPhones(
  'handleWatchMessages on a full disk acknowledges nothing, and stores the repeated message',
  IPHONE,
  async phone => {
    const message = createMessage(4);
    const app = await launchApp(phone);
    phone.system.sandbox.freeBytes = 0;
    phone.watch.receiveUserInfo(message);
    await app.waitUntilIdle();
    assert.equal(getAcknowledgedIds(phone).size, 0);

    phone.system.sandbox.freeBytes = 1e9;
    phone.watch.receiveUserInfo(message);
    await app.waitUntilIdle();
    assert.deepEqual(getAcknowledgedIds(phone), new Set([message.uuid]));
    app.getControl('button', /^Cough, severity 4/);
  },
);

testOnPhones('startWatchSync publishes the recent symptoms once the watch app is installed', IPHONE, async phone => {
  const app = await launchApp(phone);
  await logEntry(app);
  phone.watch.installWatchApp();
  await app.waitUntilIdle();
  assert.match(JSON.stringify(phone.watch.applicationContext), /"recentSymptoms":\[\{"id":"joint-pain"/);
});

testOnPhones('Settings says that the watch app needs an iPhone', { platform: 'android' }, async phone => {
  const app = await launchApp(phone);
  await openFromMore(app, 'Settings');
  assert.match(app.getScreenText(), /The watch app needs an iPhone/);
});
