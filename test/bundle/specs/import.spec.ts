import assert from 'node:assert/strict';

import { createDateCell, createWorkbook } from '../../fixtures/createWorkbook';
import { launchApp } from '../AppDriver';
import { testOnPhones } from '../testOnPhones';
import { openFromMore } from '../userActions';

/** Enough for a sheet that read-excel-file would inflate in a Worker, which Hermes lacks. */
const ROW_COUNT = 5000;
const HEADER = ['Date', 'Symptom', 'Severity (0-10)', 'Notes'];
const NOTE = 'Löfgren – “sore” 🫁';
const DATES = Array.from({ length: ROW_COUNT }, (_value, index) =>
  new Date(Date.UTC(2010, 0, 1 + index)).toISOString().slice(0, 10),
);

const CSV_TEXT = [HEADER, ...DATES.map(date => [date, 'Cough', 7, NOTE])].join('\n');

const FILE_CASES = [
  {
    name: 'diary.xlsx',
    bytes: createWorkbook({ Diary: [HEADER, ...DATES.map(date => [createDateCell(date), 'Cough', 7, NOTE])] }),
  },
  { name: 'UTF-8 100%.csv', bytes: Buffer.from(CSV_TEXT) },
];

for (const { name, bytes } of FILE_CASES) {
  testOnPhones(
    `importing ${name} in Los Angeles stores ${ROW_COUNT} entries with their dates and notes, and leaves no copy`,
    { timeZone: 'America/Los_Angeles' },
    async phone => {
      phone.documents.selection = { name, bytes: Buffer.from(bytes) };
      const app = await launchApp(phone);
      await openFromMore(app, 'Import', 'Choose a file', 'Import');
      assert.deepEqual(
        phone.sqlite.queryJournal('SELECT local_date, severity, notes FROM symptom_entry ORDER BY local_date'),
        DATES.map(date => ({ local_date: date, severity: 7, notes: NOTE })),
      );
      assert.deepEqual(
        phone.system.sandbox.listFiles().filter(path => /^(tmp|cache|Library)\//.test(path)),
        [],
      );
    },
  );
}
