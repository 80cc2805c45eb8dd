import assert from 'node:assert/strict';

import { launchApp } from '../AppDriver';
import { launchAppWithModuleHook } from '../bundledModules';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';
import { logEntry } from '../userActions';
import { ROOT_TAG } from '../views/ViewTree';

const DEFERRED_LIBRARY_PATTERNS = {
  chart: /^(victory|react-native-svg)$/,
  pdf: /^react-native-html-to-pdf$/,
  csv: /^papaparse$/,
  workbook: /^workbook$/,
  zip: /^(jszip|react-native-zip-archive)$/,
  webView: /^react-native-webview$/,
  camera: /^react-native-(vision-camera|nitro-image)$/,
};

testOnPhones(
  'launch evaluates no chart, PDF, CSV, workbook, zip, web view or camera library',
  { fillJournal: fillSampleJournal },
  async phone => {
    const packageNames: string[] = [];
    const listEvaluatedKinds = () =>
      Object.entries(DEFERRED_LIBRARY_PATTERNS).flatMap(([kind, pattern]) =>
        packageNames.some(name => pattern.test(name)) ? kind : [],
      );
    const app = await launchAppWithModuleHook(phone, modulePath =>
      packageNames.push(/^(?:node_modules|src\/utils\/libraries)\/([^/.]+)/.exec(modulePath)?.[1] ?? ''),
    );
    assert.deepEqual(listEvaluatedKinds(), []);

    await app.pressControl('tab', 'Insights');
    assert.deepEqual(listEvaluatedKinds(), ['chart']);
  },
);

testOnPhones(
  'first launch reaches Today with a durable journal outside cloud backups',
  { settings: null },
  async phone => {
    const app = await launchApp(phone);
    assert.equal(phone.device.isSplashScreenVisible, false);
    await app.pressButton('I understand');
    await app.pressButton('Continue');
    app.getControl('button', 'Log symptom');

    assert.deepEqual([...phone.blobUtil.backupExcludedPaths], phone.system.isIos ? [phone.journalDirectory] : []);
    assert.deepEqual(phone.sqlite.queryJournal('SELECT * FROM pragma_synchronous, pragma_fullfsync'), [
      { synchronous: 2, fullfsync: 1 },
    ]);
  },
);

testOnPhones('launch removes the temporary files of interrupted library operations', {}, async phone => {
  const { isIos, sandbox } = phone.system;
  const fileNames = isIos
    ? ['report.pdf', 'photo.jpg', 'app.firn.journal-Inbox/export.zip']
    : ['report.pdf', 'rn_image_picker_lib_temp_1.heic'];
  for (const name of fileNames) sandbox.writeFile(`${sandbox.temporaryDirectory}/${name}`, 'content');
  await launchApp(phone);
  assert.deepEqual(sandbox.listFiles(sandbox.temporaryDirectory), []);
});

testOnPhones('a recreated activity reopens the journal in the same process', { platform: 'android' }, async phone => {
  const app = await launchApp(phone);
  await logEntry(app);
  const { runtime } = app.process;
  runtime.scheduleTask(() => (runtime.realm.RN$stopSurface as (rootTag: number) => void)(ROOT_TAG));
  await app.waitUntilIdle();
  assert.equal(app.getScreenText(), '');
  await app.mountApp();
  await logEntry(app);
  assert.equal(phone.sqlite.queryJournal('SELECT id FROM symptom_entry').length, 2);
});
