import type { DateFormatter } from '../../date/dateFormatter';
import { getDayDifference } from '../../date/localDate';
import { getLocalTime } from '../../date/recordTime';
import type { LocalDate } from '../../date/types';
import type { DayLogRow } from './dayLogRows';

/** Returns what the journal already holds for `row`: `4 yesterday`, `Last logged 29 December`, or '' for nothing. */
export function describeDayLogRow(
  { lastRating, separateEntry }: DayLogRow,
  isChecked: boolean,
  today: LocalDate,
  { formatDate, formatShortDate, formatTime }: DateFormatter,
): string {
  if (separateEntry) {
    return `Already logged: ${separateEntry.severity} at ${formatTime(getLocalTime(separateEntry.time))}`;
  }
  if (!lastRating) return '';
  const { date, severity } = lastRating;
  if (getDayDifference(date, today) === 1) return isChecked ? `${severity} yesterday` : 'Last logged yesterday';
  return isChecked ? `${severity} on ${formatShortDate(date)}` : `Last logged ${formatDate(date, today)}`;
}
