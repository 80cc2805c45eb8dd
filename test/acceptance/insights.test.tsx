import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { visitRepository } from '../../src/api/care/visit/visitRepository';
import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import * as chartDrawing from '../../src/utils/insights/drawing/drawChart';
import * as statistics from '../../src/utils/insights/statistics';
import { buildCough, buildDose, buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../builders';
import { buildVisit } from '../careBuilders';
import { createTestContext } from '../createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';
import { loadTreatmentJournal } from '../treatmentJournal';

const DATES = ['2027-01-03', '2027-01-04', '2027-01-07'];

afterEach(() => jest.restoreAllMocks());

async function createThreeDayJournal() {
  const context = createTestContext();

  await storeEntries(context, [
    buildCough(DATES[0], 2, 1),
    ...DATES.map((date, index) => buildCough(date, 8 - 2 * index, 3 - index)),
  ]);
  await storeRecords(
    context,
    fssRepository,
    DATES.map((date, index) => buildFssCheckIn(date, 6 - index)),
  );
  await storeRecords(
    context,
    doseRepository,
    DATES.map((date, index) => buildDose(date, 20 - 5 * index)),
  );
  return context;
}

async function openInsights(context) {
  await renderApp({ context });
  await pressControl('tab', 'Insights');
  await screen.findByText('Whole-body timeline');
}

function listVertices(pathId) {
  return [...screen.getByTestId(pathId).props.d.matchAll(/[ML]([\d.]+),([\d.]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

const getText = node => (typeof node === 'string' ? node : node.children.map(getText).join(''));
const getRow = title => within(screen.getByLabelText(title));

function listTableRows(chartTitle) {
  const findByRoles = (root, roles) => root.findAll(node => node.type === 'View' && roles.includes(node.props.role));
  return findByRoles(screen.getByLabelText(`${chartTitle} values`), ['row']).map(row =>
    findByRoles(row, ['rowheader', 'cell']).map(getText).join(': '),
  );
}

test('Insights with three logged days shows their severity, FSS and mMRC, and the dose as a step line', async () => {
  await openInsights(await createThreeDayJournal());
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();

  for (const pathId of ['cough-bars', 'fss-markers', 'mmrc-bars']) {
    const markers = listVertices(pathId);
    const [first, second, third] = markers;
    expect(markers).toHaveLength(3);
    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
    expect(first.y < second.y && second.y < third.y).toBe(true);
  }
  const doseVertices = listVertices('dose-line');
  const isSloped = ({ x, y }, index) => x !== doseVertices[index].x && y !== doseVertices[index].y;
  expect(new Set(doseVertices.map(vertex => vertex.y)).size).toBe(3);
  expect(doseVertices.slice(1).filter(isSloped)).toEqual([]);
  expect(screen.getByText(/^75 mg on 5 of 30 days/)).toBeOnTheScreen();

  await pressButton('Show values');
  expect(listTableRows('Cough')).toEqual(['7 Jan 2027: 4', '4 Jan 2027: 6', '3 Jan 2027: 8']);
  expect(listTableRows('Fatigue (FSS)')).toEqual(['7 Jan 2027: 4.00', '4 Jan 2027: 5.00', '3 Jan 2027: 6.00']);
  expect(listTableRows('Breathlessness (mMRC)')).toEqual([
    '7 Jan 2027: Grade 1',
    '4 Jan 2027: Grade 2',
    '3 Jan 2027: Grade 3',
  ]);
  expect(listTableRows('Steroid dose')).toEqual([
    '7 Jan 2027: 10 mg prednisone-equivalent',
    '4 Jan 2027 to 6 Jan 2027: 15 mg prednisone-equivalent',
    '3 Jan 2027: 20 mg prednisone-equivalent',
  ]);
});

test("Insights after Earlier day shows that day's value on every row and redraws none", async () => {
  const drawChart = jest.spyOn(chartDrawing, 'drawChart');
  await openInsights(await createThreeDayJournal());
  expect(drawChart).toHaveBeenCalledTimes(4);

  await pressButton('Earlier day');
  expect(getRow('Cough').getByText('6')).toBeOnTheScreen();
  for (const text of ['Monday 4 January', '5.00', 'Grade 2', '15 mg']) expect(screen.getByText(text)).toBeOnTheScreen();
  expect(drawChart).toHaveBeenCalledTimes(4);
});

test('Insights at the first scroll draws the lower charts and re-renders nothing above them', async () => {
  await openInsights(await createThreeDayJournal());
  const describeCoverage = jest.spyOn(statistics, 'describeCoverage');
  expect(screen.queryByTestId('unknown', { includeHiddenElements: true })).toBeNull();

  fireEvent.scroll(screen.getByText('Whole-body timeline'), { nativeEvent: { contentOffset: { y: 200 } } });
  expect(screen.getByTestId('unknown', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(describeCoverage).not.toHaveBeenCalled();
});

test('Insights on a day after an FSS check-in that precedes the range shows that value with its date', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-03'), buildEntry('2027-01-06')]);
  await storeRecords(context, fssRepository, [buildFssCheckIn('2026-11-01', 6), buildFssCheckIn('2026-12-01', 5)]);
  await openInsights(context);
  expect(getRow('Fatigue (FSS)').getByText('5.00 on 1 Dec 2026')).toBeOnTheScreen();
});

describe('Insights of a month with a hospital stay and changes of three drugs', () => {
  let context;
  beforeEach(async () => {
    context = createTestContext();
    await loadTreatmentJournal(context);
  });

  test('shows the event and the medications, and keeps the choice of rows after a restart', async () => {
    await openInsights(context);
    expect(screen.getByText('1 Hospital stay: two ICD shocks · 24 Dec to 30 Dec 2026')).toBeOnTheScreen();
    expect(getRow('Methotrexate').getByText('20 mg')).toBeOnTheScreen();

    await pressButton('Choose rows');
    for (const name of ['Cough', 'Methotrexate']) await pressControl('checkbox', name);
    await pressButton('Done');
    await waitFor(() => expect(screen.queryByLabelText('Methotrexate')).toBeNull());

    screen.unmount();
    await openInsights(context);
    expect(getRow('Infliximab').getByText('5 mg/kg')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Cough|Methotrexate)$/)).toBeNull();
  });

  test('offers the time since the last visit under Dates', async () => {
    const visits = ['2026-06-01', '2026-12-20', '2027-01-13'].map(date => buildVisit(date, 'pulmonology'));
    await storeRecords(context, visitRepository, visits);
    await openInsights(context);
    await pressControl('radio', 'Dates');
    await pressButton('Pulmonology visit, Since 20 December 2026');
    expect(await screen.findByText('20 Dec 2026 to 7 Jan 2027 · 2 of 19 days logged')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Dates' })).toBeChecked();
  });

  test('lists the periods of the steroid and of methotrexate under By dose', async () => {
    await openInsights(context);
    await pressButton('By dose');
    const lowDose = within(await screen.findByLabelText('5 mg, 19 Dec 2026 to 28 Dec 2026'));
    expect(lowDose.getByLabelText('Cough: median 7.5 over 2 days')).toBeOnTheScreen();
    expect(lowDose.getByText('2 of 10 days logged · FSS 6.00 · mMRC 2.5')).toBeOnTheScreen();
    expect(
      lowDose.getByText(/^Hospital stay: two ICD shocks\sMethylprednisolone infusion 1000 mg for 3 days$/),
    ).toBeOnTheScreen();
    expect(getRow('10 mg, 1 Dec 2026 to 18 Dec 2026').getByLabelText('Cough: median 0 over 3 days')).toBeOnTheScreen();

    await pressControl('radio', 'Methotrexate');
    expect(getRow('20 mg, 1 Jan 2027 to 7 Jan 2027').getByText('Infliximab started at 5 mg/kg')).toBeOnTheScreen();
    expect(screen.getByText(/Prednisone changed from 5 mg to 40 mg/)).toBeOnTheScreen();
  });
});

test('Insights shows the empty text until a second day is logged, and then only the rows that have data', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-06')]);
  await renderApp({ context });
  await pressControl('tab', 'Insights');
  expect(await screen.findByText('Log at least two days to see trends.')).toBeOnTheScreen();

  await pressControl('tab', 'Today');
  await pressButton('No symptoms today');
  await pressControl('tab', 'Insights');
  expect(within(await screen.findByLabelText('Joint pain')).getByText('0')).toBeOnTheScreen();
  await screen.findByText('Whole-body timeline');
  expect(screen.queryByText(/FSS|mMRC|Steroid dose|By dose|Sleep|Triggers/)).toBeNull();
});

test("Insights opens the entries of one of an organ's periods in History", async () => {
  await openInsights(await createThreeDayJournal());
  await pressButton('Lungs, Highest 8');
  await pressButton('3 Jan 2027, Highest severity 8');
  const rows = await screen.findAllByLabelText(/^Cough, severity/);
  expect(rows.map(row => /severity (\d)/.exec(row.props.accessibilityLabel)[1])).toEqual(['8', '2']);
});

test('Choose rows finds any of 200 symptoms, and refuses a thirteenth', async () => {
  const context = createTestContext();
  const symptoms = Array.from({ length: 200 }, (_, index) => ({
    id: `symptom-${index}`,
    name: `Symptom ${100 + index}`,
    isCustom: true,
    isHidden: false,
    isRespiratory: false,
  }));
  await storeRecords(context, symptomRepository, symptoms);
  await storeEntries(
    context,
    symptoms.flatMap(({ id }) => DATES.map(date => buildEntry(date, { symptomId: id, severity: 7 }))),
  );
  await openInsights(context);

  await pressButton('Choose rows');
  for (const name of Array.from({ length: 10 }, (_, index) => `Symptom ${299 - index}`)) {
    await enterText('Search', name.toLowerCase());
    await pressControl('checkbox', name);
  }
  expect(screen.getByText('The timeline shows up to 12 symptoms. Untick one first.')).toBeOnTheScreen();
  await pressButton('Done');
  expect(within(await screen.findByLabelText('Symptom 299')).getByText('7')).toBeOnTheScreen();
  expect(screen.queryByText('Symptom 290')).toBeNull();
});
