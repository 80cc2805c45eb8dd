import Papa from 'papaparse';

import { getHeaderName, HEADER_NAMES_BY_ROLE } from './columnRoles';
import { ImportRefusedError } from './importLimits';
import { isDateCell } from './parseDateCell';

const DELIMITERS = [',', ';', '\t'];
const SEARCHED_CHARACTER_COUNT = 100_000;
const SEARCHED_ROW_COUNT = 50;
const DATE_HEADER_NAMES: readonly string[] = HEADER_NAMES_BY_ROLE.date;

interface HeaderLocation {
  delimiter: string;
  rowIndex: number;
}

/**
 * Finds the header below any title rows, and with it the delimiter, which a title misleads papaparse about.
 * The header is the widest row that names a date column, or else the widest that directly precedes a row with a date.
 */
export function locateHeader(text: string): HeaderLocation {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const rows = Papa.parse<string[]>(text.slice(0, SEARCHED_CHARACTER_COUNT), {
      delimiter,
      newline: '\n',
      preview: SEARCHED_ROW_COUNT,
    }).data.map(cells => cells.filter(cell => cell.trim()));
    return rows.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      nextCells: rows[rowIndex + 1] ?? [],
      previousCells: rows[rowIndex - 1] ?? [],
    }));
  })
    .filter(({ cells }) => cells.length >= 2)
    .sort((left, right) => right.cells.length - left.cells.length || left.rowIndex - right.rowIndex);

  const header =
    candidates.find(
      ({ cells }) => cells.some(cell => DATE_HEADER_NAMES.includes(getHeaderName(cell))) && !cells.some(isDateCell),
    ) ??
    candidates.find(
      ({ cells, previousCells, nextCells }) =>
        ![...cells, ...previousCells].some(isDateCell) && nextCells.some(isDateCell),
    );
  if (!header) {
    throw new ImportRefusedError(
      'Firn found no date column. The file needs a row of column names, such as Date, Symptom and Severity, above the data.',
    );
  }
  return header;
}
