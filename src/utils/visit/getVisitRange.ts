import { resolveRangePreset } from '../date/dateRange';
import type { DateRange, LocalDate } from '../date/types';

/**
 * Returns the days that a report for a visit on `visitDate` covers: from `previousVisitDate`, or else 90 days.
 * They end today, or on `visitDate` if that has passed.
 */
export function getVisitRange(
  visitDate: LocalDate,
  previousVisitDate: LocalDate | null,
  today: LocalDate,
  journalRange: DateRange | null,
): DateRange {
  const { startDate, endDate } =
    visitDate < today
      ? resolveRangePreset('90-days', visitDate, null)
      : resolveRangePreset('90-days', today, journalRange);
  return { startDate: previousVisitDate ?? startDate, endDate };
}
