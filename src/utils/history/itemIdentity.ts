import { getLocalTime } from '../date/recordTime';
import type { LocalDate, LocalTime } from '../date/types';
import type { HistoryItem } from './types';

/** Distinguishes the row for the end of a course or a medication period from the row for its start. */
export const END_ID_SUFFIX = '/end';

export function getItemId(item: HistoryItem): string {
  if (item.kind === 'medication') return item.change.period.id + (item.change.kind === 'stopped' ? END_ID_SUFFIX : '');
  return item.record.id + (item.kind === 'course' && item.isEnd ? END_ID_SUFFIX : '');
}

export function getItemDate(item: HistoryItem): LocalDate {
  if (item.kind === 'medication') return item.change.date;
  if (item.kind === 'course') return item.date;
  if (item.kind === 'event') return item.record.startDate;
  return 'time' in item.record ? item.record.time.localDate : item.record.localDate;
}

export function getItemTime({ record }: HistoryItem): LocalTime | null {
  if ('time' in record) return getLocalTime(record.time);
  return 'localTime' in record ? record.localTime : null;
}
