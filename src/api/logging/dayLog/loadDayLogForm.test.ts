import { buildEntry, buildTime, storeEntries, storeRecords } from '../../../../test/builders';
import { createTestContext } from '../../../../test/createTestContext';
import { logDay } from '../../../../test/dayLogSteps';
import { addDays } from '../../../utils/date/localDate';
import { summarizeDayLogDraft } from '../../../utils/logging/dayLog/dayLogSubmission';
import { createSymptomFreeDay } from '../../../utils/logging/entry/createSymptomFreeDay';
import { symptomFreeDayRepository } from '../entry/symptomFreeDayRepository';
import { loadDayLogForm } from './loadDayLogForm';

let context;

beforeEach(() => {
  context = createTestContext();
});

async function loadForm(date = '2027-01-07') {
  const form = await loadDayLogForm(context.database, date);
  const listIds = predicate => form.rows.filter(predicate).map(row => row.symptom.id);
  return {
    summary: summarizeDayLogDraft(form, form.initialDraft),
    listedIds: listIds(row => row.isListed),
    repeatableIds: listIds(row => row.isRepeatable),
    getRow: symptomId => form.rows.find(row => row.symptom.id === symptomId),
  };
}

test.each([
  ['2027-01-04', 'Dry eyes 0 · Fatigue 6'],
  ['2027-01-03', ''],
])('loadDayLogForm on 7 January after a log of %s starts with "%s"', async (date, summary) => {
  await logDay(context, '2027-01-01', { 'dry-eyes': 2 });
  await logDay(
    context,
    date,
    { fatigue: 6, 'dry-eyes': 0 },
    { sleepQuality: 2, activityLevel: 'in-bed', notes: 'Bad' },
  );
  expect(await loadForm()).toMatchObject({ summary, repeatableIds: ['dry-eyes', 'fatigue'] });
});

test('loadDayLogForm lists, but leaves unchecked, one-time symptoms and those that the previous log skipped', async () => {
  await logDay(context, '2027-01-05', { headache: 3, fatigue: 6 });
  await logDay(context, '2027-01-06', { headache: null, fainting: 8, nosebleeds: 2 });
  expect(await loadForm()).toMatchObject({
    summary: 'Fatigue 6',
    listedIds: ['fatigue', 'headache', 'fainting', 'nosebleeds'],
    repeatableIds: ['fatigue'],
  });
});

test('loadDayLogForm checks nothing after a symptom-free day that follows the previous log', async () => {
  await logDay(context, '2027-01-05', { fatigue: 6 });
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2027-01-06'))]);
  expect(await loadForm()).toMatchObject({ summary: '', repeatableIds: ['fatigue'] });
});

test.each([
  [13, ['rash']],
  [14, []],
])('loadDayLogForm after %i weekly logs of rash 0 lists %j', async (logCount, expectedIds) => {
  await logDay(context, '2026-09-01', { rash: 4 });
  for (let week = 1; week <= logCount; week++) await logDay(context, addDays('2026-09-01', 7 * week), { rash: 0 });
  expect((await loadForm()).listedIds).toEqual(expectedIds);
});

test('loadDayLogForm for the day before the first log lists its symptoms without values', async () => {
  await logDay(context, '2027-01-07', { fatigue: 9 });
  expect(await loadForm('2027-01-06')).toMatchObject({ summary: '', listedIds: ['fatigue'], repeatableIds: [] });
});

test.each([
  ['joint-pain', 'joints'],
  ['dry-eyes', 'eyes'],
  ['rash', 'skin'],
  ['cough', 'lungs'],
  ['chest-pain', 'whole-body'],
  ['palpitations', 'whole-body'],
])('loadDayLogForm gives a first %s the organ %s', async (symptomId, organId) => {
  expect((await loadForm()).getRow(symptomId).initialValues.organIds).toEqual([organId]);
});

test('loadDayLogForm takes the severity of a later watch entry, and the last organs that were chosen', async () => {
  await storeEntries(context, [buildEntry('2027-01-04', { symptomId: 'chest-pain', organIds: ['heart'] })]);
  await logDay(context, '2027-01-05', { 'chest-pain': 3 });
  const watchValues = { symptomId: 'chest-pain', severity: 7, organIds: [], source: 'watch' };
  await storeEntries(context, [buildEntry('2027-01-06', watchValues)]);
  expect((await loadForm()).getRow('chest-pain').initialValues).toEqual({
    isChecked: true,
    severity: 7,
    organIds: ['heart'],
  });
});

test('loadDayLogForm copies a grade for 7 days after it was chosen, however often it was copied', async () => {
  await logDay(context, '2026-12-30', { cough: 4 }, { mmrc: 2 });
  for (let day = 1; day <= 6; day++) await logDay(context, addDays('2026-12-30', day));
  expect((await loadForm('2027-01-06')).summary).toBe('Cough 4 · mMRC 2');
  await logDay(context, '2027-01-06');
  expect((await loadForm()).summary).toBe('Cough 4');
  await expect(logDay(context, '2027-01-07')).rejects.toThrow('Choose a breathlessness (mMRC) grade.');
});

test('loadDayLogForm ignores future-dated entries', async () => {
  await storeEntries(context, [buildEntry('2027-01-09', { symptomId: 'rash' })]);
  expect((await loadForm()).listedIds).toEqual([]);
});
