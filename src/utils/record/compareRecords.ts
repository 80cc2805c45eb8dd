import type { TimedRecord } from './types';

/** Orders records as `OLDEST_FIRST` does in SQL: by local date, then instant, then id. */
export function compareRecords(left: TimedRecord, right: TimedRecord): number {
  if (left.time.localDate !== right.time.localDate) return left.time.localDate < right.time.localDate ? -1 : 1;
  return left.time.instant - right.time.instant || (left.id < right.id ? -1 : 1);
}
