import { loadSampleJournal } from '../../dev/sample/loadSampleJournal';
import { saveProfile } from '../../src/api/care/profile/profileRepository';
import { testMeasureRepository } from '../../src/api/care/testResult/testResultRepository';
import { getJournalPath, PHOTO_DIRECTORY_NAME } from '../../src/api/files/paths';
import { saveMapping, saveMatches } from '../../src/api/import/choiceRepository';
import type { JournalContext } from '../../src/api/JournalContext';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { triggerRepository } from '../../src/api/logging/catalog/triggerRepository';
import { deleteEntry } from '../../src/api/logging/entry/deleteEntry';
import { symptomFreeDayRepository } from '../../src/api/logging/entry/symptomFreeDayRepository';
import { handleWatchMessages } from '../../src/api/watch/handleWatchMessages';
import { hashName } from '../../src/utils/import/plan/importIds';
import { createSymptomFreeDay } from '../../src/utils/logging/entry/createSymptomFreeDay';
import type { Photo } from '../../src/utils/logging/photo/types';
import { createId } from '../../src/utils/record/createId';
import type { CatalogItem } from '../../src/utils/record/types';
import { buildEntry, buildTime, storeEntries, storeRecords } from '../builders';

export const DISTINCTIVE_TEXT = 'Quokka-Löfgren';

export function buildCatalogItem(name: string): CatalogItem & { isRespiratory: boolean } {
  return { id: createId(), name, isCustom: true, isHidden: false, isRespiratory: false };
}

/** Writes a photo file with unique text as its content, and returns its record. */
export async function writePhoto({ database, fileStore }: JournalContext): Promise<Photo> {
  // A photo beside an empty database would count as damage.
  await database.open();
  const id = createId();
  const relativePath = `${PHOTO_DIRECTORY_NAME}/${id}.jpg`;
  await fileStore.createDirectory(getJournalPath(fileStore, PHOTO_DIRECTORY_NAME));
  await fileStore.writeText(getJournalPath(fileStore, relativePath), `${DISTINCTIVE_TEXT} ${id}`);
  return { id, relativePath, width: 1200, height: 1600, takenAt: 0 };
}

/** Loads the sample journal, and adds a user's row to each restorable table that the sample leaves untouched. */
export async function fillJournal(context: JournalContext, entryCount = 90): Promise<void> {
  await loadSampleJournal(context, { entryCount });
  const [symptom, trigger] = [buildCatalogItem('Ear ache'), buildCatalogItem(DISTINCTIVE_TEXT)];
  await storeRecords(context, symptomRepository, [symptom]);
  await context.database.execute(`INSERT INTO catalog_alias VALUES ('symptom', ?, 'nausea', 1)`, [createId()]);
  await storeRecords(context, triggerRepository, [trigger]);
  await storeRecords(context, testMeasureRepository, [buildCatalogItem('Vitamin D')]);
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2026-03-02'))]);

  const deletedEntry = buildEntry('2026-03-03');
  const entry = buildEntry('2026-03-01T23:30-05:00', {
    symptomId: symptom.id,
    triggerIds: [trigger.id, 'stress'],
    photos: [await writePhoto(context), await writePhoto(context)],
    notes: `${DISTINCTIVE_TEXT}, "quoted"\n=1+1 🙂`,
  });
  await storeEntries(context, [entry, deletedEntry]);
  await deleteEntry(context, deletedEntry.id);

  await saveProfile(context.database, { name: DISTINCTIVE_TEXT }, context.clock.getNow());
  await saveMatches(
    context.database,
    [{ nameHash: hashName('entry', 'Earache'), symptomId: symptom.id, organIds: ['sinuses'] }],
    1,
  );
  await saveMapping(
    context.database,
    {
      headerKeys: [DISTINCTIVE_TEXT],
      columnRoles: [],
      scale: '1-5',
      hasNames: null,
      steroidDrugs: [],
      symptomGroups: [],
    },
    1,
  );
  await handleWatchMessages(context, [
    { uuid: createId(), kind: 'fatigue', value: 3, at: '2026-03-04T09:00:00+01:00' },
    { uuid: createId(), kind: DISTINCTIVE_TEXT },
  ]);
}
