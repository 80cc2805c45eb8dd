import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../src/api/logging/catalog/triggerRepository';
import { dayLogDraftStore } from '../../src/api/logging/dayLog/dayLogDraftStore';
import { upsertDraft } from '../../src/api/logging/entry/draftRepository';
import { selectEntries } from '../../src/api/logging/entry/entryRepository';
import { loadEntryForm } from '../../src/api/logging/entry/loadEntryForm';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { getCurrentRecordTime } from '../../src/utils/date/recordTime';
import { logDay } from '../dayLogSteps';
import { ALL_RECORDS, createExportBytes } from './archiveFiles';
import { buildCatalogItem, writePhoto } from './fillJournal';
import { createPhone } from './twoPhones';

const TODAY = '2027-01-07';

let phone;
let otherPhone;

beforeEach(() => {
  [phone, otherPhone] = [createPhone(TODAY), createPhone(TODAY)];
});

const listEntries = ({ database }) => selectEntries(database, 'ORDER BY severity');

async function saveItem(target, repository, item) {
  target.clock.advanceTime(1000);
  await target.runWrite(repository.saveRecord, item);
  return item;
}

/** Returns a backup in which the item `name` of `phone` is an alias of `item`, which is named `newName`. */
async function createAliasBackup(repository, name, newName) {
  const source = createPhone(TODAY);
  const item = await saveItem(source, repository, buildCatalogItem(name));
  await source.restoreTwice(await createExportBytes(phone));
  return {
    item: await saveItem(source, repository, { ...item, name: newName }),
    bytes: await createExportBytes(source),
  };
}

async function storeEntryDraft(entryId, changes) {
  const { database, clock } = phone;
  const { initialDraft, storedValues } = await loadEntryForm(database, { entryId }, getCurrentRecordTime(clock));
  await upsertDraft(database, { ...initialDraft, ...changes }, clock.getNow(), storedValues);
}

async function saveEntryDraft() {
  const { database, clock } = phone;
  const { entry_id: entryId } = await database.queryRow('SELECT entry_id FROM entry_draft');
  const { symptom, ...values } = (await loadEntryForm(database, { entryId }, getCurrentRecordTime(clock))).initialDraft;
  await saveEntry(phone, { ...values, symptomId: symptom.id });
}

test('a day log draft and an entry draft save their ratings after a restore merged their symptom', async () => {
  const symptom = await saveItem(phone, symptomRepository, buildCatalogItem('Ear ache'));
  await dayLogDraftStore.setDraft(phone.database, TODAY, {
    date: TODAY,
    changesBySymptomId: { [symptom.id]: { version: '', isChecked: true, severity: 7 } },
  });
  await storeEntryDraft(undefined, { symptom, severity: 8 });
  const { item, bytes } = await createAliasBackup(symptomRepository, 'Ear ache', 'Ear pain');
  await phone.restoreTwice(bytes);

  await logDay(phone, TODAY);
  await saveEntryDraft();
  expect(await listEntries(phone)).toMatchObject([7, 8].map(severity => ({ symptomId: item.id, severity })));
});

test('an entry draft saves one trigger after a restore merged its two triggers', async () => {
  const sauna = await saveItem(phone, triggerRepository, buildCatalogItem('Sauna'));
  const { bytes } = await createAliasBackup(triggerRepository, 'Sauna', 'Steam room');
  const steam = await saveItem(phone, triggerRepository, buildCatalogItem('Steam room'));
  const symptom = await symptomRepository.getById(phone.database, 'headache');
  await storeEntryDraft(undefined, { symptom, triggerIds: [sauna.id, steam.id] });
  await phone.restoreTwice(bytes);

  await saveEntryDraft();
  expect(await listEntries(phone)).toMatchObject([{ triggerIds: [steam.id] }]);
});

