import { createExportBytes, restoreBytes } from '../../../test/backup/archiveFiles';
import { buildDose, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { FLAREDOWN_CSV, LONG_CSV, WIDE_CSV } from '../../../test/fixtures/importFiles';
import { getTemporaryRoot } from '../files/paths';
import { deleteEntry } from '../logging/entry/deleteEntry';
import { selectEntries, upsertEntry } from '../logging/entry/entryRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { getLatestImport, undoLatestImport } from './importLog';
import { planImport } from './planImport';
import { readImportFile } from './readImportFile';
import { storeImport } from './storeImport';

async function importText(context, content, task = {}) {
  context.documentPicker.enqueueDocument('diary.csv', content);
  const { table, proposedMapping } = await readImportFile(context, await context.documentPicker.pickDocument(), {});
  const plan = await planImport(context, table, proposedMapping, {});
  return storeImport(context, { fileName: 'diary.csv', plan, matches: new Map() }, task);
}

const undoImport = ({ database }) => database.runTransaction(transaction => undoLatestImport(transaction, 1));
const listEntries = ({ database }) => selectEntries(database, 'ORDER BY occurred_at, severity');
const listCustomSymptoms = ({ database }) => database.queryRows('SELECT name FROM symptom WHERE is_custom');

test('entries are marked as imported, with no invented organ or grade, and names merge', async () => {
  const context = createTestContext();
  await importText(context, FLAREDOWN_CSV);
  const [entry] = await listEntries(context);
  expect(entry).toMatchObject({ symptomId: 'headache', source: 'import', organIds: [], mmrc: null });
  expect(entry.triggerIds).toContain('heat');
  expect(entry.triggerNames.sort()).toEqual(['Heat', 'Long drive']);
  expect(await context.fileStore.listDirectory(getTemporaryRoot(context.fileStore))).toEqual([]);
});

test('an overlapping file adds only what is new, and a deleted entry stays deleted', async () => {
  const context = createTestContext();
  await importText(context, LONG_CSV);
  await deleteEntry(context, (await listEntries(context))[0].id);
  const plan = await importText(context, `${LONG_CSV}2026-10-27,,Fever,3,,\n`);
  expect(plan).toMatchObject({ entries: [{ severity: 3 }], existingRecordCount: 2, skippedRows: [{ lineNumber: 2 }] });
  expect(await listEntries(context)).toHaveLength(3);
});

test('a newer export that lists a second rating first adds that rating, and a changed row is reported', async () => {
  const context = createTestContext();
  await importText(context, 'Date,Cough\n2026-10-03,3\n2026-10-04,1');
  const text = 'Date,Cough\n2026-10-03,9\n2026-10-03,3\n2026-10-04,2';
  expect(await importText(context, text)).toMatchObject({ existingRecordCount: 1, skippedRows: [{ lineNumber: 4 }] });
  expect(await importText(context, text)).toMatchObject({ entries: [], existingRecordCount: 2 });
  expect((await listEntries(context)).map(entry => entry.severity)).toEqual([3, 9, 1]);
});

test('an edit wins over the same row imported later on a second phone, in both directions', async () => {
  const [firstPhone, secondPhone] = [createTestContext(), createTestContext({ now: '2027-02-01T00:00:00Z' })];
  for (const phone of [firstPhone, secondPhone]) await importText(phone, FLAREDOWN_CSV);
  const entry = { ...(await listEntries(firstPhone))[0], notes: 'Edited' };
  await firstPhone.database.runTransaction(transaction => upsertEntry(transaction, entry, firstPhone.clock.getNow()));

  await restoreBytes(firstPhone, await createExportBytes(secondPhone));
  await restoreBytes(secondPhone, await createExportBytes(firstPhone));
  for (const phone of [firstPhone, secondPhone]) expect(await listEntries(phone)).toMatchObject([{ notes: 'Edited' }]);
});

test('restoring an earlier backup does not bring back an undone import', async () => {
  const context = createTestContext();
  await importText(context, LONG_CSV);
  const bytes = await createExportBytes(context);
  await undoImport(context);
  await restoreBytes(context, bytes);
  expect(await listEntries(context)).toEqual([]);
});

test('a day with a recorded dose keeps it', async () => {
  const context = createTestContext();
  await storeRecords(context, doseRepository, [buildDose('2026-10-19T07:00', 20)]);
  const { skippedRows } = await importText(context, WIDE_CSV);
  expect(await doseRepository.selectRecords(context.database, 'ORDER BY local_date')).toMatchObject([
    { doseMg: 20 },
    { doseMg: 6.5 },
  ]);
  expect(skippedRows).toMatchObject([{ lineNumber: 2 }]);
});

test('undo removes only the latest import’s unedited records, and allows importing again', async () => {
  const context = createTestContext();
  await importText(context, LONG_CSV);
  await importText(context, WIDE_CSV);
  await importText(context, WIDE_CSV);
  const editedEntry = (await listEntries(context)).find(entry => entry.symptomId === 'headache');
  await context.database.runTransaction(transaction => upsertEntry(transaction, editedEntry, context.clock.getNow()));

  await undoImport(context);
  expect((await listEntries(context)).map(entry => entry.symptomName)).toEqual([
    'Rash',
    'Headache',
    'Tinnitus',
    'Fever',
  ]);
  expect(await listCustomSymptoms(context)).toEqual([{ name: 'Tinnitus' }]);
  expect(await getLatestImport(context.database)).toBeNull();
  expect(await importText(context, WIDE_CSV)).toMatchObject({ entries: { length: 2 }, doses: { length: 2 } });
});

test('cancelling after the rows are written stores nothing', async () => {
  const context = createTestContext();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: fraction => fraction > 0.5 && controller.abort() };
  await expect(importText(context, LONG_CSV, task)).rejects.toMatchObject({ name: 'AbortError' });
  expect(await listEntries(context)).toEqual([]);
  expect(await listCustomSymptoms(context)).toEqual([]);
});

test.each([
  ['Windows-1252', Buffer.from(LONG_CSV, 'latin1'), 'CSV UTF-8'],
  ['UTF-16', Buffer.from(`\ufeff${WIDE_CSV}`, 'utf16le'), 'CSV UTF-8'],
  ['UTF-16 without a byte-order mark', Buffer.from(WIDE_CSV, 'utf16le'), 'CSV UTF-8'],
  ['a workbook', Buffer.from('504b030414000600080000002100ffd8', 'hex'), 'workbook'],
  ['over 50 MB', Buffer.alloc(50 * 2 ** 20 + 1, 'a'), 'more than 50 MB'],
])('a file that is %s is refused', async (_kind, bytes, expectedMessage) => {
  await expect(importText(createTestContext(), bytes)).rejects.toThrow(expectedMessage);
});
