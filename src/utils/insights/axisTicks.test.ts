import fc from 'fast-check';

import { createDateFormatter } from '../date/dateFormatter';
import { addDays } from '../date/localDate';
import { createTimeScale, estimateTextWidth } from './chartLayout';
import { listTimeTicks } from './timeTicks';
import { getValueTicks } from './valueTicks';

const formatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

test.each([
  [0, 0, [0, 1, 2]],
  [0, 30, [0, 20, 40]],
  [0, 200, [0, 100, 200]],
  [2.33, 2.58, [2.2, 2.4, 2.6]],
  [78, 78, [76, 80, 84]],
])('values from %d to %d have the ticks %j', (minValue, maxValue, expectedTicks) => {
  expect(getValueTicks(minValue, maxValue)).toEqual(expectedTicks);
});

test('value ticks ascend and enclose the values', () => {
  const valueArbitrary = fc.tuple(fc.nat(9999), fc.integer({ min: -6, max: 8 })).map(([n, e]) => Number(`${n}e${e}`));
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const [low, middle, high] = getValueTicks(Math.min(first, second), Math.max(first, second));
      expect(low >= 0 && low < middle && middle < high).toBe(true);
      expect(low).toBeLessThanOrEqual(Math.min(first, second));
      expect(high).toBeGreaterThanOrEqual(Math.max(first, second));
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test.each([
  ['2026-12-09', ['9 Dec', '16 Dec', '23 Dec', '30 Dec', '6 Jan']],
  ['2026-10-10', ['1 Nov', '1 Dec', '1 Jan']],
  ['2026-01-08', ['Apr 2026', 'Jul 2026', 'Oct 2026']],
  ['2017-01-08', ['2018', '2020', '2022', '2024', '2026']],
])('the range from %s to 7 January 2027 has the labels %j', (startDate, expectedLabels) => {
  const ticks = listTimeTicks({ startDate, endDate: '2027-01-07' }, { width: 326, fontSize: 12 }, formatter);
  expect(ticks.map(tick => tick.label)).toEqual(expectedLabels);
});

test('every range has a time label, and labels neither overlap nor leave the chart', () => {
  const layoutArbitrary = fc.record({
    width: fc.integer({ min: 256, max: 700 }),
    fontSize: fc.constantFrom(11, 12, 17),
  });
  fc.assert(
    fc.property(fc.nat(365), fc.oneof(fc.nat(500), fc.nat(28_000)), layoutArbitrary, (offset, dayCount, layout) => {
      const endDate = addDays('2027-01-07', offset);
      const range = { startDate: addDays(endDate, -dayCount), endDate };
      const { getX } = createTimeScale(range, layout);
      const labelEdges = listTimeTicks(range, layout, formatter).flatMap(({ dayNumber, label }) =>
        [-0.5, 0.5].map(side => getX(dayNumber) + side * estimateTextWidth(label.length, layout.fontSize)),
      );
      const edges = [0, ...labelEdges, layout.width];
      expect(labelEdges).not.toEqual([]);
      expect(edges).toEqual([...edges].sort((left, right) => left - right));
    }),
    { seed: 13, numRuns: 1000 },
  );
});
