import fs from 'node:fs';

import {
  ALL_RECORDS,
  createBackupBytes,
  createExportBytes,
  RECOVERY_CODE,
  restoreBytes,
} from '../../../../test/backup/archiveFiles';
import { buildCatalogItem, fillJournal, writePhoto } from '../../../../test/backup/fillJournal';
import { listFiles, readJournalState } from '../../../../test/backup/journalState';
import { buildEntry, buildTime, storeEntries, storeRecords } from '../../../../test/builders';
import { createTestContext, type TestContext } from '../../../../test/createTestContext';
import { buildIntake, buildMedication, storeMedications } from '../../../../test/medicationBuilders';
import { createId } from '../../../utils/record/createId';
import { AbortError } from '../../../utils/task/task';
import { getJournalPath } from '../../files/paths';
import { symptomRepository } from '../../logging/catalog/symptomRepository';
import { triggerRepository } from '../../logging/catalog/triggerRepository';
import { deleteEntry } from '../../logging/entry/deleteEntry';
import { getEntryById, upsertEntry } from '../../logging/entry/entryRepository';
import { intakeRepository } from '../../treatment/medication/intakeRepository';
import { deleteMedication } from '../../treatment/medication/medicationRepository';
import { loadReminderSettings, updateReminderSettings } from '../../treatment/reminders/reminderSettingsStore';
import { handleWatchMessages } from '../../watch/handleWatchMessages';
import { confirmRecoveryCode, loadRecoveryCode } from '../recoveryCodeStore';

const NO_CHANGES = { addedCount: 0, updatedCount: 0, deletedCount: 0, photoCount: 0 };

let source: TestContext;
let target: TestContext;

beforeEach(() => {
  source = createTestContext();
  target = createTestContext();
});

/** Runs `write` one minute after the previous write of `context`. */
function writeLater(context: TestContext, write, value) {
  context.clock.advanceTime(60_000);
  return context.database.runTransaction(transaction => write(transaction, value, context.clock.getNow()));
}

/** Restores `source` into `target`, and asserts that repeating the restore changes nothing. */
async function restoreTwice(options = {}) {
  const bytes = await createExportBytes(source);
  const result = await restoreBytes(target, bytes, options);
  const state = await readJournalState(target);
  expect(await restoreBytes(target, bytes, options)).toMatchObject(NO_CHANGES);
  expect(await readJournalState(target)).toEqual(state);
  return { ...result, state };
}

test('restore onto a fresh install copies every table and photo, except device state', async () => {
  await fillJournal(source);
  const { tables, photoHashes } = await readJournalState(source);
  const { tables: installedTables } = await readJournalState(target);
  const isUntouched = name => JSON.stringify(tables[name]) === JSON.stringify(installedTables[name]);
  expect(Object.keys(tables).filter(isUntouched)).toEqual(['entry_draft', 'form_draft', 'imported_record']);

  const { state, preview } = await restoreTwice();

  expect(state).toEqual({ photoHashes, tables: { ...tables, journal_property: [] } });
  expect(preview).toMatchObject({ range: { startDate: '2026-03-01', endDate: '2027-01-07' }, photoCount: 2 });
  expect(preview.recordCounts).toContainEqual({ kind: 'entry', count: 91 });
  expect(listFiles(target.fileStore.cacheDirectory)).toEqual([]);
});

