import assert from 'node:assert/strict';

import type { Clock } from '../../../src/utils/date/types';
import { launchApp } from '../AppDriver';
import { callModule } from '../bundledModules';
import { testOnPhones } from '../testOnPhones';
import { enableReminder, logEntry, runInBackground } from '../userActions';

const OSLO_AFTER_MIDNIGHT = { timeZone: 'Europe/Oslo', now: '2027-01-08T00:30:00+01:00' };

testOnPhones(
  'the entry form after travel from Oslo to New York stores the date and offset of New York',
  OSLO_AFTER_MIDNIGHT,
  async phone => {
    const app = await launchApp(phone);
    await logEntry(app);
    await runInBackground(app, () => (phone.system.timeZone = 'America/New_York'));
    assert.equal(new app.process.runtime.realm.Date().getTimezoneOffset(), -60, 'Date must keep the offset of Oslo');

    assert.match(app.getScreenText(), /Thursday,? 7 January/);
    await logEntry(app);
    app.getControl('button', /^Joint pain, .*18:30/);
    assert.deepEqual(
      phone.sqlite.queryJournal('SELECT local_date, utc_offset_minutes FROM symptom_entry ORDER BY occurred_at'),
      [
        { local_date: '2027-01-08', utc_offset_minutes: 60 },
        { local_date: '2027-01-07', utc_offset_minutes: -300 },
      ],
    );
  },
);

testOnPhones(
  'the 20:00 reminder moves to 20:00 in New York after travel from Oslo',
  OSLO_AFTER_MIDNIGHT,
  async phone => {
    const getNextDelivery = () => phone.notifications.listPending()[0]?.trigger.timestamp;
    const app = await launchApp(phone);
    await enableReminder(app, 'Daily log');
    assert.equal(getNextDelivery(), Date.parse('2027-01-08T20:00:00+01:00'));
    await runInBackground(app, () => (phone.system.timeZone = 'America/New_York'));
    assert.equal(getNextDelivery(), Date.parse('2027-01-07T20:00:00-05:00'));
  },
);

const OFFSET_CASES = [
  ['UTC', '2027-01-07T00:00:00Z', 0],
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['America/New_York', '2026-11-01T05:59:59Z', -240],
  ['America/New_York', '2026-11-01T06:00:00Z', -300],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
  ['Asia/Kathmandu', '2026-12-31T23:00:00Z', 345],
  ['Australia/Lord_Howe', '2027-07-01T12:00:00Z', 630],
  ['Pacific/Kiritimati', '2027-01-07T12:00:00Z', 840],
  ['Pacific/Pago_Pago', '2027-01-07T03:00:00Z', -660],
  ['Pacific/Auckland', '2027-04-03T13:30:00Z', 780],
] as const;

testOnPhones(
  'deviceClock returns the offset of the current zone across transitions and the date line',
  {},
  async phone => {
    const app = await launchApp(phone);
    const offsets = await callModule<{ deviceClock: Clock }>(app, 'src/api/native/deviceClock.ts', ({ deviceClock }) =>
      OFFSET_CASES.map(([timeZone, time]) => {
        phone.system.timeZone = timeZone;
        return [timeZone, time, deviceClock.getUtcOffsetMinutes(Date.parse(time))];
      }),
    );
    assert.deepEqual(offsets, OFFSET_CASES);
  },
);

testOnPhones('Today uses the US date order and 12-hour times after they are set in the background', {}, async phone => {
  const app = await launchApp(phone);
  await logEntry(app);
  await runInBackground(app, () => Object.assign(phone.device, { country: 'US', uses24HourClock: false }));
  assert.match(app.getScreenText(), /January 7/);
  app.getControl('button', /^Joint pain, .*2:32 PM/);
});
