import { countDays } from '../date/dateRange';
import type { DateRange } from '../date/types';

export interface SeriesSummary<Item> {
  first: Item;
  /** The earliest of the highest. */
  highest: Item;
  latest: Item;
}

/** `items` are in chronological order. Returns null if there are none. */
export function summarizeSeries<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): SeriesSummary<Item> | null {
  const [first] = items;
  if (first === undefined) return null;
  const highest = items.reduce((best, item) => (getValue(item) > getValue(best) ? item : best));
  return { first, highest, latest: items.at(-1) ?? first };
}

/** Returns null if there are no `values`. */
export function getMedian(values: readonly number[]): number | null {
  const sortedValues = Float64Array.from(values).sort();
  const lower = sortedValues[(values.length - 1) >> 1];
  const upper = sortedValues[values.length >> 1];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

/** Returns `39 of 45 days logged`. */
export function describeCoverage(loggedDayCount: number, range: DateRange): string {
  const dayCount = countDays(range);
  return dayCount === 1 ? `${loggedDayCount} of 1 day logged` : `${loggedDayCount} of ${dayCount} days logged`;
}
