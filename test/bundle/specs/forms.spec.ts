import assert from 'node:assert/strict';

import { type AppDriver, launchApp, takeFailures } from '../AppDriver';
import { applySelection } from '../fakes/datePicker';
import { testOnPhones } from '../testOnPhones';
import { openFromMore, pressBackButton, startEntry } from '../userActions';
import { isScrollView } from '../views/viewNode';

/** Opens the picker of the field `name`, and chooses `value`. With null, it closes the picker without a choice. */
async function pickValue(app: AppDriver, name: string, value: string | null): Promise<void> {
  app.phone.datePicker.selection = value;
  await app.pressButton(name);
  if (!app.phone.system.isIos) return;
  const picker = app.getView('RNDateTimePicker');
  const { date, timeZoneName = app.phone.system.timeZone } = picker.props;
  if (value)
    await app.dispatchEvent(picker.tag, 'topChange', applySelection(Number(date), String(timeZoneName), value));
  await app.pressButton('Done');
}

for (const [timeZone, offset] of [
  ['Pacific/Kiritimati', '+14:00'],
  ['America/Los_Angeles', '-07:00'],
]) {
  testOnPhones(
    `the pickers store 1 July 00:15 in ${timeZone}, and a cancelled picker changes nothing`,
    { timeZone },
    async phone => {
      const app = await launchApp(phone);
      await startEntry(app);
      await app.pressButton(/change date and time/);
      await pickValue(app, 'Date', '2026-07-01');
      await pickValue(app, 'Time', '00:15');
      await pickValue(app, 'Date', null);
      await app.pressButton('Save');
      assert.deepEqual(phone.sqlite.queryJournal('SELECT local_date, occurred_at FROM symptom_entry'), [
        { local_date: '2026-07-01', occurred_at: Date.parse(`2026-07-01T00:15${offset}`) },
      ]);
    },
  );
}

const FIELD_CASES: [formName: string, fieldName: string, openForm: (app: AppDriver) => Promise<void>][] = [
  ['entry form', 'Notes', startEntry],
  ['visit form', 'Questions', app => openFromMore(app, 'Visits', 'Add visit')],
  ['visit form', 'Notes', app => openFromMore(app, 'Visits', 'Add visit')],
  ['course form', 'Taper notes', app => openFromMore(app, 'Meds & courses', 'Add course')],
  ['recovery code dialog', 'Check your copy', app => openFromMore(app, 'Backup & restore', 'Back up now')],
];

for (const [formName, fieldName, openForm] of FIELD_CASES) {
  testOnPhones(
    `the ${formName} keeps "${fieldName}" above the keyboard`,
    { window: { width: 375, height: 667 } },
    async phone => {
      const app = await launchApp(phone);
      const { tree, keyboard } = app.process;
      await openForm(app);
      const { tag, props } = app.getControl('textbox', fieldName);
      await app.enterText(fieldName, props.multiline ? 'line\n'.repeat(20) : 'A');

      const field = tree.getWindowFrame(tag);
      const viewport = tree.getWindowFrame(tree.listAncestors(tag).find(isScrollView)?.tag ?? 0);
      assert.ok(field.y >= viewport.y, `The field starts at ${field.y}, above the viewport at ${viewport.y}`);
      const maxBottom = Math.min(keyboard.getTop(), viewport.y + viewport.height);
      assert.ok(field.y + field.height <= maxBottom, `The field ends at ${field.y + field.height}, below ${maxBottom}`);
    },
  );
}

testOnPhones('"Increase severity" announces the new value to VoiceOver', { platform: 'ios' }, async phone => {
  const app = await launchApp(phone);
  await startEntry(app);
  await app.pressButton('Increase severity');
  assert.deepEqual(phone.core.announcements, ['6 of 10']);
});

testOnPhones(
  'the back button closes a dialog, then asks about a changed form, then leaves the app',
  { platform: 'android' },
  async phone => {
    const app = await launchApp(phone);
    await startEntry(app);
    await app.pressButton('All symptoms');
    await pressBackButton(app);
    app.getControl('button', 'Save');

    await pressBackButton(app);
    app.getControl('button', 'Keep editing');
    await pressBackButton(app);
    app.getControl('button', 'Save');

    await pressBackButton(app);
    await app.pressButton('Discard');
    await openFromMore(app, 'Settings');
    await pressBackButton(app);
    await pressBackButton(app);
    app.getControl('button', 'Log symptom');
    assert.equal(phone.system.appState, 'active');
    await pressBackButton(app);
    assert.equal(phone.system.appState, 'background');
  },
);

testOnPhones(
  'Save on a full disk shows the failure and keeps the form, and succeeds once there is space',
  {},
  async phone => {
    const listNotes = () => phone.sqlite.queryJournal('SELECT notes FROM symptom_entry');
    const app = await launchApp(phone);
    await startEntry(app);
    phone.system.sandbox.freeBytes = 0;
    await app.enterText('Notes', 'Both ankles');
    await app.pressButton('Save');
    assert.match(app.getScreenText(), /Could not save/);
    assert.deepEqual(listNotes(), []);
    assert.deepEqual(takeFailures(phone), []);

    phone.system.sandbox.freeBytes = 1e9;
    await app.pressButton('Save');
    assert.deepEqual(listNotes(), [{ notes: 'Both ankles' }]);
  },
);
