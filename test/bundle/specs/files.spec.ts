import assert from 'node:assert/strict';

import { type AppDriver, launchApp, takeFailures } from '../AppDriver';
import { createPhone, disposePhone, type Phone, SETTINGS_STORAGE_KEY } from '../createPhone';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';
import { openFromMore } from '../userActions';

const WITH_SAMPLE = { fillJournal: fillSampleJournal };

const listCacheFiles = ({ system: { sandbox } }: Phone) => sandbox.listFiles(sandbox.cacheDirectory);
const isBackupRecorded = ({ asyncStorage }: Phone) =>
  /"lastBackupAt":\d/.test(asyncStorage.values.get(SETTINGS_STORAGE_KEY) ?? '');

/** Starts the first backup, and returns its recovery code. */
async function startBackup(app: AppDriver): Promise<string> {
  await openFromMore(app, 'Backup & restore', 'Back up now');
  const [code = ''] = /([A-Z2-7]{4}-){4}[A-Z2-7]{4}/.exec(app.getScreenText()) ?? [];
  await app.pressButton('I have kept my code');
  return code;
}

testOnPhones(
  'Restore of a backup saved on the other platform returns every entry and photo',
  WITH_SAMPLE,
  async phone => {
    const app = await launchApp(phone);
    const code = await startBackup(app);
    await app.pressButton('Save file');
    assert.ok(isBackupRecorded(phone));

    const newPhone = createPhone({ platform: phone.system.isIos ? 'android' : 'ios' });
    try {
      newPhone.documents.selection = phone.documents.deliveredFiles[0] ?? null;
      const newApp = await launchApp(newPhone);
      await openFromMore(newApp, 'Backup & restore', 'Restore a backup', 'Choose file');
      await newApp.enterText(/code/i, code);
      await newApp.pressButton('Open backup');
      await newApp.pressButton('Restore');

      const readContents = ({ sqlite, system, journalDirectory }: Phone) => [
        sqlite.queryJournal('SELECT * FROM symptom_entry ORDER BY id'),
        system.sandbox.listFiles(`${journalDirectory}/photos`),
      ];
      assert.deepEqual(readContents(newPhone), readContents(phone));
      assert.deepEqual([...listCacheFiles(newPhone), ...takeFailures(newPhone)], []);
    } finally {
      disposePhone(newPhone);
    }
  },
);

testOnPhones('BackupScreen records no backup after a cancelled save and share', WITH_SAMPLE, async phone => {
  phone.documents.isCancellingDelivery = true;
  const app = await launchApp(phone);
  await startBackup(app);
  await app.pressButton('Save file');
  await app.pressButton('Share');
  assert.equal(isBackupRecorded(phone), false);
  assert.doesNotMatch(app.getScreenText(), /Could not/);
});

testOnPhones('BackupScreen cancelled while the zip worker runs leaves no file', WITH_SAMPLE, async phone => {
  phone.zip.workerDelayMs = 10_000;
  const app = await launchApp(phone);
  await startBackup(app);
  await app.pressButton('Cancel');
  await app.advanceTime(phone.zip.workerDelayMs);
  assert.deepEqual(listCacheFiles(phone), []);
  app.getControl('button', 'Back up now');
});

testOnPhones('BackupScreen with 1 MB of free space says how much to free', WITH_SAMPLE, async phone => {
  const app = await launchApp(phone);
  phone.system.sandbox.freeBytes = 1e6;
  await startBackup(app);
  assert.match(app.getScreenText(), /not enough free space on this phone. Free up about 2\d/);
  assert.deepEqual(listCacheFiles(phone), []);
  assert.match(takeFailures(phone).join(), /^Error log: .*\nInsufficientSpaceError/);
});

for (const buttonNames of [['Backup & restore', 'Restore a backup'], ['Import']]) {
  testOnPhones(
    `a cancelled document picker leaves "${buttonNames.at(-1)}" unchanged and does not lock the app`,
    { settings: { isAppLockEnabled: true } },
    async phone => {
      const app = await launchApp(phone);
      await openFromMore(app, ...buttonNames);
      const expectedText = app.getScreenText();
      await app.pressButton(/^Choose .*file/);
      assert.equal(app.getScreenText(), expectedText);
      assert.equal(phone.biometrics.promptCount, 1);
    },
  );
}

testOnPhones('BackupScreen shows a failed write at the destination, and records no backup', {}, async phone => {
  phone.documents.writeError = 'No data was copied';
  const app = await launchApp(phone);
  await startBackup(app);
  await app.pressButton('Save file');
  assert.match(app.getScreenText(), /Could not save the backup/);
  assert.equal(isBackupRecorded(phone), false);
  assert.match(takeFailures(phone).join(), /^Error log:/);
});
