import assert from 'node:assert/strict';

import { unzipSync } from 'fflate';

import { type AppDriver, launchApp, takeFailures } from '../AppDriver';
import type { Phone } from '../createPhone';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';
import { openFromMore } from '../userActions';

const WITH_SAMPLE = { fillJournal: fillSampleJournal };

async function openExport(phone: Phone, ...buttonNames: string[]): Promise<AppDriver> {
  const app = await launchApp(phone);
  await openFromMore(app, 'Export', ...buttonNames);
  return app;
}

function assertSharedZipHasEntries({ documents }: Phone): void {
  const files = Object.entries(unzipSync(documents.deliveredFiles[0]?.bytes ?? Buffer.alloc(0)));
  const csvTexts = files.filter(([name]) => name.endsWith('.csv')).map(([, bytes]) => Buffer.from(bytes).toString());
  assert.ok(csvTexts.some(text => text.includes('Cough')));
  assert.ok(csvTexts.every(text => text.startsWith('\uFEFF')));
}

testOnPhones(
  '"Create and share" shares a PDF on white paper with one page margin, and leaves no other copy',
  WITH_SAMPLE,
  async phone => {
    await openExport(phone, 'Create and share');
    const [conversion] = phone.pdf.conversions;
    assert.ok(conversion);
    const cssMargin = Number([...conversion.html.matchAll(/@page \{ margin: (\d+)/g)].at(-1)?.[1]);
    // Android ignores `padding`.
    assert.equal(cssMargin + (phone.system.isIos ? Number(conversion.padding) : 0), 36);
    assert.equal(conversion.bgColor, '#FFFFFF');
    assert.match(conversion.html, /<svg.*<path/s);
    assert.match(phone.documents.deliveredFiles[0]?.name ?? '', /^firn-report-.*\.pdf$/);
    assert.equal(phone.system.sandbox.listFiles().filter(path => path.endsWith('.pdf')).length, 1);
  },
);

testOnPhones(
  'Export after a cancelled share sheet is unchanged and not locked',
  { ...WITH_SAMPLE, settings: { isAppLockEnabled: true } },
  async phone => {
    phone.documents.isCancellingDelivery = true;
    const app = await openExport(phone);
    const expectedText = app.getScreenText();
    await app.pressButton('Create and share');
    assert.equal(phone.pdf.conversions.length, 1);
    assert.equal(app.getScreenText(), expectedText);
    assert.equal(phone.biometrics.promptCount, 1);
  },
);

for (const fault of ['load', 'write'] as const) {
  testOnPhones(
    `Export shares no PDF whose ${fault} fails silently, and "Retry" shares one`,
    { ...WITH_SAMPLE, platform: 'ios' },
    async phone => {
      phone.pdf.fault = fault;
      const app = await openExport(phone, 'Create and share');
      if (fault === 'load') await app.advanceTime(60_000);
      assert.match(app.getScreenText(), /Could not export the PDF/);
      assert.match(takeFailures(phone).join(), /^Error log:/);

      phone.pdf.fault = null;
      await app.pressButton('Retry');
      assert.equal(phone.documents.deliveredFiles.length, 1);
    },
  );
}

testOnPhones(
  '"Preview" shows the report in a web view without scripts or storage that refuses other addresses',
  WITH_SAMPLE,
  async phone => {
    const app = await openExport(phone, 'Preview');
    const { tag, props } = app.getView('RNCWebView');
    const { javaScriptEnabled, domStorageEnabled, cacheEnabled, incognito } = props;
    assert.deepEqual([javaScriptEnabled, domStorageEnabled, cacheEnabled, incognito], [false, false, false, true]);
    assert.match(JSON.stringify(props.newSource), /<svg/);

    for (const url of ['about:blank', 'tel:0', 'http://127.0.0.1/']) {
      await app.dispatchEvent(tag, 'topShouldStartLoadWithRequest', { url, lockIdentifier: 1 });
    }
    assert.deepEqual(phone.webView.loadDecisions, [true, false, false]);
  },
);

testOnPhones(
  'Export with CSV chosen in the native picker shares a zip of CSV files with byte-order marks',
  WITH_SAMPLE,
  async phone => {
    const app = await openExport(phone);
    if (phone.system.isIos)
      await app.dispatchEvent(app.getView('RNCPicker').tag, 'topChange', { newIndex: 1, newValue: 'csv' });
    else await app.dispatchEvent(app.getView('RNCAndroidDropdownPicker').tag, 'topSelect', { position: 1 });
    await app.pressButton('Create and share');
    assertSharedZipHasEntries(phone);
  },
);

testOnPhones('"Export everything" shares a zip of CSV files with byte-order marks', WITH_SAMPLE, async phone => {
  await openExport(phone, 'Export everything');
  assertSharedZipHasEntries(phone);
});
