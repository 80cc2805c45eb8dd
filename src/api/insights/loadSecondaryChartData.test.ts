import { buildEntry, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { testResultRepository } from '../care/testResult/testResultRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';
import { loadSecondaryChartData } from './loadSecondaryChartData';

let context;
beforeEach(() => {
  context = createTestContext();
});

const loadData = (startDate = '2026-12-09') =>
  loadSecondaryChartData(context.database, { startDate, endDate: '2027-01-07' });

const listValues = points => points.map(point => point.value);

function describeCells({ rows }) {
  const describeCell = ({ period, severity, hasEntries }) =>
    `${period.startDate.slice(5)} ${period.endDate.slice(5)} ${hasEntries ? severity : 'symptom-free'}`;
  return Object.fromEntries(rows.map(row => [row.organ, row.cells.map(describeCell)]));
}

test.each([
  [
    '2026-12-09',
    'day',
    {
      lungs: ['12-31 12-31 8', '01-03 01-03 0', '01-05 01-05 symptom-free'],
      skin: ['12-31 12-31 3', '01-05 01-05 symptom-free'],
      none: ['01-04 01-04 6', '01-05 01-05 symptom-free'],
    },
  ],
  [
    '2026-10-10',
    'week',
    {
      lungs: ['12-28 01-03 8'],
      skin: ['12-28 01-03 3'],
      none: ['01-04 01-07 6'],
    },
  ],
  [
    '2026-01-08',
    'month',
    {
      lungs: ['12-01 12-31 8'],
      skin: ['12-01 12-31 3'],
      none: ['01-01 01-07 6'],
    },
  ],
])(
  'loadOrganTimeline from %s has no 0 for a %s with a watch symptom',
  async (startDate, expectedUnit, expectedCells) => {
    await storeEntries(context, [
      buildEntry('2026-01-07', { organIds: ['lungs', 'eyes'], severity: 10 }),
      buildEntry('2026-12-31', { organIds: ['lungs', 'skin'], severity: 3 }),
      buildEntry('2026-12-31', { organIds: ['lungs'], severity: 8 }),
      buildEntry('2027-01-03', { organIds: ['lungs'], severity: 0 }),
      buildEntry('2027-01-04', { organIds: [], source: 'watch', severity: 6 }),
    ]);
    const symptomFreeDays = ['2027-01-04', '2027-01-05'].map(buildTime).map(createSymptomFreeDay);
    await storeRecords(context, symptomFreeDayRepository, symptomFreeDays);

    const { organTimeline } = await loadData(startDate);
    expect(organTimeline.unit).toBe(expectedUnit);
    expect(describeCells(organTimeline)).toEqual(expectedCells);
  },
);

test('loadOrganTimeline calls a week symptom-free if its only other entry is a 0', async () => {
  await storeEntries(context, [
    buildEntry('2026-12-31', { organIds: ['lungs'] }),
    buildEntry('2027-01-04', { organIds: ['skin'], severity: 0 }),
  ]);
  await storeRecords(context, symptomFreeDayRepository, [createSymptomFreeDay(buildTime('2027-01-05'))]);
  expect(describeCells((await loadData('2026-10-10')).organTimeline).lungs).toEqual([
    '12-28 01-03 5',
    '01-04 01-07 symptom-free',
  ]);
});

test('loadSecondaryChartData counts no entry that is future-dated later today', async () => {
  await storeEntries(context, [buildEntry('2027-01-07T23:00', { sleepQuality: 1, triggerIds: ['heat'] })]);
  expect(await loadData()).toMatchObject({ sleepPoints: [], triggerCounts: [], organTimeline: { rows: [] } });
});

test("loadSecondaryChartData gives the day's last sleep rating, and triggers count the entries of the range", async () => {
  await storeEntries(context, [
    buildEntry('2026-12-08', { sleepQuality: 1, triggerIds: ['heat'] }),
    buildEntry('2027-01-07T10:00', { sleepQuality: 2, triggerIds: ['stress', 'cold-air'] }),
    buildEntry('2027-01-07T08:00', { sleepQuality: 5, triggerIds: ['stress'] }),
    buildEntry('2027-01-07T11:00'),
  ]);
  const { sleepPoints, triggerCounts } = await loadData();
  expect(listValues(sleepPoints)).toEqual([2]);
  expect(triggerCounts).toEqual([
    { id: 'stress', name: 'Stress', entryCount: 2 },
    { id: 'cold-air', name: 'Cold air', entryCount: 1 },
  ]);
});

test('listFatigueRatingPoints of 4 and 2 on one day is 4', async () => {
  const ratings = [4, 2].map(rating => ({
    id: `id-${rating}`,
    time: buildTime('2027-01-07'),
    rating,
    source: 'watch',
  }));
  await storeRecords(context, fatigueRatingRepository, ratings);
  expect(listValues((await loadData()).fatigueRatingPoints)).toEqual([4]);
});

test('listTestSeries of results in two units is two series', async () => {
  await storeRecords(context, testResultRepository, [
    { id: 'a', localDate: '2026-12-10', measureId: 'calcium', qualifier: null, value: 2.45, unit: 'mmol/L' },
    { id: 'b', localDate: '2026-12-20', measureId: 'calcium', qualifier: null, value: 9.8, unit: 'mg/dL' },
    { id: 'c', localDate: '2027-01-07', measureId: 'calcium', qualifier: null, value: 2.3, unit: 'mmol/L' },
  ]);
  expect((await loadData()).testSeries.map(({ unit, points }) => [unit, listValues(points)])).toEqual([
    ['mg/dL', [9.8]],
    ['mmol/L', [2.45, 2.3]],
  ]);
});
