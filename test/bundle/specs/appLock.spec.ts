import assert from 'node:assert/strict';

import { launchApp } from '../AppDriver';
import { testOnPhones } from '../testOnPhones';
import { pressBackButton, runInBackground, startEntry } from '../userActions';

const LOCKED = { settings: { isAppLockEnabled: true } };
const LOCK_SCREEN_TEXT = 'Firn is locked\nUnlock';

testOnPhones(
  'the lock screen after a cancelled unlock hides the journal, and prompts again only on "Unlock"',
  LOCKED,
  async phone => {
    phone.biometrics.isCancelling = true;
    const app = await launchApp(phone);
    assert.equal(app.getScreenText(), LOCK_SCREEN_TEXT);
    assert.equal(phone.biometrics.promptCount, 1);

    phone.biometrics.isCancelling = false;
    await app.pressButton('Unlock');
    app.getControl('button', 'Log symptom');
    assert.equal(phone.biometrics.promptCount, 2);
  },
);

testOnPhones('the lock screen covers an open dialog, which keeps its text after unlocking', LOCKED, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  await app.pressButton('New trigger');
  await app.enterText('Name', 'Sauna');
  await runInBackground(app, () => (phone.biometrics.isCancelling = true));
  assert.equal(app.getScreenText(), LOCK_SCREEN_TEXT);

  phone.biometrics.isCancelling = false;
  await app.pressButton('Unlock');
  assert.equal(app.getControl('textbox', 'Name').props.text, 'Sauna');
});

testOnPhones(
  'the back button on the lock screen leaves the app and keeps the hidden form',
  { ...LOCKED, platform: 'android' },
  async phone => {
    const app = await launchApp(phone);
    await app.pressButton('Log symptom');
    await runInBackground(app, () => (phone.biometrics.isCancelling = true));
    await pressBackButton(app);
    assert.equal(phone.system.appState, 'background');
    await runInBackground(app, () => (phone.biometrics.isCancelling = false));
    app.getControl('button', 'Save');
  },
);
