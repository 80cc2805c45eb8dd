import { countDays } from './dateRange';
import { addDays } from './localDate';
import type { DateRange, LocalDate } from './types';

const DAY_SUFFIXES = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Returns each day of `range`. It formats one Date per month, because one per day is slow without a JIT. */
export function listDates(range: DateRange): LocalDate[] {
  const dayCount = countDays(range);
  const dates: LocalDate[] = [];
  while (dates.length < dayCount) {
    const date = addDays(range.startDate, dates.length);
    const monthPrefix = date.slice(0, 8);
    // Day 0 of the next month is the last day of this one.
    const monthLength = new Date(Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)), 0)).getUTCDate();
    for (const suffix of DAY_SUFFIXES.slice(Number(date.slice(8)) - 1, monthLength)) dates.push(monthPrefix + suffix);
  }
  return dates.slice(0, dayCount);
}
