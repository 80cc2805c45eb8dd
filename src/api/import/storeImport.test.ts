import { createExportBytes, restoreBytes } from '../../../test/backup/archiveFiles';
import { createTestContext } from '../../../test/createTestContext';
import { FLAREDOWN_CSV, LONG_CSV, WIDE_CSV } from '../../../test/fixtures/importFiles';
import { importContent, listStoredEntries } from '../../../test/importOperations';
import { getTemporaryRoot } from '../files/paths';
import { dayLogDraftStore } from '../logging/dayLog/dayLogDraftStore';
import { deleteEntry } from '../logging/entry/deleteEntry';
import { upsertEntry } from '../logging/entry/entryRepository';
import { getLatestImport, undoLatestImport } from './importLog';

const undoImport = ({ database, clock }) =>
  database.runTransaction(transaction => undoLatestImport(transaction, clock.getNow()));
const listCustomSymptoms = ({ database }) =>
  database.queryRows('SELECT name FROM symptom WHERE is_custom ORDER BY name');
const editEntry = ({ database, clock }, entry) =>
  database.runTransaction(transaction => upsertEntry(transaction, { ...entry, notes: 'Edited' }, clock.getNow()));

test('storeImport marks Flaredown entries as imported, invents no organ or grade, and reuses a trigger', async () => {
  const context = createTestContext();
  await importContent(context, FLAREDOWN_CSV);
  const [entry] = await listStoredEntries(context);
  expect(entry).toMatchObject({ symptomId: 'headache', source: 'import', organIds: [], mmrc: null });
  expect(entry.triggerIds).toContain('heat');
  expect(entry.triggerNames.sort()).toEqual(['Heat', 'Long drive']);
  expect(await context.fileStore.listDirectory(getTemporaryRoot(context.fileStore))).toEqual([]);
});

test('storeImport gives two rows of one time and name the released ids', async () => {
  const context = createTestContext();
  await importContent(context, 'Date,Time,Symptom,Severity\n2026-09-14,08:00,Cough,1\n2026-09-14,08:00, COUGH,2');
  expect((await listStoredEntries(context)).map(entry => entry.id)).toEqual([
    '20260914-0800-8bd7-99e4-2f8054e00000',
    '20260914-0800-8bd7-99e4-2f8054e00001',
  ]);
});

test('storeImport adds only the new row of an overlapping file, and not a deleted one', async () => {
  const context = createTestContext();
  await importContent(context, LONG_CSV);
  await deleteEntry(context, (await listStoredEntries(context))[0].id);
  const summary = await importContent(context, `${LONG_CSV}2026-10-27,,Fever,3,,\n`);
  expect(summary).toMatchObject({ entryCount: 1, existingRecordCount: 2, skippedGroups: [{ lineNumbers: [2] }] });
  expect((await listStoredEntries(context)).map(entry => entry.severity)).toEqual([2, 0, 3]);
});

test('storeImport adds a second rating that a newer export lists first, and lists a changed row', async () => {
  const context = createTestContext();
  await importContent(context, 'Date,Cough\n2026-10-03,3\n2026-10-04,1');
  const text = 'Date,Cough\n2026-10-03,9\n2026-10-03,3\n2026-10-04,2';
  expect(await importContent(context, text)).toMatchObject({
    existingRecordCount: 1,
    skippedGroups: [{ lineNumbers: [4] }],
  });
  expect(await importContent(context, text)).toMatchObject({ entryCount: 0, existingRecordCount: 2 });
  expect((await listStoredEntries(context)).map(entry => entry.severity)).toEqual([3, 9, 1]);
});

test('storeImport stores a long note once when a later file adds a column to its row', async () => {
  const context = createTestContext();
  const note = `${'a🙂'.repeat(200)}!`;
  await importContent(context, `Date,Rash,Notes\n2026-10-03,3,${note}`);
  const text = `Date,Rash,Cough,Notes\n2026-10-03,3,5,${note}`;
  expect(await importContent(context, text)).toMatchObject({ entryCount: 1, skippedGroups: [] });
  expect(await importContent(context, text)).toMatchObject({ existingRecordCount: 2, skippedGroups: [] });
  expect((await listStoredEntries(context)).map(entry => entry.notes)).toEqual([note, '']);
});

test('restore keeps an edit over the same row imported later on a second phone, in both directions', async () => {
  const [firstPhone, secondPhone] = [createTestContext(), createTestContext({ now: '2027-02-01T00:00:00Z' })];
  for (const phone of [firstPhone, secondPhone]) await importContent(phone, FLAREDOWN_CSV);
  await editEntry(firstPhone, (await listStoredEntries(firstPhone))[0]);

  await restoreBytes(firstPhone, await createExportBytes(secondPhone));
  await restoreBytes(secondPhone, await createExportBytes(firstPhone));
  for (const phone of [firstPhone, secondPhone])
    expect(await listStoredEntries(phone)).toMatchObject([{ notes: 'Edited' }]);
});

test('restore of an earlier backup does not bring back an undone import', async () => {
  const context = createTestContext();
  await importContent(context, LONG_CSV);
  const bytes = await createExportBytes(context);
  await undoImport(context);
  await restoreBytes(context, bytes);
  expect(await listStoredEntries(context)).toEqual([]);
});

test('undoLatestImport removes the latest import but for an edited entry and its symptom, and reports both', async () => {
  const context = createTestContext();
  await importContent(context, LONG_CSV);
  await importContent(context, WIDE_CSV);
  await editEntry(
    context,
    (await listStoredEntries(context)).find(entry => entry.severity === 9),
  );

  expect(await undoImport(context)).toEqual({
    removedEntryCount: 2,
    removedDoseCount: 2,
    keptEntryCount: 1,
    keptDoseCount: 0,
    keptNames: ['Jaw ache'],
  });
  expect((await listStoredEntries(context)).map(entry => entry.symptomName)).toEqual([
    'Rash',
    'Jaw ache',
    'Tinnitus',
    'Fever',
  ]);
  expect(await getLatestImport(context.database)).toBeNull();
  expect(await importContent(context, WIDE_CSV)).toMatchObject({ entryCount: 2, doseCount: 2 });
});

test('undoLatestImport removes a symptom that the import created, and the file can be imported again', async () => {
  const context = createTestContext();
  await importContent(context, WIDE_CSV);
  await undoImport(context);
  expect(await listCustomSymptoms(context)).toEqual([]);
  expect(await importContent(context, WIDE_CSV)).toMatchObject({ entryCount: 3 });
});

test('undoLatestImport keeps a symptom that a day log draft rates', async () => {
  const context = createTestContext();
  await importContent(context, WIDE_CSV);
  const { id } = await context.database.queryRow(`SELECT id FROM symptom WHERE name = 'Jaw ache'`);
  const draft = { date: '2027-01-07', changesBySymptomId: { [id]: { version: '', isChecked: true } } };
  await dayLogDraftStore.setDraft(context.database, draft.date, draft);
  expect(await undoImport(context)).toMatchObject({ keptEntryCount: 0, keptNames: ['Jaw ache'] });
});

test('storeImport stores nothing when cancelled after the rows are written', async () => {
  const context = createTestContext();
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: fraction => fraction === 1 && controller.abort() };
  await expect(importContent(context, LONG_CSV, { task })).rejects.toMatchObject({ name: 'AbortError' });
  expect(await listStoredEntries(context)).toEqual([]);
  expect(await listCustomSymptoms(context)).toEqual([]);
});
