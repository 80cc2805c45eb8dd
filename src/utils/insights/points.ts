import type { SeriesPoint } from './types';

/** Returns the index of the first of `points` on or after `dayNumber`, or `points.length` if there is none. */
export function findLowerBound(points: readonly SeriesPoint[], dayNumber: number): number {
  let low = 0;
  let high = points.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((points[middle] as SeriesPoint).dayNumber < dayNumber) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function listDayPoints<Point extends SeriesPoint>(points: readonly Point[], dayNumber: number): Point[] {
  return points.slice(findLowerBound(points, dayNumber), findLowerBound(points, dayNumber + 1));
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

/** Returns a lowest and a highest point of each period of `bucketDayCount` days that has any of `points`. */
function listBucketExtremes(
  points: readonly SeriesPoint[],
  bucketDayCount: number,
): { lowest: SeriesPoint; highest: SeriesPoint }[] {
  const buckets = [];
  let bucket;
  for (const point of points) {
    const index = Math.floor(point.dayNumber / bucketDayCount);
    if (!bucket || bucket.index !== index) {
      bucket = { index, lowest: point, highest: point };
      buckets.push(bucket);
    } else if (point.value < bucket.lowest.value) bucket.lowest = point;
    else if (point.value > bucket.highest.value) bucket.highest = point;
  }
  return buckets;
}

/** Returns a highest point of each period of `bucketDayCount` days that has any of `points`. */
export function listPeaks(points: readonly SeriesPoint[], bucketDayCount: number): SeriesPoint[] {
  return listBucketExtremes(points, bucketDayCount).map(bucket => bucket.highest);
}

/** Keeps both ends of `segment` and the extremes of each period of `bucketDayCount` days, so no peak is lost. */
export function downsampleSegment(segment: readonly SeriesPoint[], bucketDayCount: number): readonly SeriesPoint[] {
  if (bucketDayCount <= 1 || segment.length <= 2) return segment;
  const keptPoints = new Set(segment.slice(0, 1));
  for (const { lowest, highest } of listBucketExtremes(segment, bucketDayCount)) {
    if (lowest.dayNumber < highest.dayNumber) keptPoints.add(lowest).add(highest);
    else keptPoints.add(highest).add(lowest);
  }
  return [...keptPoints.add(segment[segment.length - 1] as SeriesPoint)];
}