describe('restore of a record that both phones have stored', () => {
  let entry;

  beforeEach(async () => {
    const photos = [await writePhoto(source), await writePhoto(source)];
    entry = buildEntry('2027-01-01', { organIds: ['eyes', 'skin'], triggerIds: ['stress'], photos });
    await storeEntries(source, [entry]);
    await restoreBytes(target, await createExportBytes(source));
  });

  test('replaces it with a newer version, with that version’s organs, triggers and photos', async () => {
    const photos = [entry.photos[1], await writePhoto(source)];
    const changes = { time: buildTime('2027-01-02'), severity: 9, organIds: ['heart'], triggerIds: ['heat'], photos };
    await writeLater(source, upsertEntry, { ...entry, ...changes });

    const { state, updatedCount } = await restoreTwice();

    expect(updatedCount).toBe(1);
    expect(await getEntryById(target.database, entry.id)).toMatchObject(changes);
    expect(Object.keys(state.photoHashes)).toEqual(photos.map(photo => photo.relativePath));
  });

  test('keeps a newer local version, and adds no photo to it', async () => {
    await writeLater(target, upsertEntry, { ...entry, severity: 1, photos: [] });
    fs.rmSync(getJournalPath(target.fileStore, 'photos'), { recursive: true });
    const stateBefore = await readJournalState(target);
    expect((await restoreTwice()).state).toEqual(stateBefore);
  });

  test('keeps it if only the other phone deleted it', async () => {
    await deleteEntry(source, entry.id);
    const stateBefore = await readJournalState(target);
    expect((await restoreTwice()).state).toEqual(stateBefore);
  });

  test('lists it separately if this phone deleted it, and inserts it only when selected', async () => {
    await deleteEntry(target, entry.id);
    const { preview, state } = await restoreTwice();
    expect(preview.deletedRecords.phone.records).toMatchObject([
      { id: entry.id, kind: 'entry', date: '2027-01-01', title: 'Joint pain' },
    ]);
    expect([state.tables.symptom_entry, state.photoHashes]).toEqual([[], {}]);

    expect((await restoreTwice({ selections: { phone: ALL_RECORDS } })).state).toEqual(await readJournalState(source));
  });

  test('copies its missing photo file', async () => {
    fs.rmSync(getJournalPath(target.fileStore, entry.photos[0].relativePath));
    expect(await restoreTwice()).toMatchObject({ photoCount: 1, state: await readJournalState(source) });
  });
});

test('restore of a newer course replaces all of its taper steps', async () => {
  await fillJournal(source);
  await restoreBytes(target, await createExportBytes(source));
  await source.database.execute('DELETE FROM taper_step WHERE start_date = (SELECT max(start_date) FROM taper_step)');
  await source.database.execute('UPDATE treatment_course SET updated_at = updated_at + 1');
  expect((await restoreTwice({ getAnswer: () => 'backup' })).state.tables.taper_step).toEqual(
    (await readJournalState(source)).tables.taper_step,
  );
});

test('restore merges custom names that differ only in case or normalization form', async () => {
  const [localItem, incomingItem] = [buildCatalogItem('Löfgren ankle'), buildCatalogItem('LO\u0308FGREN ANKLE')];
  for (const repository of [symptomRepository, triggerRepository]) {
    await storeRecords(target, repository, [localItem]);
    await storeRecords(source, repository, [incomingItem]);
  }
  const entry = buildEntry('2027-01-01', { symptomId: incomingItem.id, triggerIds: [incomingItem.id] });
  await storeEntries(source, [entry]);

  const { state } = await restoreTwice();

  expect(state.tables.symptom.filter(row => row.is_custom)).toHaveLength(1);
  expect(await getEntryById(target.database, entry.id)).toMatchObject({
    symptomId: localItem.id,
    triggerIds: [localItem.id],
  });
});

test('restore stores two triggers of one entry once if they merge into one name', async () => {
  const [sharedItem, incomingItem] = [buildCatalogItem('Grass'), buildCatalogItem('Pollen')];
  await storeRecords(source, triggerRepository, [sharedItem, incomingItem]);
  await writeLater(target, triggerRepository.saveRecord, { ...sharedItem, name: 'Pollen' });
  const entry = buildEntry('2027-01-01', { triggerIds: [sharedItem.id, incomingItem.id] });
  await storeEntries(source, [entry]);
  expect((await restoreTwice()).state.tables.entry_trigger).toEqual([
    { entry_id: entry.id, trigger_id: sharedItem.id },
  ]);
});

test('restore swaps the names of two custom items', async () => {
  const [first, second] = [buildCatalogItem('Left ear'), buildCatalogItem('Right ear')];
  await storeRecords(target, symptomRepository, [first, second]);
  await writeLater(source, symptomRepository.insertRecords, [
    { ...first, name: second.name },
    { ...second, name: first.name },
  ]);
  expect((await restoreTwice()).state).toEqual(await readJournalState(source));
});

test('restore inserts an intake of a locally deleted medication only with that medication', async () => {
  const medication = buildMedication('2026-12-01');
  for (const context of [source, target]) await storeMedications(context, [medication]);
  await writeLater(target, deleteMedication, medication.id);
  await storeRecords(source, intakeRepository, [buildIntake(medication, '2026-12-08')]);

  expect(await restoreTwice()).toMatchObject({
    ...NO_CHANGES,
    preview: { deletedRecords: { phone: { totalCount: 1 } } },
  });
  expect((await restoreTwice({ selections: { phone: ALL_RECORDS } })).state).toEqual(await readJournalState(source));
});

