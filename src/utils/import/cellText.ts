import { getNameKey } from '../text/names';
import { parseDecimal } from '../text/parseDecimal';

const MAX_QUOTED_LENGTH = 40;

/** A cell's value, or the user-facing reason why it has none. */
export type CellResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Returns `cell` in the form in which keywords, numbers and dates are matched. NFKC folds full-width characters. */
export function toKeyword(cell: string): string {
  return getNameKey(cell.normalize('NFKC'));
}

/** Returns `cell` as it is stored: trimmed, in form NFC, with plain spaces and without NUL padding. */
export function cleanText(cell: string): string {
  return cell && cell.normalize('NFC').replaceAll('\u00a0', ' ').replaceAll('\0', '').trim();
}

/** Parses a number with a decimal point or comma, or in a spreadsheet's scientific format. */
export function parseCellNumber(keyword: string): number | null {
  if (/^\d([.,]\d+)?e[+-]?\d+$/.test(keyword)) return Number(keyword.replace(',', '.'));
  return parseDecimal(keyword).value ?? null;
}

export function splitList(cell: string): string[] {
  return cell
    .split(/[;,|\n]/)
    .map(cleanText)
    .filter(Boolean);
}

/** Returns `cell` shortened and in quotation marks, for a message. */
export function quoteCell(cell: string): string {
  const text = cleanText(cell);
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Caches `parseCell` by cell text. A diary repeats a few thousand dates, names and ratings across all its rows. */
export function memoizeParser<Result>(parseCell: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return cell => {
    let result = results.get(cell);
    if (result === undefined) results.set(cell, (result = parseCell(cell)));
    return result;
  };
}
