import Papa from 'papaparse';

import { isDateHeader } from './columnRoles';
import { ImportRefusedError } from './importLimits';
import { isDateCell } from './parseDateCell';

const DELIMITERS = [',', ';', '\t'];
const SEARCHED_CHARACTER_COUNT = 100_000;
const SEARCHED_ROW_COUNT = 50;

interface HeaderLocation {
  delimiter: string;
  rowIndex: number;
}

interface HeaderCandidate extends HeaderLocation {
  cells: string[];
  rows: string[][];
}

function hasDatesBelowDateHeader({ cells, rows, rowIndex }: HeaderCandidate): boolean {
  return cells.some(
    (cell, index) => isDateHeader(cell) && rows.slice(rowIndex + 1).some(row => isDateCell(row[index] ?? '')),
  );
}

function precedesFirstDate({ rows, rowIndex }: HeaderCandidate): boolean {
  return !rows[rowIndex - 1]?.some(isDateCell) && rows[rowIndex + 1]?.some(isDateCell) === true;
}

/** Finds the header below any title rows, and with it the delimiter, which a title misleads papaparse about. */
export function locateHeader(text: string): HeaderLocation {
  const searchedText = text.slice(0, SEARCHED_CHARACTER_COUNT);
  const candidates = DELIMITERS.flatMap((delimiter): HeaderCandidate[] => {
    const rows = Papa.parse<string[]>(searchedText, { delimiter, newline: '\n', preview: SEARCHED_ROW_COUNT }).data;
    return rows.map((cells, rowIndex) => ({ delimiter, rowIndex, cells, rows }));
  })
    .filter(({ cells }) => cells.filter(cell => cell.trim()).length >= 2 && !cells.some(isDateCell))
    .sort((left, right) => left.rowIndex - right.rowIndex || right.cells.length - left.cells.length);

  const header =
    candidates.find(hasDatesBelowDateHeader) ??
    candidates.find(precedesFirstDate) ??
    candidates.find(({ cells }) => cells.some(isDateHeader));
  if (!header) {
    throw new ImportRefusedError(
      'Firn found no date column. The file needs a row of column names, such as Date, Symptom and Severity, above the data.',
    );
  }
  return header;
}
