import type { DateFormatter } from '../date/dateFormatter';
import type { LocalDate } from '../date/types';
import { joinDetails } from '../text/format';
import { listDueIntakes } from './dueIntakes';
import { findActiveRow, getAdjacentRows, getLastRow } from './seriesRows';
import type { Medication, MedicationSeries } from './types';

/** On its stop date, a medication counts as stopped once nothing is due. */
export function isSeriesStopped(series: MedicationSeries, today: LocalDate): boolean {
  const { stopDate } = getLastRow(series);
  return stopDate !== null && stopDate <= today && listDueIntakes(series, today).length === 0;
}

/** Returns the row that represents `series`: the active one, else the next to start, else the last. */
export function getCurrentRow(series: MedicationSeries, today: LocalDate): Medication {
  return findActiveRow(series, today) ?? series.rows.find(row => row.startDate > today) ?? getLastRow(series);
}

/** Returns text such as `Since 1 March · 15 mg from 9 January` or `Stopped 18 December`. */
export function describeSeriesStatus(
  series: MedicationSeries,
  today: LocalDate,
  formatDate: DateFormatter['formatDate'],
): string {
  const row = getCurrentRow(series, today);
  const { next } = getAdjacentRows(series.rows, row.id);
  if (row.stopDate && isSeriesStopped(series, today)) return `Stopped ${formatDate(row.stopDate, today)}`;
  return joinDetails([
    `${row.startDate > today ? 'Starts' : 'Since'} ${formatDate(row.startDate, today)}`,
    next
      ? `${next.dose || 'changes'} from ${formatDate(next.startDate, today)}`
      : row.stopDate && `until ${formatDate(row.stopDate, today)}`,
  ]);
}
