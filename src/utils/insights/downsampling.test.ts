import fc from 'fast-check';

import { fromDayNumber } from '../date/localDate';
import { defineMainCharts, defineSleepChart } from './chartDefinitions';
import { createTimeScale } from './chartLayout';
import { downsampleSegment } from './points';
import { createSeriesPaths } from './seriesPaths';

const FIRST_DAY = 17_000;
const DAY_COUNT = 3653;
const RANGE = { startDate: fromDayNumber(FIRST_DAY), endDate: fromDayNumber(FIRST_DAY + DAY_COUNT - 1) };
const SCALES = { time: createTimeScale(RANGE, { width: 326, fontSize: 12 }), getY: value => value };
const PROPERTY_OPTIONS = { seed: 7, numRuns: 60 };

function generatePoints(gapArbitrary) {
  return fc
    .array(fc.tuple(gapArbitrary, fc.integer({ min: 0, max: 200 })), { minLength: 1, maxLength: 1500, size: 'max' })
    .map(pairs => {
      let dayNumber = FIRST_DAY - 1;
      return pairs
        .map(([gap, value]) => ({ dayNumber: (dayNumber += gap), value }))
        .filter(point => point.dayNumber < FIRST_DAY + DAY_COUNT);
    });
}

const pointsWithGaps = generatePoints(fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 2, 7, 8));

function defineCharts({ points = [], dailyDoses = [] }) {
  const severitySeries = [{ id: 'cough', name: 'Cough', points }];
  const doseTimeline = { dailyDoses, plannedDoses: [] };
  return defineMainCharts({ range: RANGE, severitySeries, fssPoints: [], mmrcPoints: [], doseTimeline }, 'as-taken');
}

function defineDoseSeries(points) {
  const dailyDoses = points.map(({ dayNumber, value }) => ({
    localDate: fromDayNumber(dayNumber),
    drug: 'prednisone',
    doseMg: value,
    prednisoneEquivalentMg: value,
    status: 'recorded',
  }));
  return defineCharts({ dailyDoses }).dose.series[0];
}

const defineSeveritySeries = points => defineCharts({ points }).severity.series[0];
const defineSleepSeries = points => defineSleepChart({ range: RANGE, sleepPoints: points }).series[0];

function listVertices(series) {
  return [...createSeriesPaths(series, SCALES).line.matchAll(/[ML]([\d.]+),([\d.]+)/g)].map(([, x, value]) => ({
    x: Number(x),
    value: Number(value),
  }));
}

/** Returns the `points` that no vertex of the drawn line reaches within `maxDistance` pixels. */
function listLostPoints(points, series, maxDistance, isReached) {
  const vertices = listVertices(series);
  return points.filter(point => {
    const x = SCALES.time.getX(point.dayNumber);
    return !vertices.some(
      vertex => vertex.x >= x - maxDistance && vertex.x <= x + maxDistance && isReached(vertex.value, point.value),
    );
  });
}

const reachesPeak = (drawnValue, value) => drawnValue >= value;
const reachesTrough = (drawnValue, value) => drawnValue <= value;

test('a severity line over ten years loses no peak', () => {
  fc.assert(
    fc.property(pointsWithGaps, points => {
      expect(listLostPoints(points, defineSeveritySeries(points), 7, reachesPeak)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['sleep', defineSleepSeries, pointsWithGaps],
  ['dose', defineDoseSeries, generatePoints(fc.constant(1))],
])('a %s line over ten years loses no peak and no trough', (_name, defineSeries, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, points => {
      const series = defineSeries(points);
      expect(listLostPoints(points, series, 2.5, reachesPeak)).toEqual([]);
      expect(listLostPoints(points, series, 2.5, reachesTrough)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('downsampling returns original points in their order, with both ends', () => {
  fc.assert(
    fc.property(pointsWithGaps, fc.integer({ min: 1, max: 60 }), (points, bucketDayCount) => {
      const keptPoints = downsampleSegment(points, bucketDayCount);
      expect(keptPoints).toEqual(points.filter(point => keptPoints.includes(point)));
      expect([keptPoints[0], keptPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ten years of daily values draw a few vertices per pixel at most', () => {
  const points = Array.from({ length: DAY_COUNT }, (_, index) => ({ dayNumber: FIRST_DAY + index, value: index % 5 }));
  expect(listVertices(defineSeveritySeries(points)).length).toBeLessThanOrEqual(81);
  expect(listVertices(defineSleepSeries(points)).length).toBeLessThan(326);
  expect(listVertices(defineDoseSeries(points)).length).toBeLessThan(8 * 326);
  expect(defineCharts({ points }).severity.note).toBe('Only the highest of every 7 weeks is drawn.');
});
