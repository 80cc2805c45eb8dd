import { isInRange, type RangePreset, resolveRangePreset } from '../date/dateRange';
import { MAX_LOCAL_DATE } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';

export type RangeSelection = RangePreset | DateRange;

/**
 * Returns the days since `previousVisitDate`, or else 90 days. They end today, or on `visitDate` if that has passed.
 * Both dates are null for a report without a visit.
 */
export function getDefaultRangeSelection(
  visitDate: LocalDate | null,
  previousVisitDate: LocalDate | null,
  today: LocalDate,
): RangeSelection {
  const isPastVisit = visitDate !== null && visitDate < today;
  if (previousVisitDate) return { startDate: previousVisitDate, endDate: isPastVisit ? visitDate : MAX_LOCAL_DATE };
  return isPastVisit ? resolveRangePreset('90-days', visitDate, null) : '90-days';
}

/** A custom range that runs into the future is cut short, because the last dose would carry over into those days. */
export function resolveRangeSelection(
  selection: RangeSelection,
  today: LocalDate,
  journalRange: DateRange | null,
): DateRange {
  if (typeof selection === 'string') return resolveRangePreset(selection, today, journalRange);
  const lastDate = resolveRangePreset('all', today, journalRange).endDate;
  return isInRange(lastDate, selection) ? { ...selection, endDate: lastDate } : selection;
}
