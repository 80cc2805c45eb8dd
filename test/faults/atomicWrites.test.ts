import { getJournalPath } from '../../src/api/files/paths';
import type { JournalContext } from '../../src/api/JournalContext';
import { deleteEntry } from '../../src/api/logging/entry/deleteEntry';
import { saveEntry } from '../../src/api/logging/entry/saveEntry';
import { storePhotos } from '../../src/api/logging/photo/storePhotos';
import { deleteAllData } from '../../src/api/settings/deletion/deleteAllData';
import { updateReminderSettings } from '../../src/api/treatment/reminders/reminderSettingsStore';
import { handleWatchMessages } from '../../src/api/watch/handleWatchMessages';
import * as ids from '../../src/utils/record/createId';
import { writePhoto } from '../backup/fillJournal';
import { listFiles } from '../backup/journalState';
import { buildEntry, storeEntries } from '../builders';
import { createTestContext, type TestContext } from '../createTestContext';
import { expectAtomic } from './expectAtomic';

/** The caller's result always tells whether the write took effect. */
const REPORTED_OUTCOMES = ['fulfilled: after', 'rejected: before'];
const NEW_PHOTO_IDS = [ids.createId(), ids.createId()];

let template: TestContext;
let storedEntry;

beforeEach(async () => {
  template = createTestContext();
  const photos = [await writePhoto(template), await writePhoto(template)];
  storedEntry = buildEntry('2027-01-06', { triggerIds: ['stress'], photos });
  await storeEntries(template, [storedEntry]);
  await template.database.close();
});

/** Adds two picked images as the entry form does, with the same ids in every run. */
async function addPhotos(context: JournalContext) {
  const images = NEW_PHOTO_IDS.map(id => ({ path: `${context.fileStore.cacheDirectory}/${id}`, width: 4, height: 3 }));
  for (const { path } of images) await context.fileStore.writeText(path, 'image');
  const createId = jest.spyOn(ids, 'createId');
  for (const id of NEW_PHOTO_IDS) createId.mockReturnValueOnce(id);
  return storePhotos(context, images).finally(() => createId.mockRestore());
}

describe.each(['error', 'crash'] as const)('with fault mode %s at each operation', mode => {
  const expectReportedAtomically = async runOperation =>
    expect(await expectAtomic({ template, runOperation }, mode)).toEqual(REPORTED_OUTCOMES);

  test('saveEntry of a new entry with photos is atomic', () => {
    const entry = buildEntry('2027-01-07', { organIds: ['skin', 'eyes'], triggerIds: ['heat'] });
    return expectReportedAtomically(async context =>
      saveEntry(context, { ...entry, photos: await addPhotos(context) }),
    );
  });

  test('saveEntry of an edit that replaces a photo is atomic', () =>
    expectReportedAtomically(async context => {
      const photos = [storedEntry.photos[1], ...(await addPhotos(context))];
      await saveEntry(context, { ...storedEntry, severity: 9, organIds: ['skin'], triggerIds: [], photos });
    }));

  test('deleteEntry is atomic', () => expectReportedAtomically(context => deleteEntry(context, storedEntry.id)));

  test('handleWatchMessages is atomic, and acknowledges only a stored message', () => {
    const at = '2027-01-07T09:00:00+00:00';
    const messages = [
      { uuid: ids.createId(), kind: 'symptom', symptomId: 'not-in-catalog', value: 7, at },
      { uuid: ids.createId(), kind: 'fatigue', value: 2, at },
      { uuid: ids.createId(), kind: 'malformed' },
    ];
    return expectReportedAtomically(async context => {
      await handleWatchMessages(context, messages).catch(() => undefined);
      if (context.watchTransport.acknowledgements.get().length === 0) throw new Error('No acknowledgement was sent');
    });
  });

  test('deleteAllData either changes nothing or is completed by the next launch', async () => {
    const { installId } = await template.settingsStore.updateSettings({ firstLaunchCompletedAt: 1 });
    await updateReminderSettings(template.keyValueStore, { isLogEnabled: true });
    await template.fileStore.writeText(getJournalPath(template.fileStore, 'recovery-code.txt'), 'code');
    const readExtraState = async ({ fileStore, keyValueStore, settingsStore }: JournalContext) => {
      const settings = await settingsStore.loadSettings();
      const files = listFiles(fileStore.documentDirectory);
      return [{ ...settings, installId: settings.installId === installId }, await keyValueStore.getAllKeys(), files];
    };
    expect(await expectAtomic({ template, runOperation: deleteAllData, readExtraState }, mode)).toEqual([
      'fulfilled: after',
      'rejected: after',
      'rejected: before',
    ]);
  });
});
