import type { DateFormatter } from '../../date/dateFormatter';
import type { LocalDate } from '../../date/types';
import { joinDetails } from '../../text/format';
import { listDueIntakes } from './dueIntakes';
import { findReplacedRow, getLastRow } from './seriesRows';
import type { Medication, MedicationSeries } from './types';

function findReplacingRow({ rows }: MedicationSeries, row: Medication): Medication | undefined {
  const nextRow = rows[rows.indexOf(row) + 1];
  return nextRow && findReplacedRow(rows, nextRow.id) && nextRow;
}

/** On its stop date, a row that no dose change follows counts as ended once nothing is due. */
function hasRowEnded(series: MedicationSeries, row: Medication, today: LocalDate): boolean {
  if (row.stopDate !== today) return row.stopDate !== null && row.stopDate < today;
  return !findReplacingRow(series, row) && listDueIntakes(series, today).length === 0;
}

export function isSeriesStopped(series: MedicationSeries, today: LocalDate): boolean {
  return hasRowEnded(series, getLastRow(series), today);
}

/** Returns the row that represents `series`: the first that has not ended, or else the last. */
export function getCurrentRow(series: MedicationSeries, today: LocalDate): Medication {
  return series.rows.find(row => !hasRowEnded(series, row, today)) ?? getLastRow(series);
}

/** Returns text such as `Since 1 March · 15 mg from 9 January` or `Stopped 18 December`. */
export function describeSeriesStatus(
  series: MedicationSeries,
  today: LocalDate,
  formatDate: DateFormatter['formatDate'],
): string {
  const row = getCurrentRow(series, today);
  if (row.stopDate && isSeriesStopped(series, today)) return `Stopped ${formatDate(row.stopDate, today)}`;
  const nextRow = findReplacingRow(series, row);
  return joinDetails([
    `${row.startDate > today ? 'Starts' : 'Since'} ${formatDate(row.startDate, today)}`,
    nextRow
      ? `${nextRow.dose || 'changes'} from ${formatDate(nextRow.startDate, today)}`
      : row.stopDate && `until ${formatDate(row.stopDate, today)}`,
  ]);
}
