import { createExportBytes, restoreBytes } from '../../../../test/backup/archiveFiles';
import { buildCatalogItem, writePhoto } from '../../../../test/backup/fillJournal';
import { buildEntry, buildTime, storeEntries, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { logDay } from '../../../../test/dayLogSteps';
import { expectAtomic } from '../../../../test/faults/expectAtomic';
import { listPhotoFiles } from '../../backup/photoFiles';
import { symptomRepository } from '../catalog/symptomRepository';
import { deleteEntry } from '../entry/deleteEntry';
import { selectEntries } from '../entry/entryRepository';
import { saveEntry } from '../entry/saveEntry';
import { countActivityByMonth, dayLogRepository } from './dayLogRepository';
import { deleteDayLog } from './deleteDayLog';
import { revertDayLog } from './saveDayLog';

const TODAY = '2027-01-07';
const DAY_LOG_ID = 'day-log-2027-01-07';

let context;

beforeEach(() => {
  context = createTestContext();
});

const listEntries = ({ database } = context) => selectEntries(database, 'ORDER BY local_date, symptom_name, severity');
const listRatings = async phone => (await listEntries(phone)).map(entry => `${entry.symptomName} ${entry.severity}`);
const listDayLogs = ({ database } = context) => dayLogRepository.selectRecords(database, 'ORDER BY id');
const undoSave = snapshot => context.database.runTransaction(transaction => revertDayLog(transaction, snapshot, 1));

test('saveDayLog stores checked rows as entries, with the grade on respiratory ones only', async () => {
  await logDay(context, TODAY, { cough: 4, rash: 0 }, { mmrc: 1, sleepQuality: 3, notes: ' Tired ' });
  const sharedValues = { time: buildTime('2027-01-07T14:32'), sleepQuality: 3 };
  expect(await listEntries()).toMatchObject([
    { ...sharedValues, symptomId: 'cough', severity: 4, organIds: ['lungs'], mmrc: 1, dayLogId: DAY_LOG_ID },
    { ...sharedValues, symptomId: 'rash', severity: 0, organIds: ['skin'], mmrc: null, source: 'phone' },
  ]);
  expect(await listDayLogs()).toEqual([{ ...sharedValues, id: DAY_LOG_ID, activityLevel: null, notes: 'Tired' }]);
});

test('saveDayLog on a reopened day edits, removes and adds ratings, and leaves the others unwritten', async () => {
  await logDay(context, TODAY, { fatigue: 6, headache: 2, rash: 3 });
  await saveEntry(context, { ...(await listEntries())[0], notes: 'After lunch', triggerIds: ['stress'] });
  const readRashRow = () => context.database.queryRow(`SELECT * FROM symptom_entry WHERE symptom_id = 'rash'`);
  const rashRow = await readRashRow();
  context.clock.advanceTime(60_000);
  await logDay(context, TODAY, { fatigue: 8, headache: null, fever: 5 });

  expect(await listRatings()).toEqual(['Fatigue 8', 'Fever 5', 'Rash 3']);
  expect((await listEntries())[0]).toMatchObject({ notes: 'After lunch', triggerIds: ['stress'] });
  expect(await readRashRow()).toEqual(rashRow);
});

test('saveDayLog never overwrites a separate entry of the same symptom', async () => {
  const entry = buildEntry('2027-01-07T08:00', { severity: 3 });
  await storeEntries(context, [entry]);
  await logDay(context, TODAY, { 'joint-pain': 7 });
  expect(await listEntries()).toMatchObject([entry, { severity: 7, dayLogId: DAY_LOG_ID }]);
});

test('revertDayLog restores an edited log, and removes a new one without tombstones', async () => {
  const firstSnapshot = await logDay(context, TODAY, { fatigue: 6, headache: 2 }, { notes: 'First' });
  const expectedState = [await listDayLogs(), await listEntries()];
  await undoSave(
    await logDay(context, TODAY, { fatigue: 8, headache: null, fever: 5 }, { notes: '', sleepQuality: 1 }),
  );
  expect([await listDayLogs(), await listEntries()]).toEqual(expectedState);

  await undoSave(firstSnapshot);
  expect([await listDayLogs(), await listEntries()]).toEqual([[], []]);
  expect(await context.database.queryRows('SELECT * FROM tombstone')).toEqual([]);
});

test.each(['error', 'crash'])('saveDayLog is atomic with fault mode %s at each operation', async mode => {
  await logDay(context, TODAY, { fatigue: 6, headache: 2 });
  await context.database.close();
  const runOperation = phone => logDay(phone, TODAY, { fatigue: 8, headache: null, fever: 5 }, { notes: 'Worse' });
  expect(await expectAtomic({ template: context, runOperation }, mode)).toEqual([
    'fulfilled: after',
    'rejected: before',
  ]);
});

test('two phones that restore each other’s log of one day hold one log and the later rating of each symptom', async () => {
  const otherPhone = createTestContext({ now: '2027-01-07T20:00:00Z' });
  const [firstCustom, secondCustom] = [buildCatalogItem('Ear ache'), buildCatalogItem('Ear ache')];
  await storeRecords(context, symptomRepository, [firstCustom]);
  await storeRecords(otherPhone, symptomRepository, [secondCustom]);
  await logDay(context, TODAY, { fatigue: 4, rash: 2, [firstCustom.id]: 1 }, { activityLevel: 'usual' });
  await logDay(otherPhone, TODAY, { fatigue: 7, fever: 5, [secondCustom.id]: 3 }, { activityLevel: 'in-bed' });
  context.clock.setNow('2027-01-07T21:00:00Z');

  const [bytes, otherBytes] = [await createExportBytes(context), await createExportBytes(otherPhone)];
  await restoreBytes(context, otherBytes);
  await restoreBytes(otherPhone, bytes);
  for (const phone of [context, otherPhone]) {
    expect(await listRatings(phone)).toEqual(['Ear ache 3', 'Fatigue 7', 'Fever 5', 'Rash 2']);
    expect(await listDayLogs(phone)).toMatchObject([{ activityLevel: 'in-bed' }]);
  }
});

test.each([
  ['date', { time: buildTime('2027-01-06') }, ['Fatigue 6', 'Fatigue 2']],
  ['symptom', { symptomId: 'fever' }, ['Fatigue 2', 'Fever 6']],
])(
  'saveEntry with another %s takes a rating out of its log, and a new rating leaves it intact',
  async (_, changes, expected) => {
    await logDay(context, TODAY, { fatigue: 6 });
    await saveEntry(context, { ...(await listEntries())[0], ...changes });
    expect(await listEntries()).toMatchObject([{ dayLogId: null }]);
    expect(await listDayLogs()).toEqual([]);

    await logDay(context, TODAY, { fatigue: 2 });
    expect(await listRatings()).toEqual(expected);
  },
);

test('saveEntry applies the sleep quality of one rating to its whole log', async () => {
  await logDay(context, TODAY, { fatigue: 6, rash: 2 }, { sleepQuality: 4 });
  await saveEntry(context, { ...(await listEntries())[0], sleepQuality: 1 });
  expect([...(await listDayLogs()), ...(await listEntries())].map(record => record.sleepQuality)).toEqual([1, 1, 1]);
});

test.each([
  [{}, 0],
  [{ activityLevel: 'in-bed' }, 1],
])('deleteEntry on the last rating of a log with answers %j leaves %i logs', async (answers, logCount) => {
  await logDay(context, TODAY, { fatigue: 6 }, answers);
  await deleteEntry(context, (await listEntries())[0].id);
  expect(await listDayLogs()).toHaveLength(logCount);
});

test('deleteDayLog deletes its ratings and their photos, and keeps separate entries', async () => {
  await logDay(context, TODAY, { rash: 2 });
  await saveEntry(context, { ...(await listEntries())[0], photos: [await writePhoto(context)] });
  await storeEntries(context, [buildEntry('2027-01-07T08:00')]);
  await deleteDayLog(context, DAY_LOG_ID);
  expect(await listRatings()).toEqual(['Joint pain 5']);
  expect((await listPhotoFiles(context.fileStore)).size).toBe(0);
});

test('countActivityByMonth counts the answered days of the range by month', async () => {
  const levelsByDate = {
    '2026-11-30': 'in-bed',
    '2026-12-01': 'in-bed',
    '2026-12-30': 'in-bed',
    '2026-12-31': 'missed-plans',
    '2027-01-01': 'usual',
    '2027-01-02': null,
  };
  for (const [date, activityLevel] of Object.entries(levelsByDate)) {
    await logDay(context, date, { fatigue: 5 }, { activityLevel });
  }
  expect(await countActivityByMonth(context.database, { startDate: '2026-12-01', endDate: TODAY })).toEqual([
    { month: '2026-12-01', dayCounts: { usual: 0, reduced: 0, 'missed-plans': 1, 'in-bed': 2 } },
    { month: '2027-01-01', dayCounts: { usual: 1, reduced: 0, 'missed-plans': 0, 'in-bed': 0 } },
  ]);
});

test.each([
  [true, 2],
  [false, null],
])('saveDayLog after "Affects breathing" changed from %s keeps the stored grade %s', async (isRespiratory, mmrc) => {
  const symptom = { ...buildCatalogItem('Air hunger'), isRespiratory };
  await storeRecords(context, symptomRepository, [symptom]);
  await logDay(context, TODAY, { [symptom.id]: 4, cough: 4 }, { mmrc: 2 });
  await symptomRepository.saveRecord(context.database, { ...symptom, isRespiratory: !isRespiratory }, 1);
  await logDay(context, TODAY, {}, { notes: 'Added later' });
  expect((await listEntries())[0]).toMatchObject({ symptomName: 'Air hunger', mmrc });
});
