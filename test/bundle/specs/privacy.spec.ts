import assert from 'node:assert/strict';
import fs from 'node:fs';

import { startAnalyticsServer } from '../../analyticsServer';
import { type AppDriver, launchApp } from '../AppDriver';
import { launchAppWithModuleHook } from '../bundledModules';
import { INSTALL_ID, type Phone, SETTINGS_STORAGE_KEY } from '../createPhone';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';
import { enableReminder, logEntry, openFromMore } from '../userActions';

const DISTINCTIVE_TEXT = 'Zygomatic tingling';
const ANALYTICS_DELAY_MS = 60_000;

/** Launches the app as if it had been built with `analyticsEndpointUrl` in app.json. */
function launchAppWithEndpoint(phone: Phone, analyticsEndpointUrl: string | null): Promise<AppDriver> {
  return launchAppWithModuleHook(phone, (modulePath, exports) => {
    if (modulePath === 'app.json') Object.assign(exports, { analyticsEndpointUrl });
  });
}

testOnPhones(
  '"Delete all data" leaves no note, photo, export, reminder, watch symptom or install ID in native storage',
  { fillJournal: fillSampleJournal, settings: { analyticsOptOut: true } },
  async phone => {
    const { sandbox } = phone.system;
    const listFilesWithText = () =>
      sandbox
        .listFiles()
        .filter(path => fs.readFileSync(`${sandbox.rootDirectory}/${path}`).includes(DISTINCTIVE_TEXT));
    phone.watch.installWatchApp();
    const app = await launchApp(phone);
    await app.pressButton('Log symptom');
    await app.pressControl('checkbox', 'Joints');
    await app.pressButton('All symptoms');
    await app.pressButton('Add custom symptom');
    await app.enterText('Name', DISTINCTIVE_TEXT);
    for (const name of ['Add symptom', 'Add photo', 'Take photo', 'Save']) await app.pressButton(name);
    await enableReminder(app, 'Daily log');
    await openFromMore(app, 'Export', 'Create and share', 'Back');
    assert.match(listFilesWithText().join(), /\.pdf/);
    assert.notDeepEqual(phone.notifications.listPending(), []);
    assert.equal(JSON.stringify(phone.watch.applicationContext).includes(DISTINCTIVE_TEXT), phone.system.isIos);

    await openFromMore(app, 'Settings', 'Delete all data');
    await app.enterText(/DELETE/, 'DELETE');
    await app.pressButton('Delete all data');
    app.getControl('button', 'I understand');

    assert.deepEqual(listFilesWithText(), []);
    assert.deepEqual(
      sandbox.listFiles().filter(path => !path.includes('journal/journal.sqlite')),
      [],
    );
    assert.deepEqual(phone.notifications.listPending(), []);
    assert.ok(!JSON.stringify(phone.watch.applicationContext).includes(DISTINCTIVE_TEXT));
    assert.deepEqual([...phone.asyncStorage.values.keys()], [SETTINGS_STORAGE_KEY]);
    const { installId, analyticsOptOut } = JSON.parse(phone.asyncStorage.values.get(SETTINGS_STORAGE_KEY) ?? '');
    assert.notEqual(installId, INSTALL_ID);
    assert.equal(analyticsOptOut, true);
  },
);

testOnPhones('the app makes no request and queues no event without analyticsEndpointUrl', {}, async phone => {
  const app = await launchAppWithEndpoint(phone, null);
  await logEntry(app);
  await app.advanceTime(ANALYTICS_DELAY_MS);
  assert.deepEqual(phone.networking.requestedUrls, []);
  assert.deepEqual([...phone.asyncStorage.values.keys()], [SETTINGS_STORAGE_KEY]);
});

testOnPhones(
  'saving an entry posts only installId, screen and event to analyticsEndpointUrl, until the user opts out',
  {},
  async phone => {
    const server = await startAnalyticsServer();
    try {
      const app = await launchAppWithEndpoint(phone, server.url);
      await logEntry(app);
      void server.waitForRequest().then(({ response }) => response.end());
      await app.advanceTime(ANALYTICS_DELAY_MS);
      const expectedEvents = [
        ['home', 'viewed'],
        ['form', 'viewed'],
        ['form', 'saved'],
        ['home', 'viewed'],
      ].map(([screen, event]) => ({ screen, event }));
      assert.deepEqual(
        server.requests.map(({ body }) => body),
        [{ installId: INSTALL_ID, events: expectedEvents }],
      );

      await openFromMore(app, 'Settings');
      await app.pressControl('switch', 'Share anonymous usage counts');
      await server.close();
      await app.advanceTime(ANALYTICS_DELAY_MS);
      assert.deepEqual(phone.networking.requestedUrls, [server.url]);
    } finally {
      await server.close();
    }
  },
);
