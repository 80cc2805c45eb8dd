import { quoteCell } from './cellText';
import { AmbiguousDateOrderError } from './importLimits';
import { splitDateCell } from './parseDateCell';
import type { DateOrder, ImportRow } from './types';

const DAY_AND_MONTH_BEFORE_YEAR = /^\D*(\d{1,2})[^\da-z]+(\d{1,2})[^\da-z:]+\d{2}/i;

/** Returns the only order in which the dates of `rows` exist. Throws AmbiguousDateOrderError if the file cannot tell. */
export function inferDateOrder(rows: readonly ImportRow[], dateIndex: number): DateOrder {
  const provenOrders = new Set<DateOrder>();
  let ambiguousRow: ImportRow | undefined;
  let previousCell = '';
  for (const row of rows) {
    const cell = row.cells[dateIndex] ?? '';
    if (cell === previousCell) continue;
    previousCell = cell;
    const match = DAY_AND_MONTH_BEFORE_YEAR.exec(splitDateCell(cell)[0].normalize('NFKC'));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    if (first > 12 !== second > 12) provenOrders.add(first > 12 ? 'day-first' : 'month-first');
    else if (first !== second && first <= 12) ambiguousRow ??= row;
  }
  if (ambiguousRow && provenOrders.size !== 1) {
    const example = quoteCell(ambiguousRow.cells[dateIndex] ?? '');
    throw new AmbiguousDateOrderError(
      `The date ${example} on line ${ambiguousRow.lineNumber} can be read two ways. Does the day or the month come first?`,
    );
  }
  return [...provenOrders][0] ?? 'day-first';
}
