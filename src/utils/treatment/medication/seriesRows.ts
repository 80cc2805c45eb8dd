import { addDays } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import type { Medication, MedicationSeries } from './types';

type SeriesRows = Pick<MedicationSeries, 'rows'>;

/** Returns the last row that starts on or before `date`, or the first row if none does. */
export function getRowForDate({ rows }: SeriesRows, date: LocalDate): Medication {
  return rows.filter(row => row.startDate <= date).at(-1) ?? rows[0];
}

/** Returns the row whose dates include `date`. */
export function findActiveRow(series: SeriesRows, date: LocalDate): Medication | undefined {
  const row = getRowForDate(series, date);
  return row.startDate <= date && date <= (row.stopDate ?? date) ? row : undefined;
}

export function getLastRow({ rows }: SeriesRows): Medication {
  return rows.at(-1) ?? rows[0];
}

/** Returns the rows before and after the row `medicationId`. An id that is not in `rows` counts as appended. */
export function getAdjacentRows(
  rows: readonly Medication[],
  medicationId: string,
): { previous: Medication | undefined; next: Medication | undefined } {
  const index = rows.findIndex(row => row.id === medicationId);
  return index < 0 ? { previous: rows.at(-1), next: undefined } : { previous: rows[index - 1], next: rows[index + 1] };
}

/** Returns the row that the row `medicationId` replaced, if no day lies between the two. */
export function findReplacedRow(rows: readonly Medication[], medicationId: string): Medication | undefined {
  const row = rows.find(({ id }) => id === medicationId);
  const { previous } = getAdjacentRows(rows, medicationId);
  return row && previous?.stopDate === addDays(row.startDate, -1) ? previous : undefined;
}

/**
 * Returns `rows` with `medication` replaced or appended. Every row takes its name. The previous row stops on the day
 * before it starts, unless the two were and remain separated by a gap.
 */
export function upsertSeriesRow(rows: readonly Medication[], medication: Medication): Medication[] {
  const { previous } = getAdjacentRows(rows, medication.id);
  const replacedRow = findReplacedRow(rows, medication.id);
  const updatedRows = rows.map(row => {
    if (row.id === medication.id) return medication;
    const isOverlapping = row === previous && (row.stopDate === null || row.stopDate >= medication.startDate);
    const stopDate = row === replacedRow || isOverlapping ? addDays(medication.startDate, -1) : row.stopDate;
    return { ...row, name: medication.name, stopDate };
  });
  return updatedRows.includes(medication) ? updatedRows : [...updatedRows, medication];
}

/** Returns `rows` without the row `medicationId`. The row that it replaced, if any, takes over its days. */
export function removeSeriesRow(rows: readonly Medication[], medicationId: string): Medication[] {
  const stopDate = rows.find(row => row.id === medicationId)?.stopDate ?? null;
  const replacedRow = findReplacedRow(rows, medicationId);
  return rows.filter(row => row.id !== medicationId).map(row => (row === replacedRow ? { ...row, stopDate } : row));
}

/** Returns `rows` ending on `stopDate`. Rows that would have started later are dropped. */
export function stopSeriesRows(rows: readonly Medication[], stopDate: LocalDate): Medication[] {
  return rows
    .filter(row => row.startDate <= stopDate)
    .map(row => (row === rows.at(-1) || (row.stopDate ?? stopDate) >= stopDate ? { ...row, stopDate } : row));
}
