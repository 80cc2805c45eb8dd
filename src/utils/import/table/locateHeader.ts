import { memoizeParser } from '../cellText';
import { hasDateFormat } from '../date/parseDateCell';
import { ImportRefusedError, MAX_IMPORT_COLUMNS } from '../importLimits';
import { isDateHeader } from '../mapping/headerNames';

export const SEARCHED_ROW_COUNT = 50;
/** An empty cell, or a unit such as `mg` or `(0–10)`. */
const UNIT_PATTERN = /^(?:.{0,2}|[([].{0,20}[)\]])$/;

export interface HeaderLocation {
  gridIndex: number;
  rowIndex: number;
}

/** Finds the header below any title rows. `grids` are alternative parses of the first rows, one per delimiter. */
export function locateHeader(grids: readonly string[][][]): HeaderLocation {
  const isDate = memoizeParser(hasDateFormat);
  const isDateName = memoizeParser(isDateHeader);
  const candidates = grids
    .flatMap((grid, gridIndex) => {
      const rows = grid.map(cells => cells.slice(0, MAX_IMPORT_COLUMNS));
      return rows.map((cells, rowIndex) => ({ gridIndex, rowIndex, cells, rows }));
    })
    .filter(({ cells }) => cells.filter(cell => cell.trim()).length >= 2 && !cells.some(isDate))
    .sort((left, right) => left.rowIndex - right.rowIndex || right.cells.length - left.cells.length);

  /** Empty rows and a row of units can lie between the two. */
  function precedesFirstDate({ rows, rowIndex }: (typeof candidates)[number]): boolean {
    const nextRow = rows.slice(rowIndex + 1).find(row => !row.every(cell => UNIT_PATTERN.test(cell.trim())));
    return !rows[rowIndex - 1]?.some(isDate) && nextRow?.some(isDate) === true;
  }

  const header =
    candidates.find(({ cells, rows, rowIndex }) =>
      cells.some((cell, index) => isDateName(cell) && rows.slice(rowIndex + 1).some(row => isDate(row[index] ?? ''))),
    ) ??
    candidates.find(precedesFirstDate) ??
    candidates.find(({ cells }) => cells.some(isDateName));
  if (!header) {
    throw new ImportRefusedError(
      'Firn found no date column. The file needs a row of column names, such as Date, Symptom and Severity, above the data.',
    );
  }
  return { gridIndex: header.gridIndex, rowIndex: header.rowIndex };
}