test('restore keeps one intake of a slot that both phones answered', async () => {
  const medication = buildMedication('2026-12-01', { schedule: { kind: 'daily', times: ['08:00'] } });
  const slot = { date: '2026-12-08', time: '08:00' };
  for (const [context, time] of [
    [source, '08:05'],
    [target, '08:20'],
  ] as const) {
    await storeMedications(context, [medication]);
    await storeRecords(context, intakeRepository, [buildIntake(medication, `2026-12-08T${time}`, { slot })]);
  }
  expect((await restoreTwice()).state.tables.medication_intake).toHaveLength(1);
});

describe('restore of settings', () => {
  beforeEach(async () => {
    await storeEntries(source, [buildEntry('2027-01-01')]);
    await source.settingsStore.updateSettings({ doseUnit: 'as-taken', isAppLockEnabled: true });
    await updateReminderSettings(source.keyValueStore, { isLogEnabled: true });
  });

  test('onto a new phone copies the code, dose unit, opt-out and reminders, and keeps installId', async () => {
    await source.settingsStore.updateSettings({ analyticsOptOut: true });
    const settingsBefore = await target.settingsStore.loadSettings();
    await restoreBytes(target, await createBackupBytes(source));

    expect(await target.settingsStore.loadSettings()).toEqual({
      ...settingsBefore,
      doseUnit: 'as-taken',
      analyticsOptOut: true,
      lastBackupAt: source.clock.getNow(),
    });
    expect(await loadRecoveryCode(target.fileStore)).toBe(RECOVERY_CODE);
    expect(await loadReminderSettings(target.keyValueStore)).toMatchObject({ isLogEnabled: true });
  });

  test('onto a phone in use keeps its code and settings, and leaves usage counts off', async () => {
    const ownCode = 'ZZZZ-ZZZZ-ZZZZ-ZZZZ-ZZZZ';
    await confirmRecoveryCode(target.fileStore, ownCode);
    await storeEntries(target, [buildEntry('2027-01-02')]);
    const settingsBefore = await target.settingsStore.updateSettings({ analyticsOptOut: true });
    await restoreBytes(target, await createBackupBytes(source));

    expect(await target.settingsStore.loadSettings()).toEqual(settingsBefore);
    expect(await loadRecoveryCode(target.fileStore)).toBe(ownCode);
  });
});

test('restore that fails or is cancelled half-way leaves the journal unchanged', async () => {
  await fillJournal(source, 10);
  await storeEntries(target, [buildEntry('2027-01-02', { photos: [await writePhoto(target)] })]);
  const bytes = await createExportBytes(source);
  const stateBefore = await readJournalState(target);

  target.sqlDatabase.shouldFailNextWrite.set(true);
  await expect(restoreBytes(target, bytes)).rejects.toThrow('SQLITE_FULL');
  expect(await readJournalState(target)).toEqual(stateBefore);

  const controller = new AbortController();
  const mergeTask = { signal: controller.signal, onProgress: fraction => fraction > 0.5 && controller.abort() };
  await expect(restoreBytes(target, bytes, { mergeTask })).rejects.toThrow(AbortError);
  expect(await readJournalState(target)).toEqual(stateBefore);

  expect(await restoreBytes(target, bytes)).toMatchObject({ photoCount: 2 });
});

test('restore without photos that is cancelled after its last table leaves the journal unchanged', async () => {
  await storeEntries(source, [buildEntry('2027-01-02')]);
  const stateBefore = await readJournalState(target);
  const controller = new AbortController();
  const onProgress = fraction => fraction === 0.5 && queueMicrotask(() => controller.abort());
  const mergeTask = { signal: controller.signal, onProgress };
  await expect(restoreBytes(target, await createExportBytes(source), { mergeTask })).rejects.toThrow(AbortError);
  expect(await readJournalState(target)).toEqual(stateBefore);
});

test('restore names the custom symptom of a watch tap that arrived before it', async () => {
  const symptom = buildCatalogItem('Ear ache');
  await storeRecords(source, symptomRepository, [symptom]);
  const uuid = createId();
  await handleWatchMessages(target, [
    { uuid, kind: 'symptom', symptomId: symptom.id, value: 4, at: '2027-01-06T09:00:00Z' },
  ]);
  expect(await getEntryById(target.database, uuid)).toMatchObject({ symptomName: 'Unknown symptom' });

  await restoreTwice();

  expect(await getEntryById(target.database, uuid)).toMatchObject({ symptomName: 'Ear ache' });
});
