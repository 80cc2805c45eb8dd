import fc from 'fast-check';

import { createDateFormatter } from '../date/dateFormatter';
import { addDays } from '../date/localDate';
import { estimateTextWidth } from '../text/textMetrics';
import { createTimeScale } from './chartLayout';
import { listLabelledTicks } from './drawing/backdrop';
import { listTimeTicks } from './timeTicks';
import { getValueBounds } from './valueBounds';

const formatter = createDateFormatter({ locale: 'en-GB', uses24HourClock: true });

test.each([
  [0, 0, [0, 2]],
  [0, 30, [0, 40]],
  [0, 200, [0, 200]],
  [2.33, 2.58, [2.2, 2.6]],
  [78, 78, [76, 84]],
])('getValueBounds of %d and %d is %j', (minValue, maxValue, expectedBounds) => {
  expect(getValueBounds(minValue, maxValue)).toEqual(expectedBounds);
});

test('getValueBounds of any two values ascends and encloses them', () => {
  const valueArbitrary = fc.tuple(fc.nat(9999), fc.integer({ min: -6, max: 8 })).map(([n, e]) => Number(`${n}e${e}`));
  fc.assert(
    fc.property(valueArbitrary, valueArbitrary, (first, second) => {
      const [low, high] = getValueBounds(Math.min(first, second), Math.max(first, second));
      expect(low >= 0 && low < high).toBe(true);
      expect(low).toBeLessThanOrEqual(Math.min(first, second));
      expect(high).toBeGreaterThanOrEqual(Math.max(first, second));
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test.each([
  ['2026-12-09', ['9 Dec', '16 Dec', '23 Dec', '30 Dec', '6 Jan']],
  ['2026-10-10', ['Nov', 'Dec', '2027']],
  ['2026-01-08', ['Mar', 'May', 'Jul', 'Sept', 'Nov', '2027']],
  ['2017-01-08', ['2018', '2020', '2022', '2024', '2026']],
])('listTimeTicks from %s to 7 January 2027 has the labels %j', (startDate, expectedLabels) => {
  const ticks = listTimeTicks(
    createTimeScale({ startDate, endDate: '2027-01-07' }, { width: 326, fontSize: 12 }),
    12,
    formatter,
  );
  expect(ticks.map(tick => tick.label)).toEqual(expectedLabels);
});

test('listTimeTicks of any range has a label, and labels neither overlap nor leave the chart', () => {
  const layoutArbitrary = fc.record({
    width: fc.integer({ min: 256, max: 700 }),
    fontSize: fc.constantFrom(11, 12, 17),
  });
  fc.assert(
    fc.property(fc.nat(365), fc.oneof(fc.nat(500), fc.nat(28_000)), layoutArbitrary, (offset, dayCount, layout) => {
      const endDate = addDays('2027-01-07', offset);
      const range = { startDate: addDays(endDate, -dayCount), endDate };
      const time = createTimeScale(range, layout);
      const ticks = listLabelledTicks(listTimeTicks(time, layout.fontSize, formatter), { ...layout, time });
      const labelEdges = ticks.flatMap(({ position, label }) =>
        [-0.499, 0.499].map(side => time.getX(position) + side * estimateTextWidth(label, layout.fontSize)),
      );
      const edges = [0, ...labelEdges, layout.width];
      expect(labelEdges).not.toEqual([]);
      expect(edges).toEqual([...edges].sort((left, right) => left - right));
    }),
    { seed: 13, numRuns: 1000 },
  );
});
