import moment from 'moment';

import { addDays, getDayDifference, getEarlierDate, getLaterDate, isLocalDate } from './localDate';
import type { DateInterval, DateRange, LocalDate } from './types';

export const RANGE_PRESET_OPTIONS = [
  { value: '30-days', label: '30 days' },
  { value: '90-days', label: '90 days' },
  { value: '1-year', label: '1 year' },
  { value: 'all', label: 'All' },
] as const;

export type RangePreset = (typeof RANGE_PRESET_OPTIONS)[number]['value'];

/**
 * Returns the days that `preset` covers. `journalRange` spans the journal's records, or is null if there are none.
 * After westward travel a record can be dated later than `today`; the range then extends to include it.
 */
export function resolveRangePreset(preset: RangePreset, today: LocalDate, journalRange: DateRange | null): DateRange {
  const endDate = getLaterDate(journalRange?.endDate ?? today, today);
  switch (preset) {
    case '30-days':
      return { startDate: addDays(today, -29), endDate };
    case '90-days':
      return { startDate: addDays(today, -89), endDate };
    case '1-year':
      return { startDate: moment.utc(today).subtract(1, 'year').add(1, 'day').format('YYYY-MM-DD'), endDate };
    case 'all':
      return { startDate: getEarlierDate(journalRange?.startDate ?? today, today), endDate };
  }
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayDifference(startDate, endDate) + 1;
}

export function isInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

/** Returns the days that `interval` and `range` share, or null if there are none. */
export function clipInterval(interval: DateInterval, range: DateRange): DateRange | null {
  const startDate = getLaterDate(interval.startDate, range.startDate);
  const endDate = getEarlierDate(interval.endDate ?? range.endDate, range.endDate);
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** Returns the user-facing error of a typed `range`, or undefined if it is valid. */
export function validateDateRange({ startDate, endDate }: DateRange): string | undefined {
  if (!isLocalDate(startDate)) return 'Choose a “From” date.';
  if (!isLocalDate(endDate)) return 'Choose a “To” date.';
  return endDate < startDate ? 'The “To” date is before the “From” date.' : undefined;
}
