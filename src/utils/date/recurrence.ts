import { addDays, getDayDifference, getIsoWeekday } from './localDate';
import type { LocalDate } from './types';

export const DAYS_PER_WEEK = 7;

/** `firstDate` and every `intervalDays` days after it. */
export interface Recurrence {
  firstDate: LocalDate;
  intervalDays: number;
}

/** Returns the recurrence of `isoWeekday` on or after `minDate`. */
export function getWeeklyRecurrence(isoWeekday: number, minDate: LocalDate): Recurrence {
  const dayOffset = (isoWeekday - getIsoWeekday(minDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return { firstDate: addDays(minDate, dayOffset), intervalDays: DAYS_PER_WEEK };
}

/** Returns the recurrence without its dates before `minDate`. */
export function advanceRecurrence({ firstDate, intervalDays }: Recurrence, minDate: LocalDate): Recurrence {
  const intervalCount = Math.max(0, Math.ceil(getDayDifference(firstDate, minDate) / intervalDays));
  return { firstDate: addDays(firstDate, intervalCount * intervalDays), intervalDays };
}

export function listRecurrenceDates({ firstDate, intervalDays }: Recurrence, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, index) => addDays(firstDate, index * intervalDays));
}
