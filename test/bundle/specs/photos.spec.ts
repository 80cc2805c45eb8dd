import assert from 'node:assert/strict';
import fs from 'node:fs';

import { launchApp } from '../AppDriver';
import type { Phone } from '../createPhone';
import { testOnPhones } from '../testOnPhones';
import { startEntry } from '../userActions';

const PORTRAIT_SIZE = { width: 1200, height: 1600 };
const STORED_PHOTO = { isInJournal: true, ...PORTRAIT_SIZE, format: 'jpg', quality: 80 };

function listImageFiles({ system: { sandbox } }: Phone): object[] {
  return sandbox
    .listFiles()
    .filter(path => /\.(jpg|heic)$/.test(path))
    .map(path => ({
      isInJournal: path.includes('journal/photos/'),
      ...JSON.parse(fs.readFileSync(`${sandbox.rootDirectory}/${path}`, 'utf8')),
    }));
}

testOnPhones('"Take photo" stores a portrait capture upright at 1200 × 1600 and stops the camera', {}, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  await app.pressButton('Add photo');
  await app.pressButton('Take photo');
  await app.pressButton('Save');
  assert.deepEqual(listImageFiles(phone), [STORED_PHOTO]);
  assert.equal(phone.camera.isSessionRunning, false);
});

testOnPhones(
  '"Take photo" with the permission denied offers the system settings, and the entry still saves',
  {},
  async phone => {
    phone.camera.isPermissionGranted = false;
    const app = await launchApp(phone);
    await startEntry(app);
    await app.pressButton('Add photo');
    assert.match(app.getScreenText(), /does not have permission to use the camera/);
    await app.pressButton('Open settings');
    assert.equal(phone.core.settingsOpenCount, 1);
    await app.pressButton('Save');
    assert.equal(phone.sqlite.queryJournal('SELECT id FROM symptom_entry').length, 1);
  },
);

testOnPhones(
  '"From library" stores a photo without its location, counts unusable files and leaves no copy',
  {},
  async phone => {
    const unresizedOriginal = { width: 4032, height: 3024 };
    phone.images.selection = [null, unresizedOriginal, { ...PORTRAIT_SIZE, gpsPosition: '51.5,-0.1' }];
    const app = await launchApp(phone);
    await startEntry(app);
    await app.pressButton('From library');
    assert.match(app.getScreenText(), /2 files could not be read/);
    await app.pressButton('Save');
    assert.deepEqual(listImageFiles(phone), [STORED_PHOTO]);
  },
);

testOnPhones(
  '"From library" stores 6 of 7 photos from a picker that ignores its limit',
  { platform: 'android' },
  async phone => {
    phone.images.selection = Array(7).fill(PORTRAIT_SIZE);
    const app = await launchApp(phone);
    await startEntry(app);
    await app.pressButton('From library');
    await app.pressButton('Save');
    assert.deepEqual(listImageFiles(phone), Array(6).fill(STORED_PHOTO));
  },
);

testOnPhones(
  'the entry form after a cancelled photo picker is unchanged and not locked',
  { settings: { isAppLockEnabled: true } },
  async phone => {
    const app = await launchApp(phone);
    await startEntry(app);
    const expectedText = app.getScreenText();
    await app.pressButton('From library');
    assert.equal(app.getScreenText(), expectedText);
    assert.equal(phone.biometrics.promptCount, 1);
  },
);
