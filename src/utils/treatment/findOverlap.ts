import { compareDates } from '../date/localDate';
import type { DateInterval } from '../date/types';

/** Returns the earliest two of `intervals` that share a day, in order of `startDate`, or null if none do. */
export function findOverlap<Interval extends DateInterval>(
  intervals: readonly Interval[],
): [Interval, Interval] | null {
  const sorted = [...intervals].sort((left, right) => compareDates(left.startDate, right.startDate));
  for (const [index, interval] of sorted.entries()) {
    const next = sorted[index + 1];
    if (next && (interval.endDate === null || interval.endDate >= next.startDate)) return [interval, next];
  }
  return null;
}
