import assert from 'node:assert/strict';
import vm from 'node:vm';

import { type AppDriver, launchApp, takeFailures } from '../AppDriver';
import { launchAppWithModuleHook } from '../bundledModules';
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
    const app: AppDriver = await launchAppWithModuleHook(phone, (modulePath, exports) => {
      if (!modulePath.endsWith('/DisclaimerCard.tsx')) return;
      Reflect.set(
        exports,
        'DisclaimerCard',
        vm.runInContext(`() => { throw ${ERROR_EXPRESSION} }`, app.process.runtime.realm),
      );
    });
    await openFromMore(app, 'Settings', 'Disclaimer');
    await app.pressButton('Back to Today');
    app.getControl('button', 'Log symptom');
    assertNoValueInSystemLogs(app);
    assert.match(takeFailures(phone).join(), /Error log: .*\nRangeError/);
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
