import moment from 'moment';

import { listDates } from './listDates';
import { getIsoWeekday } from './localDate';
import type { DateRange, LocalDate } from './types';

const SUNDAY_FIRST_REGIONS = /-(BR|CA|HK|IL|IN|JP|KR|MX|PH|SG|TW|US|ZA)$/;

export function isMondayFirst(locale: string): boolean {
  return !SUNDAY_FIRST_REGIONS.test(locale);
}

/** Returns the month that lies `monthOffset` months after that of `date`. */
export function getMonthRange(date: LocalDate, monthOffset = 0): DateRange {
  const firstDay = moment.utc(date).date(1).add(monthOffset, 'months');
  return { startDate: firstDay.format('YYYY-MM-DD'), endDate: firstDay.endOf('month').format('YYYY-MM-DD') };
}

/** Returns the weeks of `month`, each of seven cells. A cell outside the month is null. */
export function listWeeks(month: DateRange, firstIsoWeekday: number): (LocalDate | null)[][] {
  const dates = listDates(month);
  const leadingCount = (getIsoWeekday(month.startDate) - firstIsoWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((leadingCount + dates.length) / 7) }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_day, dayIndex) => dates[weekIndex * 7 + dayIndex - leadingCount] ?? null),
  );
}
