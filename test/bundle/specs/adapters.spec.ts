import assert from 'node:assert/strict';
import fs from 'node:fs';

import { DATABASE_FILE_NAME, JOURNAL_DIRECTORY_NAME } from '../../../src/api/files/paths';
import type { FileStore } from '../../../src/api/platform/FileStore';
import type { NotificationScheduler } from '../../../src/api/platform/NotificationScheduler';
import type { PdfRenderer } from '../../../src/api/platform/PdfRenderer';
import { launchApp, takeFailures } from '../AppDriver';
import { callModule } from '../bundledModules';
import { fillSampleJournal, testOnPhones } from '../testOnPhones';
import { logEntry } from '../userActions';

testOnPhones('fileStore.readText rejects Latin-1 and accepts UTF-8 that contains U+FFFD', {}, async phone => {
  const { sandbox } = phone.system;
  const app = await launchApp(phone);
  const readText = (bytes: Buffer) =>
    callModule<{ fileStore: FileStore }>(app, 'src/api/native/fileStore.ts', ({ fileStore }) =>
      fileStore.readText(sandbox.writeFile(`${sandbox.cacheDirectory}/diary.csv`, bytes)),
    );
  await assert.rejects(readText(Buffer.from('Löfgren', 'latin1')), { name: 'InvalidEncodingError' });
  assert.equal(await readText(Buffer.from('L\uFFFDfgren')), 'L\uFFFDfgren');
});

testOnPhones('pdfRenderer.renderPdf writes each of two overlapping requests to its own targetPath', {}, async phone => {
  const getPath = (html: string) => `${phone.system.sandbox.documentDirectory}/${html}.pdf`;
  const documents = ['first', 'second'];
  await callModule<{ pdfRenderer: PdfRenderer }>(
    await launchApp(phone),
    'src/api/native/pdfRenderer.ts',
    ({ pdfRenderer }) =>
      Promise.all(
        documents.map(html =>
          pdfRenderer.renderPdf({ html, pageWidth: 595, pageHeight: 842, pageMargin: 36, targetPath: getPath(html) }),
        ),
      ),
  );
  assert.deepEqual(
    documents.map(html => fs.readFileSync(getPath(html), 'utf8')),
    documents,
  );
});

testOnPhones(
  'replaceSchedule keeps only the future notifications of the second of two overlapping calls',
  {},
  async phone => {
    const createNotification = (id: string, delayMs: number) =>
      ({
        id,
        title: 'Firn',
        body: 'Reminder',
        deliverAt: Math.floor(phone.system.eventLoop.now) + delayMs,
        repeat: 'none',
        hasActions: false,
      }) as const;
    type Exports = { createNotificationScheduler(): NotificationScheduler };
    await callModule<Exports>(
      await launchApp(phone),
      'src/api/native/notificationScheduler.ts',
      ({ createNotificationScheduler }) => {
        const { replaceSchedule } = createNotificationScheduler();
        return Promise.all([
          replaceSchedule([createNotification('replaced', 60_000)]),
          replaceSchedule([createNotification('past', 0), createNotification('imminent', 50)]),
        ]);
      },
    );
    assert.deepEqual(
      phone.notifications.listPending().map(({ notification }) => notification.id),
      ['imminent'],
    );
  },
);

testOnPhones('openJournal replaces a native connection that outlived a JavaScript reload', {}, async phone => {
  fs.mkdirSync(phone.journalDirectory);
  phone.sqlite.hybridObjects.NitroSQLite.open(DATABASE_FILE_NAME, JOURNAL_DIRECTORY_NAME);
  await logEntry(await launchApp(phone));
  assert.equal(phone.sqlite.queryJournal('SELECT id FROM symptom_entry').length, 1);
});

testOnPhones(
  'launch with an overwritten database header reports damage, and the journal is usable after its repair',
  { fillJournal: fillSampleJournal },
  async phone => {
    fs.writeFileSync(`${phone.journalDirectory}/${DATABASE_FILE_NAME}`, Buffer.alloc(100, 0xff), { flag: 'r+' });
    const app = await launchApp(phone);
    await app.pressButton('Repair journal');
    assert.match(app.getScreenText(), /Nothing in the journal file could be read/);
    assert.deepEqual(phone.sqlite.queryJournal('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
    assert.match(takeFailures(phone).join(), /^Error log:/);
  },
);
