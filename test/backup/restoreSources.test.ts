import { undoLatestImport } from '../../src/api/import/importLog';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { handleWatchMessages } from '../../src/api/watch/handleWatchMessages';
import { createId } from '../../src/utils/record/createId';
import { logDay } from '../dayLogSteps';
import { importContent, listStoredEntries, previewContent } from '../importOperations';
import { createReportHtml, readReportText } from '../report/createReportHtml';
import { createExportBytes } from './archiveFiles';
import { buildCatalogItem } from './fillJournal';
import { createPhone } from './twoPhones';

const TODAY = '2027-01-07';
const DIARY = 'Date,Ear ache,Prednisone (mg)\n2027-01-04,2,10\n2027-01-05,4,10';
const LONGER_DIARY = `${DIARY}\n2027-01-06,3,5`;

let oldPhone;
let newPhone;

beforeEach(() => {
  [oldPhone, newPhone] = [createPhone(TODAY), createPhone(TODAY)];
});

const undoImport = phone => phone.runWrite(undoLatestImport, phone.clock.getNow());
const listRatings = async phone =>
  (await listStoredEntries(phone)).map(entry => `${entry.symptomName} ${entry.severity}`);
const readReport = async phone =>
  readReportText(await createReportHtml(phone, { startDate: '2027-01-01', endDate: TODAY }));

test('restore after an import, a day log, a rename and an undone second import gives the same report and import matches', async () => {
  await importContent(oldPhone, DIARY);
  const symptom = await symptomRepository.findByName(oldPhone.database, 'Ear ache');
  await logDay(oldPhone, TODAY, { [symptom.id]: 7 });
  await oldPhone.runWrite(symptomRepository.saveRecord, { ...symptom, name: 'Otalgia' });
  await importContent(oldPhone, LONGER_DIARY);
  await undoImport(oldPhone);
  await newPhone.restoreTwice(await createExportBytes(oldPhone));

  expect(await listRatings(newPhone)).toEqual(['Otalgia 2', 'Otalgia 4', 'Otalgia 7']);
  expect(await readReport(newPhone)).toEqual(await readReport(oldPhone));
  expect(await previewContent(LONGER_DIARY, { context: newPhone })).toMatchObject({
    entries: ['2027-01-06 12:00 Otalgia 3'],
    doses: ['2027-01-06 prednisone 5'],
  });
});

test('restore of an import on the wrong scale leaves the corrected import of the same file', async () => {
  await importContent(newPhone, DIARY);
  const bytes = await createExportBytes(newPhone);
  await undoImport(newPhone);
  await importContent(newPhone, DIARY, { mapping: { scale: '0-4' } });
  await newPhone.restoreTwice(bytes);
  expect(await listRatings(newPhone)).toEqual(['Ear ache 5', 'Ear ache 10']);
});

test('restore of a renamed imported symptom over the same import on a new phone leaves one symptom', async () => {
  await importContent(oldPhone, DIARY);
  const symptom = await symptomRepository.findByName(oldPhone.database, 'Ear ache');
  await oldPhone.runWrite(symptomRepository.saveRecord, { ...symptom, name: 'Otalgia' });
  await logDay(oldPhone, TODAY, { [symptom.id]: 7 });
  await importContent(newPhone, LONGER_DIARY);
  await newPhone.restoreTwice(await createExportBytes(oldPhone), { getAnswer: () => 'phone' });
  expect(await listRatings(newPhone)).toEqual(['Otalgia 2', 'Otalgia 4', 'Otalgia 3', 'Otalgia 7']);
});

test('restore and the report count once a watch tap that both phones received', async () => {
  const symptom = buildCatalogItem('Ear ache');
  const message = { uuid: createId(), kind: 'symptom', symptomId: symptom.id, value: 8, at: '2027-01-06T09:00:00Z' };
  await oldPhone.runWrite(symptomRepository.saveRecord, symptom);
  for (const phone of [oldPhone, newPhone]) await handleWatchMessages(phone, [message]);
  await newPhone.restoreTwice(await createExportBytes(oldPhone));
  await handleWatchMessages(newPhone, [message]);
  expect(await listRatings(newPhone)).toEqual(['Ear ache 8']);
  expect(await readReport(newPhone)).toEqual(await readReport(oldPhone));
});

test.each([
  ['left alone', () => undefined],
  ['created again', () => newPhone.runWrite(symptomRepository.saveRecord, buildCatalogItem('Ear ache'))],
  ['imported again', () => importContent(newPhone, DIARY)],
])(
  'restore names an imported symptom that a watch tap brought to a new phone, where it was %s',
  async (_name, runAction) => {
    await importContent(oldPhone, DIARY);
    const { id: symptomId } = await symptomRepository.findByName(oldPhone.database, 'Ear ache');
    await handleWatchMessages(newPhone, [
      { uuid: createId(), kind: 'symptom', symptomId, value: 8, at: '2027-01-06T09:00:00Z' },
    ]);
    await runAction();
    const { tables } = await newPhone.restoreTwice(await createExportBytes(oldPhone));
    expect(await listRatings(newPhone)).toEqual(['Ear ache 2', 'Ear ache 4', 'Ear ache 8']);
    expect(tables.symptom.map(row => row.name)).not.toContain('Unknown symptom');
  },
);
