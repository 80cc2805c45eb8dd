import { clipInterval } from '../date/dateRange';
import { fromDayNumber, toDayNumber } from '../date/localDate';
import type { DateInterval, DateRange } from '../date/types';
import type { Day, DaySpan } from './types';

/** Returns the index of the first of `days` on or after `dayNumber`, or `days.length` if there is none. */
export function findLowerBound(days: readonly Day[], dayNumber: number): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((days[middle] as Day).dayNumber < dayNumber) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the `points` from `firstDay` to `lastDay`, both included. */
export function slicePoints<Point extends Day>(
  points: readonly Point[],
  firstDay: number,
  lastDay = firstDay,
): Point[] {
  return points.slice(findLowerBound(points, firstDay), findLowerBound(points, lastDay + 1));
}

/** Splits `items` between each two neighbours for which `shouldSplit` is true. No segment is empty. */
export function splitSegments<Item>(
  items: readonly Item[],
  shouldSplit: (previous: Item, next: Item) => boolean,
): [Item, ...Item[]][] {
  const segments: [Item, ...Item[]][] = [];
  let startIndex = 0;
  for (let index = 1; index <= items.length; index++) {
    if (index === items.length || shouldSplit(items[index - 1] as Item, items[index] as Item)) {
      segments.push(items.slice(startIndex, index) as [Item, ...Item[]]);
      startIndex = index;
    }
  }
  return segments;
}

/** Returns the first, a lowest, a highest and the last of each run of `items` with one bucket index, in their order. */
export function downsampleValues<Item extends { value: number }>(
  items: readonly Item[],
  getBucketIndex: (item: Item) => number,
): Item[] {
  return splitSegments(items, (previous, next) => getBucketIndex(previous) !== getBucketIndex(next)).flatMap(bucket => {
    if (bucket.length <= 2) return bucket;
    const lowest = bucket.reduce((extreme, item) => (item.value < extreme.value ? item : extreme));
    const highest = bucket.reduce((extreme, item) => (item.value > extreme.value ? item : extreme));
    return bucket.filter((item, index) => item === lowest || item === highest || index % (bucket.length - 1) === 0);
  });
}

export function toDateRange({ firstDay, lastDay }: DaySpan): DateRange {
  return { startDate: fromDayNumber(firstDay), endDate: fromDayNumber(lastDay) };
}

/** Returns the result of `clipInterval` as day numbers. */
export function clipToDaySpan(interval: DateInterval, range: DateRange): DaySpan | null {
  const clipped = clipInterval(interval, range);
  return clipped && { firstDay: toDayNumber(clipped.startDate), lastDay: toDayNumber(clipped.endDate) };
}
