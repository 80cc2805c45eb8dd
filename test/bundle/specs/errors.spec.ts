import assert from 'node:assert/strict';
import fs from 'node:fs';
import vm from 'node:vm';

import { type AppDriver, launchApp, takeFailures } from '../AppDriver';
import { launchAppWithModuleHook } from '../bundledModules';
import type { Phone } from '../createPhone';
import { testOnPhones } from '../testOnPhones';
import { openFromMore } from '../userActions';
import { listNodes } from '../views/viewNode';

const HEALTH_VALUE = 'prednisone 37.5 mg';
const ERROR_EXPRESSION = `new RangeError('dose is invalid, received ${HEALTH_VALUE}')`;

/** Runs `code` in a task of the app. */
async function evaluateCode(app: AppDriver, code: string): Promise<void> {
  const { runtime } = app.process;
  runtime.scheduleTask(() => vm.runInContext(code, runtime.realm));
  await app.advanceTime(3000);
}

/** Launches the app with the exported function `functionName` replaced by one that throws. */
function launchAppWithFailingFunction(phone: Phone, functionName: string): Promise<AppDriver> {
  return launchAppWithModuleHook(phone, (modulePath, exports) => {
    const { runtime } = phone.system;
    if (!runtime || !modulePath.startsWith('src/') || !(functionName in exports)) return;
    Reflect.set(exports, functionName, vm.runInContext(`() => { throw ${ERROR_EXPRESSION} }`, runtime.realm));
  });
}

function assertNoValueInSystemLogs({ phone }: AppDriver): void {
  const loggedText = JSON.stringify([phone.system.logMessages, phone.core.reportedExceptions]);
  assert.ok(!loggedText.includes(HEALTH_VALUE), loggedText);
}

const UNCAUGHT_CASES = [
  { name: 'an error thrown in a timer', code: `setTimeout(() => { throw ${ERROR_EXPRESSION} })`, isFatal: true },
  { name: 'an unhandled rejection', code: `void Promise.reject(${ERROR_EXPRESSION})`, isFatal: false },
];

for (const { name, code, isFatal } of UNCAUGHT_CASES) {
  testOnPhones(`${name} is in the error log after a restart, and its message is in no log`, {}, async phone => {
    await evaluateCode(await launchApp(phone), code);
    assert.equal(phone.system.runtime === null, isFatal);

    const app = await launchApp(phone);
    await openFromMore(app, 'Settings', 'Error log');
    assert.match(app.getScreenText(), /RangeError/);
    assert.ok(!app.getScreenText().includes(HEALTH_VALUE));
    assertNoValueInSystemLogs(app);
    assert.match(takeFailures(phone).join(), /RangeError/);
  });
}

testOnPhones(
  'ErrorBoundary shows the recovery screen for a render error, whose message is in no log',
  {},
  async phone => {
    const app = await launchAppWithFailingFunction(phone, 'DisclaimerCard');
    await openFromMore(app, 'Settings', 'Disclaimer');
    await app.pressButton('Back to Today');
    app.getControl('button', 'Log symptom');
    assertNoValueInSystemLogs(app);
    assert.match(takeFailures(phone).join(), /Error log: .*\nRangeError/);
  },
);

const STARTUP_FUNCTION_NAMES = ['createWatchTransport', 'createJournalContext', 'AppThemeProvider'];

for (const functionName of STARTUP_FUNCTION_NAMES) {
  testOnPhones(`an error in ${functionName} is in the error log, and its message is in no log`, {}, async phone => {
    const app = await launchAppWithFailingFunction(phone, functionName);
    await app.advanceTime(3000);
    assert.equal(phone.system.runtime, null);
    assertNoValueInSystemLogs(app);
    const failureText = takeFailures(phone).join();
    assert.match(failureText, /Firn [\d.]+\nRangeError/);
    assert.ok(!failureText.includes(HEALTH_VALUE), failureText);
  });
}

testOnPhones(
  'a failed removal of a library’s temporary file is in the error log, without its name',
  {},
  async phone => {
    const { sandbox } = phone.system;
    fs.writeFileSync(`${sandbox.temporaryDirectory}/${HEALTH_VALUE}.pdf`, '');
    const { ReactNativeBlobUtil } = phone.blobUtil.modules;
    const { unlink } = ReactNativeBlobUtil;
    ReactNativeBlobUtil.unlink = (filePath, callback) =>
      String(filePath).endsWith('.pdf')
        ? (callback as (error: string) => void)(`Cannot remove ${filePath}`)
        : unlink(filePath, callback);

    const app = await launchApp(phone);
    app.getControl('button', 'Log symptom');
    const failureText = takeFailures(phone).join();
    assert.match(failureText, /^Error log: .*\nError EUNSPECIFIED/);
    assert.ok(!failureText.includes(HEALTH_VALUE), failureText);
  },
);

const HOST_CASES = [
  ['[2, 1].toSorted()', /toSorted is not a function/],
  ['new TextDecoder()', /TextDecoder is not defined/],
  ['new Intl.PluralRules()', /PluralRules is not a constructor/],
  ['try { nativeModuleProxy.RNShare.shareSingle() } catch {}', /RNShare.shareSingle has no fake/],
] as const;

for (const [code, expectedFailure] of HOST_CASES) {
  testOnPhones(`the host reports a failure for ${code}`, { platform: 'ios' }, async phone => {
    await evaluateCode(await launchApp(phone), code);
    assert.match(takeFailures(phone).join(), expectedFailure);
  });
}

testOnPhones('the host reports a text view of height 0 as collapsed', { platform: 'ios' }, async phone => {
  const app = await launchApp(phone);
  const { tree } = app.process;
  const textView = listNodes(app.getControl('button', 'Log symptom')).findLast(({ name }) => name === 'RCTText');
  assert.ok(textView);
  tree.commitTree([{ ...textView, tag: -1, props: { height: 0 } }]);
  await app.waitUntilIdle();
  assert.deepEqual(takeFailures(phone), ['RCTText "Log symptom" is collapsed to 390 × 0']);
});
