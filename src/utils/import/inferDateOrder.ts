import { quoteCell } from './cellText';
import { AmbiguousDateOrderError } from './importLimits';
import { splitDateCell } from './parseDateCell';
import type { DateOrder, ImportRow } from './types';

const ORDER_DEPENDENT_DATE = /^\D*(\d{1,2})[^\da-z]+(\d{1,2})[^\da-z]+(\d{2,4})/i;

/**
 * Returns the only order in which the dates of `rows` exist, or null if none depends on the order.
 * Throws AmbiguousDateOrderError if the file cannot tell.
 */
export function inferDateOrder(rows: readonly ImportRow[], dateIndex: number): DateOrder | null {
  const provenOrders = new Set<DateOrder>();
  const leadingParts = new Set<string>();
  const twoDigitYears = new Set<string>();
  let firstRow: ImportRow | undefined;
  let ambiguousRow: ImportRow | undefined;
  let previousCell = '';
  for (const row of rows) {
    const cell = row.cells[dateIndex] ?? '';
    if (cell === previousCell) continue;
    previousCell = cell;
    const [, firstText, secondText, year] = ORDER_DEPENDENT_DATE.exec(splitDateCell(cell)[0].normalize('NFKC')) ?? [];
    const [first, second] = [Number(firstText), Number(secondText)];
    if (!year || Math.max(first, second) > 31 || Math.min(first, second) > 12) continue;
    firstRow ??= row;
    leadingParts.add(`${first} ${second}`);
    if (year.length === 2) twoDigitYears.add(year);
    if (Math.max(first, second) > 12) provenOrders.add(first > 12 ? 'day-first' : 'month-first');
    else if (first !== second) ambiguousRow ??= row;
  }
  // In 26-03-01, 26-03-02 and so on, the last part varies more than a diary's years would.
  const mayBeYearFirst = twoDigitYears.size > leadingParts.size;
  const questionRow = mayBeYearFirst ? firstRow : provenOrders.size !== 1 && ambiguousRow;
  if (questionRow) {
    const example = quoteCell(questionRow.cells[dateIndex] ?? '');
    const choices = mayBeYearFirst ? 'the day, the month or the year' : 'the day or the month';
    throw new AmbiguousDateOrderError(
      `The date ${example} on line ${questionRow.lineNumber} can be read in more than one way. Does ${choices} come first?`,
    );
  }
  return [...provenOrders][0] ?? null;
}
