import { buildDose, buildEntry, buildFssCheckIn, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { buildMedication, storeMedications } from '../../../test/medicationBuilders';
import { fromDayNumber } from '../../utils/date/localDate';
import { resolveRecordTime } from '../../utils/date/recordTime';
import { defineTimelineCharts } from '../../utils/insights/chartDefinitions';
import { describeDay } from '../../utils/insights/chartValues';
import { DEFAULT_ROW_SELECTION } from '../../utils/insights/rowSelection';
import { listValueRows } from '../../utils/insights/valueTable';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { loadInsights } from './loadInsights';
import { saveRowSelection } from './rowSelectionRepository';

let context;
beforeEach(() => {
  context = createTestContext();
});

const requestInsights = (rangeSelection = '30-days') =>
  loadInsights(context.database, { rangeSelection, today: '2027-01-07' });
const chooseRows = selection => saveRowSelection(context.database, { ...DEFAULT_ROW_SELECTION, ...selection });
const storeSymptomFreeDays = dates =>
  storeRecords(context, symptomFreeDayRepository, dates.map(buildTime).map(createSymptomFreeDay));
const formatSpan = ({ firstDay, lastDay }) =>
  [...new Set([firstDay, lastDay])].map(day => fromDayNumber(day).slice(5)).join('..');
const listValues = chart =>
  listValueRows(chart)
    .reverse()
    .map(row => `${formatSpan(row)} ${describeDay(chart, row.firstDay)}`);

const loadCharts = async (rangeSelection?, doseUnit = 'prednisone-equivalent') =>
  defineTimelineCharts(await requestInsights(rangeSelection), doseUnit);

/** Returns the value table of each row, oldest first, by title. */
const loadRows = async (rangeSelection?) =>
  Object.fromEntries((await loadCharts(rangeSelection)).map(chart => [chart.title, listValues(chart)]));

test('loadInsights returns null until two days are logged, in any range', async () => {
  expect(await requestInsights()).toBeNull();
  await storeEntries(context, [buildEntry('2026-01-07T08:00'), buildEntry('2026-01-07T09:00')]);
  expect(await requestInsights()).toBeNull();
  await storeSymptomFreeDays(['2026-01-08']);
  expect(await loadRows()).toEqual({});
});

test('loadInsights puts entries around midnight after the clocks go back on two days', async () => {
  context.clock.setTimeZone('America/New_York');
  await storeEntries(context, [
    buildEntry('2026-11-01', { time: resolveRecordTime('2026-11-01', '23:30', context.clock), severity: 8 }),
    buildEntry('2026-11-02', { time: resolveRecordTime('2026-11-02', '00:10', context.clock), severity: 3 }),
  ]);
  expect(await loadRows('90-days')).toEqual({ 'Joint pain': ['11-01 8', '11-02 3'] });
});

test("loadInsights gives the day's highest severity and mMRC, watch entries included, and every FSS check-in", async () => {
  await storeEntries(context, [
    buildEntry('2026-12-10T08:00', { severity: 3, mmrc: 1 }),
    buildEntry('2026-12-10T20:00', { severity: 1, mmrc: 3 }),
    buildEntry('2026-12-17', { source: 'watch', organIds: [], severity: 7 }),
  ]);
  await storeRecords(context, fssRepository, [
    buildFssCheckIn('2027-01-07T08:00', 5),
    buildFssCheckIn('2027-01-07T09:00', 4),
  ]);
  expect(await loadRows()).toEqual({
    'Joint pain': ['12-10 3', '12-17 7'],
    'Fatigue (FSS)': ['01-07 5.00 and 4.00'],
    'Breathlessness (mMRC)': ['12-10 Grade 3'],
  });
});

test('loadInsights reads a symptom-free day as 0 for each symptom, unless the day has a severity above 0', async () => {
  await storeSymptomFreeDays(['2027-01-04', '2027-01-05', '2027-01-06']);
  await storeEntries(context, [
    buildEntry('2027-01-05', { symptomId: 'cough', severity: 0 }),
    buildEntry('2027-01-06', { symptomId: 'cough' }),
    buildEntry('2027-01-07'),
  ]);
  expect(await loadRows()).toEqual({
    Cough: ['01-04 0', '01-05 0', '01-06 5'],
    'Joint pain': ['01-04 0', '01-05 0', '01-07 5'],
  });
});

test.each([
  ['every symptom is unticked', []],
  ['the chosen symptom has no entry left', ['cough']],
])('loadInsights has no row if %s, despite symptom-free days', async (_name, symptomIds) => {
  await storeSymptomFreeDays(['2027-01-05', '2027-01-06']);
  await storeEntries(context, [buildEntry('2027-01-07')]);
  await chooseRows({ symptomIds });
  expect(await loadRows()).toEqual({});
});

test('loadInsights counts no entry, check-in, dose or mark that is future-dated, even later today', async () => {
  await storeEntries(context, [buildEntry('2027-01-05'), buildEntry('2027-01-06')]);
  for (const time of ['2027-01-07T23:00', '2028-01-07']) {
    await storeEntries(context, [buildEntry(time, { severity: 9, mmrc: 4 }), buildEntry(time, { symptomId: 'rash' })]);
    await storeRecords(context, fssRepository, [buildFssCheckIn(time, 7)]);
    await storeRecords(context, doseRepository, [buildDose(time, 40)]);
    await storeSymptomFreeDays([time]);
  }
  const { range, loggedDays } = await requestInsights();
  expect([range, loggedDays.length]).toEqual([{ startDate: '2026-12-09', endDate: '2027-01-07' }, 2]);
  expect(await loadRows()).toEqual({ 'Joint pain': ['01-05 5', '01-06 5'] });
});

test('loadInsights charts the three symptoms present on the most days, until others are chosen', async () => {
  const buildEntries = (symptomId, dates, severity = 5) => dates.map(date => buildEntry(date, { symptomId, severity }));
  await storeEntries(context, [
    ...buildEntries('cough', Array(5).fill('2027-01-01')),
    ...buildEntries('fever', ['2026-01-01', '2026-01-02', '2026-01-03', '2026-01-04']),
    ...buildEntries('headache', ['2027-01-01', '2027-01-02']),
    ...buildEntries('rash', ['2027-01-01', '2027-01-02', '2027-01-03']),
    ...buildEntries('thirst', ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'], 0),
  ]);
  expect(Object.keys(await loadRows())).toEqual(['Rash', 'Headache', 'Cough']);
  expect(Object.keys(await loadRows('all'))).toEqual(['Fever', 'Rash', 'Headache']);
  await chooseRows({ symptomIds: ['fever', 'cough'] });
  expect(Object.keys(await loadRows())).toEqual(['Cough']);
  expect(Object.keys(await loadRows('all'))).toEqual(['Fever', 'Cough']);
});

test('loadInsights gives the row of a merged symptom to the symptom that it was merged into', async () => {
  await storeEntries(context, [buildEntry('2027-01-05'), buildEntry('2027-01-06', { symptomId: 'fatigue' })]);
  await chooseRows({ symptomIds: ['tiredness'] });
  await context.database.execute(
    `INSERT INTO catalog_alias (table_name, id, item_id, updated_at) VALUES ('symptom', 'tiredness', 'fatigue', 0)`,
  );
  expect(Object.keys(await loadRows())).toEqual(['Fatigue']);
});

test('loadInsights charts a medication that is added after another was unticked', async () => {
  await storeSymptomFreeDays(['2027-01-05', '2027-01-06']);
  const folicAcid = buildMedication('2026-01-01', { name: 'Folic acid' });
  await chooseRows({ isChartedByMedicationId: { [folicAcid.id]: false } });
  await storeMedications(context, [folicAcid, buildMedication('2026-12-20', { name: 'Infliximab', dose: '5 mg/kg' })]);
  expect(await loadRows()).toEqual({ Infliximab: ['12-20..01-07 5 mg/kg'] });
});

test('loadInsights names unconfirmed days, and has no dose before the first record', async () => {
  await storeRecords(context, doseRepository, [buildDose('2026-10-20', 20), buildDose('2026-11-01', 10)]);
  expect((await loadRows('90-days'))['Steroid dose']).toEqual([
    '10-20..10-31 20 mg prednisone-equivalent',
    '11-01..12-01 10 mg prednisone-equivalent',
    '12-02..01-07 Unconfirmed after 10 mg prednisone-equivalent',
  ]);
});

test('loadInsights has no dose row for a steroid that was stopped before the range', async () => {
  await storeRecords(context, doseRepository, [buildDose('2026-10-20', 20), buildDose('2026-11-01', 0)]);
  expect(await loadRows()).toEqual({});
});

describe('defineDoseChart with changes of drug', () => {
  beforeEach(() =>
    storeRecords(context, doseRepository, [
      buildDose('2026-12-10', 20),
      buildDose('2026-12-20', 8, { drug: 'methylprednisolone' }),
      buildDose('2026-12-25', 6, { drug: 'deflazacort' }),
      buildDose('2027-01-01', 5),
    ]),
  );

  test('omits deflazacort from the equivalent line, and gives its value as taken', async () => {
    const [chart] = await loadCharts();
    expect(chart.plot.steps.dose.map(step => `${formatSpan(step)} ${step.value}`)).toEqual([
      '12-10..12-19 20',
      '12-20..12-24 10',
      '01-01..01-07 5',
    ]);
    expect(listValues(chart)).toContain('12-25..12-31 6 mg deflazacort');
    expect(chart.note).toContain('deflazacort');
  });

  test('names each drug under the as-taken line', async () => {
    const [{ plot }] = await loadCharts('30-days', 'as-taken');
    expect(plot.steps.dose.map(step => step.value)).toEqual([20, 8, 6, 5]);
    expect(plot.drugSpans.map(span => `${formatSpan(span)} ${span.label}`)).toEqual([
      '12-10..12-19 Prednisone',
      '12-20..12-24 Methylprednisolone',
      '12-25..12-31 Deflazacort',
      '01-01..01-07 Prednisone',
    ]);
  });
});
