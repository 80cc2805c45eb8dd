import type { LocalDate } from '../date/types';

/** Includes both dates. A null `endDate` means that it continues. */
interface DateInterval {
  startDate: LocalDate;
  endDate: LocalDate | null;
}

/** Returns the earliest two of `intervals` that share a day, in order of `startDate`, or null if none do. */
export function findOverlap<Interval extends DateInterval>(
  intervals: readonly Interval[],
): [Interval, Interval] | null {
  const sorted = [...intervals].sort((left, right) => Date.parse(left.startDate) - Date.parse(right.startDate));
  for (const [index, interval] of sorted.entries()) {
    const next = sorted[index + 1];
    if (next && (interval.endDate === null || interval.endDate >= next.startDate)) return [interval, next];
  }
  return null;
}
