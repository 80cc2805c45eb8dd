import { screen, within } from '@testing-library/react-native';

import { symptomRepository } from '../../src/api/logging/catalog/symptomRepository';
import { fssRepository } from '../../src/api/logging/fss/fssRepository';
import { doseRepository } from '../../src/api/treatment/dose/doseRepository';
import * as seriesPaths from '../../src/utils/insights/seriesPaths';
import { buildDose, buildEntry, buildFssCheckIn, storeEntries, storeRecords } from '../builders';
import { createTestContext } from '../createTestContext';
import { enterText, pressButton, pressControl, renderApp } from '../renderApp';

const DATES = ['2027-01-03', '2027-01-04', '2027-01-07'];

afterEach(() => jest.restoreAllMocks());

async function createThreeDayJournal() {
  const context = createTestContext();
  const buildCough = (date, severity, mmrc) =>
    buildEntry(date, { symptomId: 'cough', organIds: ['lungs'], severity, mmrc });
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

function listTableRows(chartTitle) {
  const getText = node => (typeof node === 'string' ? node : node.children.map(getText).join(''));
  const findByRoles = (root, roles) => root.findAll(node => node.type === 'View' && roles.includes(node.props.role));
  return findByRoles(screen.getByLabelText(`${chartTitle} values`), ['row']).map(row =>
    findByRoles(row, ['rowheader', 'cell']).map(getText).join(': '),
  );
}

test('the four charts show the points of three days, and the dose is a step line', async () => {
  await openInsights(await createThreeDayJournal());
  expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();

  for (const seriesId of ['cough', 'fss', 'mmrc']) {
    const markers = listVertices(`${seriesId}-markers`);
    const [first, second, third] = markers;
    expect(markers.map(marker => marker.x)).toEqual(listVertices('cough-line').map(vertex => vertex.x));
    expect(markers).toHaveLength(3);
    expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
    expect(first.y < second.y && second.y < third.y).toBe(true);
  }
  const doseVertices = listVertices('dose-line');
  const isSloped = ({ x, y }, index) => x !== doseVertices[index].x && y !== doseVertices[index].y;
  expect(new Set(doseVertices.map(vertex => vertex.y)).size).toBe(3);
  expect(doseVertices.slice(1).filter(isSloped)).toEqual([]);
  expect(screen.getByText('75 mg prednisone-equivalent')).toBeOnTheScreen();

  await pressButton('Show values');
  expect(listTableRows('Symptom severity')).toEqual([
    '7 Jan 2027: Cough 4',
    '4 Jan 2027: Cough 6',
    '3 Jan 2027: Cough 8',
  ]);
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

test("moving the cursor shows that day's values on all four charts and redraws no series", async () => {
  const createSeriesPaths = jest.spyOn(seriesPaths, 'createSeriesPaths');
  await openInsights(await createThreeDayJournal());
  expect(createSeriesPaths).toHaveBeenCalledTimes(4);

  await pressButton('Earlier day');
  for (const text of ['Monday 4 January', 'Cough 6', '5.00', 'Grade 2', '15 mg prednisone-equivalent']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(createSeriesPaths).toHaveBeenCalledTimes(4);
});

test('the empty text shows until a second day is logged, and then each empty chart has its own', async () => {
  const context = createTestContext();
  await storeEntries(context, [buildEntry('2027-01-06')]);
  await renderApp({ context });
  await pressControl('tab', 'Insights');
  expect(await screen.findByText('Log at least two days to see trends.')).toBeOnTheScreen();

  await pressControl('tab', 'Today');
  await pressButton('No symptoms today');
  await pressControl('tab', 'Insights');
  expect(await screen.findByText('Joint pain 0')).toBeOnTheScreen();
  expect(screen.getByText('No FSS check-ins in this range.')).toBeOnTheScreen();
  expect(screen.getByText('No steroid dose in this range.')).toBeOnTheScreen();
});

test("an organ's list of periods opens the entries of one in History", async () => {
  await openInsights(await createThreeDayJournal());
  await pressButton('Lungs, Highest 8');
  await pressButton('3 Jan 2027, Highest severity 8');
  const rows = await screen.findAllByLabelText(/^Cough, severity/);
  expect(rows.map(row => /severity (\d)/.exec(row.props.accessibilityLabel)[1])).toEqual(['8', '2']);
});

test('any of 200 symptoms can be found and charted, up to six at a time', async () => {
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

  await pressButton('Other symptoms');
  for (const name of ['Symptom 299', 'Symptom 150', 'Symptom 151', 'Symptom 152', 'Symptom 153']) {
    await enterText('Search', name.toLowerCase());
    await pressControl('checkbox', name);
  }
  expect(screen.getByText('The chart shows up to 6 symptoms. Untick one first.')).toBeOnTheScreen();
  await pressButton('Done');
  const severityChart = within(screen.getByLabelText('Symptom severity'));
  expect(severityChart.getByText('Symptom 299 7')).toBeOnTheScreen();
  expect(severityChart.queryByText(/Symptom 153/)).toBeNull();
});
