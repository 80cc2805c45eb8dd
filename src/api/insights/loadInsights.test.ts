import { buildDose, buildEntry, buildFssCheckIn, buildTime, storeEntries, storeRecords } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { fromDayNumber, toDayNumber } from '../../utils/date/localDate';
import { resolveRecordTime } from '../../utils/date/recordTime';
import { defineMainCharts } from '../../utils/insights/chartDefinitions';
import { createTimeScale } from '../../utils/insights/chartLayout';
import { describeDay } from '../../utils/insights/chartValues';
import { createSeriesPaths } from '../../utils/insights/seriesPaths';
import { createSymptomFreeDay } from '../../utils/logging/entry/createSymptomFreeDay';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { doseRepository } from '../treatment/dose/doseRepository';
import { loadInsights } from './loadInsights';

let context;
beforeEach(() => {
  context = createTestContext();
});

const requestInsights = (overrides = {}) =>
  loadInsights(context.database, { preset: '30-days', today: '2027-01-07', symptomIds: null, ...overrides });

const loadCharts = async ({ doseUnit = 'prednisone-equivalent', ...overrides } = {}) =>
  defineMainCharts(await requestInsights(overrides), doseUnit);

const storeSymptomFreeDays = dates =>
  storeRecords(context, symptomFreeDayRepository, dates.map(buildTime).map(createSymptomFreeDay));

const formatPoint = ({ dayNumber, value }) => `${fromDayNumber(dayNumber)} ${value}`;
const listSegments = series => series.segments.map(segment => segment.map(formatPoint));
const listSegmentEnds = series => listSegments(series).map(segment => [segment[0], segment.at(-1)]);

/** Over 30 days the plot spans x = 30 to 330, at 10 per day, and y equals the value. */
const createPaths = chart =>
  createSeriesPaths(chart.series[0], {
    time: createTimeScale(chart.range, { width: 334, fontSize: 12 }),
    getY: value => value,
  });

test('there are no insights until two days are logged, in any range', async () => {
  expect(await requestInsights()).toBeNull();
  await storeEntries(context, [buildEntry('2026-01-07T08:00'), buildEntry('2026-01-07T09:00')]);
  expect(await requestInsights()).toBeNull();
  await storeSymptomFreeDays(['2026-01-08']);
  expect(await requestInsights()).toMatchObject({ severitySeries: [] });
});

test('entries around midnight after the clocks go back are two days', async () => {
  context.clock.setTimeZone('America/New_York');
  await storeEntries(context, [
    buildEntry('2026-11-01', { time: resolveRecordTime('2026-11-01', '23:30', context.clock), severity: 8 }),
    buildEntry('2026-11-02', { time: resolveRecordTime('2026-11-02', '00:10', context.clock), severity: 3 }),
  ]);
  const { severity } = await loadCharts({ preset: '90-days' });
  expect(listSegments(severity.series[0])).toEqual([['2026-11-01 8', '2026-11-02 3']]);
});

test('a watch entry without an organ is on the severity chart', async () => {
  await storeEntries(context, [
    buildEntry('2027-01-05'),
    buildEntry('2027-01-06', { source: 'watch', organIds: [], severity: 7 }),
  ]);
  expect(listSegments((await loadCharts()).severity.series[0])).toEqual([['2027-01-05 5', '2027-01-06 7']]);
});

test('days 1, 2 and 29 are spaced by time, and a severity of 0 is drawn', async () => {
  await storeEntries(context, [
    buildEntry('2026-12-09', { severity: 4 }),
    buildEntry('2026-12-10', { severity: 6 }),
    buildEntry('2027-01-06', { severity: 0 }),
  ]);
  const { line, markers } = createPaths((await loadCharts()).severity);
  expect(markers.match(/M[\d,]+/g)).toEqual(['M35,4', 'M45,6', 'M315,0']);
  expect(line).toBe('M35,4L45,6M315,0Z');
});

test('a dose recorded 40 days ago and confirmed today is a flat line across the range', async () => {
  await storeRecords(context, doseRepository, [
    buildDose('2026-11-28', 10),
    buildDose('2027-01-07', 10, { confirmedFromPrevious: true }),
  ]);
  const { dose } = await loadCharts();
  expect(dose.series.map(series => series.id)).toEqual(['dose']);
  expect(createPaths(dose).line).toMatch(/^M30,10(L330,10)+$/);
});

test("severity and mMRC are the day's highest, and their lines break after more than 7 days", async () => {
  await storeEntries(context, [
    buildEntry('2026-12-10T08:00', { severity: 3, mmrc: 1 }),
    buildEntry('2026-12-10T20:00', { severity: 1, mmrc: 3 }),
    buildEntry('2026-12-17', { severity: 2, mmrc: 2 }),
    buildEntry('2026-12-25', { severity: 0, mmrc: 0 }),
  ]);
  const { severity, mmrc } = await loadCharts();
  const expectedSegments = [['2026-12-10 3', '2026-12-17 2'], ['2026-12-25 0']];
  expect(listSegments(severity.series[0])).toEqual(expectedSegments);
  expect(listSegments(mmrc.series[0])).toEqual(expectedSegments);
});

