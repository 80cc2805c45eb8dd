import fc from 'fast-check';

import { createDateFormatter } from '../../date/dateFormatter';
import { fromDayNumber } from '../../date/localDate';
import { createPrintCanvas } from '../../export/template/svg';
import { defineFssChart, defineSymptomChart } from '../chartDefinitions';
import { defineDoseChart } from '../doseChart';
import { drawEventMarkers } from './backdrop';
import { describeMarks, drawChart } from './drawChart';

const FIRST_DAY = 17_000;
const TEN_YEARS = 3653;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };

// With these sizes a row of bars spans x = 20 to 320, and severity 10 to 0 spans y = 6 to 106.
const WIDTH = 324;
const UNIT_HEIGHT = 112;

const createRange = dayCount => ({
  startDate: fromDayNumber(FIRST_DAY),
  endDate: fromDayNumber(FIRST_DAY + dayCount - 1),
});
const createCanvas = range =>
  createPrintCanvas(range, WIDTH, createDateFormatter({ locale: 'en-GB', uses24HourClock: true }));
const createDrawing = chart => drawChart(chart, createCanvas(chart.range), UNIT_HEIGHT);
const getPath = (chart, id) => createDrawing(chart).paths.find(path => path.id === id).d;
const toPoints = values =>
  values.flatMap((value, index) => (value === null ? [] : { dayNumber: FIRST_DAY + index, value }));
const defineCough = (points, dayCount = TEN_YEARS) =>
  defineSymptomChart(createRange(dayCount), { id: 'cough', name: 'Cough', points });

function defineDose(points, dayCount = TEN_YEARS) {
  const dailyDoses = points.map(({ dayNumber, value }) => ({
    localDate: fromDayNumber(dayNumber),
    drug: 'prednisone',
    doseMg: value,
    prednisoneEquivalentMg: value,
    status: 'recorded',
  }));
  return defineDoseChart(createRange(dayCount), { dailyDoses, plannedDoses: [] }, 'as-taken');
}

function listRectangles(path) {
  return [...path.matchAll(/M([\d.]+),([\d.]+)H([\d.]+)V([\d.]+)/g)].map(match => {
    const [left, top, right, bottom] = match.slice(1).map(Number);
    return { left, top, right, bottom };
  });
}

function generatePoints(gapArbitrary, min, max) {
  return fc
    .array(fc.tuple(gapArbitrary, fc.integer({ min, max })), { minLength: 1, maxLength: 1500, size: 'max' })
    .map(pairs => {
      let dayNumber = FIRST_DAY - 1;
      return pairs
        .map(([gap, value]) => ({ dayNumber: (dayNumber += gap), value }))
        .filter(point => point.dayNumber < FIRST_DAY + TEN_YEARS);
    });
}

const GAPS = fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 8, 60);
const { getX } = createCanvas(createRange(TEN_YEARS)).time;

test('drawChart spaces days 1, 2 and 29 by time, and marks a 0 below the baseline', () => {
  const chart = defineCough(toPoints([4, 6, ...Array(26).fill(null), 0]), 30);
  expect(listRectangles(getPath(chart, 'cough-bars'))).toEqual([
    { left: 20.75, right: 29.25, top: 66, bottom: 106 },
    { left: 30.75, right: 39.25, top: 46, bottom: 106 },
  ]);
  expect(listRectangles(getPath(chart, 'cough-zeros'))).toEqual([
    { left: 300.75, right: 309.25, top: 107, bottom: 109 },
  ]);
});

test.each([0, 1800, TEN_YEARS - 1])('drawChart gives a lone day %d of ten years a full-height bar 2.5 wide', index => {
  const [bar, ...otherBars] = listRectangles(
    getPath(defineCough([{ dayNumber: FIRST_DAY + index, value: 10 }]), 'cough-bars'),
  );
  expect(bar.right - bar.left).toBeCloseTo(2.5, 1);
  expect([bar.top, bar.left >= 20, bar.right <= 320, otherBars]).toEqual([6, true, true, []]);
});

test('drawChart covers every day of ten years with a bar at least as high as its severity', () => {
  fc.assert(
    fc.property(generatePoints(GAPS, 0, 10), points => {
      const bars = listRectangles(getPath(defineCough(points), 'cough-bars'));
      const isCovered = ({ dayNumber, value }) =>
        bars.some(bar => bar.left <= getX(dayNumber) && bar.right >= getX(dayNumber) && bar.top <= 106 - 10 * value);
      expect(points.filter(point => point.value > 0 && !isCovered(point))).toEqual([]);
      expect(bars.length).toBeLessThanOrEqual(240);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['fss-line', points => defineFssChart({ range: createRange(TEN_YEARS), fssSeries: { points } }), GAPS, 6, 106],
  ['dose-line', defineDose, fc.constant(1), 13, 218],
])('drawChart loses no peak and no trough of the %s over ten years', (pathId, defineChart, gaps, top, bottom) => {
  fc.assert(
    fc.property(generatePoints(gaps, 1, 7), points => {
      const chart = defineChart(points);
      const [minValue, maxValue] = chart.plot.bounds;
      const vertices = [...getPath(chart, pathId).matchAll(/[ML]([\d.]+),([\d.]+)/g)].map(match =>
        match.slice(1).map(Number),
      );
      const isEnclosed = ({ dayNumber, value }) => {
        const expectedY = bottom - ((bottom - top) * (value - minValue)) / (maxValue - minValue);
        const adjacentYs = vertices.filter(([x]) => Math.abs(x - getX(dayNumber)) <= 3.1).map(([, y]) => y);
        return Math.min(...adjacentYs) <= expectedY + 0.01 && Math.max(...adjacentYs) >= expectedY - 0.01;
      };
      expect(points.filter(point => !isEnclosed(point))).toEqual([]);
      expect(vertices.length).toBeLessThan(8 * WIDTH);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 10 },
  );
});

test('drawChart labels 40 mg, 12.5 mg, and 5 and 10 mg on alternate days as 40, 12.5 and 10/5', () => {
  const doses = [...Array(10).fill(40), ...Array(10).fill(12.5), ...Array(5).fill([5, 10]).flat()];
  const labels = createDrawing(defineDose(toPoints(doses), 30)).texts.filter(text => text.isBold);
  expect(labels.map(label => label.text)).toEqual(['40', '12.5', '10/5']);
});

test('describeMarks says that a bar of a ten-year range is the highest of 16 days', () => {
  const chart = defineCough(toPoints([3]));
  expect(describeMarks([chart], createCanvas(chart.range))).toBe('Each bar is the highest of 16 days.');
});

test('drawEventMarkers joins five events of one day as 1 and 2–5, and skips one dated by year', () => {
  const buildEvent = (index, datePrecision = 'day') => {
    const date = fromDayNumber(FIRST_DAY + index);
    return { datePrecision, startDate: date, endDate: date };
  };
  const events = [...Array(5).fill(buildEvent(100)), buildEvent(200, 'year'), buildEvent(364)];
  const { texts } = drawEventMarkers(events, createCanvas(createRange(365)));
  expect(texts.map(({ text }) => text)).toEqual(['1', '2–5', '7']);
  expect(texts.at(-1).x).toBeLessThanOrEqual(WIDTH - 7.5);
});
