import { createExportBytes, restoreBytes } from '../../../test/backup/archiveFiles';
import { createTestContext } from '../../../test/createTestContext';
import { AMBIGUOUS_CSV, BEARABLE_DOSES_CSV } from '../../../test/fixtures/importFiles';
import { importContent, listStoredEntries, previewContent } from '../../../test/importOperations';
import { addDays } from '../../utils/date/localDate';
import { createCustomItem } from '../../utils/record/catalogNames';
import { symptomRepository } from '../logging/catalog/symptomRepository';
import { deleteEntry } from '../logging/entry/deleteEntry';

const createDiary = (name, severities, startDate = '2026-10-01') =>
  [`Date,${name}`, ...severities.map((severity, index) => `${addDays(startDate, index)},${severity}`)].join('\n');

const listRatings = async context =>
  (await listStoredEntries(context)).map(({ symptomName, severity, organIds }) =>
    [symptomName, severity, ...organIds].join(' '),
  );

const saveSymptom = ({ database, clock }, symptom) =>
  database.runTransaction(transaction => symptomRepository.saveRecord(transaction, symptom, clock.getNow()));

const JOINT_PAIN = { symptomId: 'joint-pain', organIds: ['joints'] };

let context;
beforeEach(() => {
  context = createTestContext();
});

test('storeImport applies the first import’s match and organs to a later file', async () => {
  await importContent(context, createDiary('Knees', [4]), { corrections: { Knees: JOINT_PAIN } });
  await importContent(context, createDiary('KNEES', [6], '2026-11-01'));
  expect(await listRatings(context)).toEqual(['Joint pain 4 joints', 'Joint pain 6 joints']);
});

test('analyzeImport remembers the scale and the steroid of a similar file, and asks its other questions again', async () => {
  const answers = { dateOrder: 'day-first', blankDoseMeaning: 'not-taken' };
  await importContent(context, AMBIGUOUS_CSV, {
    mapping: { ...answers, scale: '0-100', steroidDrugs: new Map([['pred (mg)', 'prednisolone']]) },
  });
  const text = `${AMBIGUOUS_CSV.replace('Weather', 'Sky')}05/11/2026,,70,15,Dry`;
  expect((await previewContent(text, { context })).questions).toEqual([
    'Which date is “02/11/2026”?',
    'What does a day without a dose mean?',
  ]);
  expect(await previewContent(text, { context, mapping: answers })).toMatchObject({
    entries: ['2026-11-05 12:00 Wheezing 7'],
    doses: ['2026-11-05 prednisolone 15'],
  });
  expect((await previewContent(createDiary('Wheezing', [7]), { context })).entries).toEqual([
    '2026-10-01 12:00 Wheezing 7',
  ]);
});

test('restore carries the matches and the scale to a phone that has its own symptom of that name', async () => {
  await importContent(context, createDiary('Tinnitus', [1]), {
    mapping: { scale: '0-5' },
    corrections: { Tinnitus: { symptomId: null, organIds: ['nervous-system'] } },
  });
  const newPhone = createTestContext();
  await saveSymptom(newPhone, { ...createCustomItem('Tinnitus'), isRespiratory: false });
  await restoreBytes(newPhone, await createExportBytes(context));
  await importContent(newPhone, createDiary('Tinnitus', [1, 3]));
  expect(await listRatings(newPhone)).toEqual(['Tinnitus 2 nervous-system', 'Tinnitus 6 nervous-system']);
});

test('storeImport follows a symptom that was renamed in Firn', async () => {
  await importContent(context, createDiary('Tinnitus', [4]));
  await saveSymptom(context, {
    ...(await symptomRepository.findByName(context.database, 'Tinnitus')),
    name: 'Ringing ears',
  });
  await importContent(context, createDiary('Tinnitus', [4, 6]));
  expect(await listRatings(context)).toEqual(['Ringing ears 4', 'Ringing ears 6']);
});

test('storeImport follows a column renamed after eight varied ratings, and keeps a deleted one deleted', async () => {
  const severities = [1, 5, 2, 2, 7, 0, 3, 4];
  await importContent(context, createDiary('Knees', severities), { corrections: { Knees: JOINT_PAIN } });
  await deleteEntry(context, (await listStoredEntries(context))[0].id);
  await importContent(context, createDiary('Both legs', [...severities, 9]));
  await importContent(context, createDiary('Both legs', [...severities, 9, 8]));
  await importContent(context, createDiary('Knees', [...severities, 9, 8]));
  expect(await listRatings(context)).toEqual(
    [5, 2, 2, 7, 0, 3, 4, 9, 8].map(severity => `Joint pain ${severity} joints`),
  );
});

test('storeImport follows a column renamed to a synonym without a question', async () => {
  await importContent(context, createDiary('Tiredness', [4]));
  await importContent(context, createDiary('Fatigue', [4, 6]));
  expect(await listRatings(context)).toEqual(['Fatigue 4', 'Fatigue 6']);
});

test.each([
  ['rash', ['Rash 2', 'Rash 2', 'Rash 6']],
  [null, ['Blotches 2', 'Blotches 2', 'Blotches 6', 'Rash 2', 'Rash 2']],
])(
  'storeImport asks about a new name that repeats two ratings, and with the answer %s stores %j',
  async (symptomId, expectedRatings) => {
    await importContent(context, createDiary('Rash', [2, 2]));
    const text = createDiary('Blotches', [2, 2, 6]);
    await expect(importContent(context, text)).rejects.toThrow('Is “Blotches” a new name for “Rash”?');
    await importContent(context, text, { corrections: { Blotches: { symptomId, organIds: [] } } });
    expect((await listRatings(context)).sort()).toEqual(expectedRatings);
  },
);

test('storeImport keeps the differing ratings of two names that are matched to one symptom', async () => {
  await importContent(context, createDiary('Left knee', [1, 2, 3]), { corrections: { 'Left knee': JOINT_PAIN } });
  const summary = await importContent(context, createDiary('Right knee', [1, 7, 8]), {
    corrections: { 'Right knee': JOINT_PAIN },
  });
  expect(summary).toMatchObject({ entryCount: 3, skippedGroups: [] });
});

test('storeImport stores a day’s sleep quality once when a later export adds an earlier entry', async () => {
  await importContent(context, BEARABLE_DOSES_CSV);
  await importContent(context, `${BEARABLE_DOSES_CSV}5th Nov 2026,,pre,Symptom,1,Fever (Mild),`);
  expect((await listStoredEntries(context)).map(entry => entry.sleepQuality)).toEqual([null, 2, null]);
});