test('every FSS check-in is a point on one line', async () => {
  await storeRecords(context, fssRepository, [
    buildFssCheckIn('2026-12-10', 6),
    buildFssCheckIn('2027-01-07T08:00', 5),
    buildFssCheckIn('2027-01-07T09:00', 4),
  ]);
  const { fss } = await loadCharts();
  expect(listSegments(fss.series[0])).toEqual([['2026-12-10 6', '2027-01-07 5', '2027-01-07 4']]);
  expect(describeDay(fss, toDayNumber('2027-01-07'))).toBe('5.00 and 4.00');
});

test('a symptom-free day is a severity of 0 unless it has an entry, and never an mMRC grade', async () => {
  await storeSymptomFreeDays(['2027-01-05', '2027-01-06']);
  expect(describeDay((await loadCharts()).severity, toDayNumber('2027-01-06'))).toBe('No symptoms 0');

  await storeEntries(context, [buildEntry('2027-01-06', { symptomId: 'cough' }), buildEntry('2027-01-07')]);
  const { severity, mmrc } = await loadCharts();
  expect(severity.series.map(listSegments)).toEqual([
    [['2027-01-05 0', '2027-01-06 5']],
    [['2027-01-05 0', '2027-01-07 5']],
  ]);
  expect(mmrc.series[0].points).toEqual([]);
});

test('the default symptoms are those logged on the most days of the range', async () => {
  const buildEntries = (symptomId, dates) => dates.map(date => buildEntry(date, { symptomId }));
  await storeEntries(context, [
    ...buildEntries('cough', Array(5).fill('2027-01-01')),
    ...buildEntries('fever', ['2026-01-01', '2026-01-02', '2026-01-03', '2026-01-04']),
    ...buildEntries('headache', ['2027-01-01', '2027-01-02']),
    ...buildEntries('rash', ['2027-01-01', '2027-01-02', '2027-01-03']),
  ]);
  const listChartedIds = async request => (await requestInsights(request)).severitySeries.map(series => series.id);
  expect(await listChartedIds()).toEqual(['rash', 'headache']);
  expect(await listChartedIds({ preset: 'all' })).toEqual(['fever', 'rash']);
  expect(await listChartedIds({ symptomIds: ['fever', 'cough'] })).toEqual(['fever', 'cough']);
});

test('unconfirmed days are a separate faint line, and nothing is drawn before the first dose', async () => {
  await storeRecords(context, doseRepository, [buildDose('2026-10-20', 20), buildDose('2026-11-01', 10)]);
  const { dose } = await loadCharts({ preset: '90-days' });
  expect(dose.series.map(series => [series.style.variant, ...listSegmentEnds(series)])).toEqual([
    ['solid', ['2026-10-20 20', '2026-12-01 10']],
    ['faint', ['2026-12-02 10', '2027-01-07 10']],
  ]);
});

describe('with changes of drug', () => {
  beforeEach(() =>
    storeRecords(context, doseRepository, [
      buildDose('2026-12-10', 20),
      buildDose('2026-12-20', 8, { drug: 'methylprednisolone' }),
      buildDose('2026-12-25', 6, { drug: 'deflazacort' }),
      buildDose('2027-01-01', 5),
    ]),
  );

  test('the equivalent line stops for a drug without a factor, whose value shows as taken', async () => {
    const { dose } = await loadCharts();
    expect(listSegmentEnds(dose.series[0])).toEqual([
      ['2026-12-10 20', '2026-12-24 10'],
      ['2027-01-01 5', '2027-01-07 5'],
    ]);
    expect(describeDay(dose, toDayNumber('2026-12-24'))).toBe('10 mg prednisone-equivalent');
    expect(describeDay(dose, toDayNumber('2026-12-25'))).toBe('6 mg deflazacort');
    expect(dose.note).toContain('deflazacort');
  });

  test('the as-taken line breaks and is labelled at each change', async () => {
    const { dose } = await loadCharts({ doseUnit: 'as-taken' });
    expect(dose.series[0].segments.map(([point]) => point.value)).toEqual([20, 8, 6, 5]);
    expect(dose.annotations.map(({ dayNumber, text }) => formatPoint({ dayNumber, value: text }))).toEqual([
      '2026-12-10 Prednisone',
      '2026-12-20 Methylprednisolone',
      '2026-12-25 Deflazacort',
      '2027-01-01 Prednisone',
    ]);
  });
});
