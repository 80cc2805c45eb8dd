import moment from 'moment';

import type { LocalDate } from './types';

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

/** Earliest accepted date. An earlier year is a typing error, and would stretch the "All" range over centuries. */
export const MIN_LOCAL_DATE: LocalDate = '1950-01-01';
export const MAX_LOCAL_DATE: LocalDate = '2199-12-31';

/** Returns the days from 1970-01-01 to `date`. Per-day loops use day numbers, because moment is slow without a JIT. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative if `endDate` is earlier. */
export function getDayDifference(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns the ISO weekday of `date`: 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Returns whether `text` is an existing calendar day in [MIN_LOCAL_DATE, MAX_LOCAL_DATE]. */
export function isLocalDate(text: string): boolean {
  return text >= MIN_LOCAL_DATE && text <= MAX_LOCAL_DATE && moment.utc(text, 'YYYY-MM-DD', true).isValid();
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}

/** Orders dates chronologically. `localeCompare` would be a native call on Hermes. */
export function compareDates(left: LocalDate, right: LocalDate): number {
  return Number(left > right) - Number(left < right);
}
