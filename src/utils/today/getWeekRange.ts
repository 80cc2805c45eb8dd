import { addDays } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';

/** Returns the seven days that end with `today`. */
export function getWeekRange(today: LocalDate): DateRange {
  return { startDate: addDays(today, -6), endDate: today };
}