test('a day log keeps the higher rating, and the other as an entry, after a restore merged its two symptoms', async () => {
  const ache = await saveItem(phone, symptomRepository, buildCatalogItem('Ear ache'));
  const { bytes } = await createAliasBackup(symptomRepository, 'Ear ache', 'Ear pain');
  const pain = await saveItem(phone, symptomRepository, buildCatalogItem('Ear pain'));
  await logDay(phone, TODAY, { [ache.id]: 3, [pain.id]: 7 });
  for (const backup of [bytes, await createExportBytes(phone)]) {
    await phone.restoreTwice(backup);
    expect(await listEntries(phone)).toMatchObject([
      { symptomId: pain.id, severity: 3, dayLogId: null },
      { symptomId: pain.id, severity: 7, dayLogId: `day-log-${TODAY}` },
    ]);
  }
});

describe('restore of a day that both phones rated for one custom symptom', () => {
  /** `otherPhone` rates it 4, and `phone` rates it 6 a minute later. */
  async function rateOnBothPhones(getOtherSymptom) {
    const symptom = await saveItem(phone, symptomRepository, buildCatalogItem('Ear ache'));
    const otherSymptom = await saveItem(otherPhone, symptomRepository, getOtherSymptom(symptom));
    await logDay(otherPhone, TODAY, { [otherSymptom.id]: 4 });
    phone.clock.advanceTime(60_000);
    await logDay(phone, TODAY, { [symptom.id]: 6 });
    return [await createExportBytes(phone), await createExportBytes(otherPhone)];
  }

  async function deleteRating() {
    const [{ symptomId }] = await listEntries(phone);
    await logDay(phone, TODAY, { [symptomId]: null }, { notes: 'Rated by mistake' });
  }

  const renameSymptom = symptom => ({ ...symptom, name: 'Ear pain' });
  const recreateSymptom = ({ name }) => buildCatalogItem(name);

  test.each([
    ['name', renameSymptom],
    ['id', recreateSymptom],
  ])('keeps the later rating on both, and names the other, if the symptom’s %s differs', async (_key, getSymptom) => {
    const [bytes, otherBytes] = await rateOnBothPhones(getSymptom);
    for (const { preview, tables } of [await phone.restoreTwice(otherBytes), await otherPhone.restoreTwice(bytes)]) {
      expect(tables.symptom_entry).toMatchObject([{ severity: 6 }]);
      expect(preview.omissions).toEqual([expect.stringContaining('severity 4')]);
    }
  });

  test('keeps the organs, trigger, photo and draft of the later rating', async () => {
    const [, otherBytes] = await rateOnBothPhones(renameSymptom);
    const [rating] = await listEntries(phone);
    const details = { organIds: ['eyes'], triggerIds: ['stress'], photos: [await writePhoto(phone)] };
    await saveEntry(phone, { ...rating, ...details });
    await storeEntryDraft(rating.id, { notes: 'Left side' });
    await phone.restoreTwice(otherBytes);

    await saveEntryDraft();
    expect(await listEntries(phone)).toMatchObject([{ ...details, severity: 6, notes: 'Left side' }]);
  });

  test('brings the rating back from neither backup once it is deleted', async () => {
    const backups = await rateOnBothPhones(renameSymptom);
    await phone.restoreTwice(backups[1]);
    await deleteRating();
    for (const bytes of backups) await phone.restoreTwice(bytes);
    expect(await listEntries(phone)).toEqual([]);
  });

  test('treats a deletion before the first restore as one of both ratings, if the symptom’s id differs', async () => {
    const [, otherBytes] = await rateOnBothPhones(recreateSymptom);
    await deleteRating();
    const bytes = await createExportBytes(phone);
    const { preview, tables } = await phone.restoreTwice(otherBytes);
    expect(tables.symptom_entry).toEqual([]);
    expect(preview.deletedRecords.phone.totalCount).toBe(1);

    otherPhone.clock.advanceTime(120_000);
    await otherPhone.restoreTwice(bytes);
    expect(await listEntries(otherPhone)).toMatchObject([{ severity: 4 }]);
    await otherPhone.restoreTwice(bytes, { selections: { backup: ALL_RECORDS } });
    expect(await listEntries(otherPhone)).toEqual([]);
  });
});
