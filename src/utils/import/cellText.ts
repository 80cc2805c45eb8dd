import { getNameKey } from '../text/names';
import { parseDecimal } from '../text/parseDecimal';
import { toAsciiDigits } from '../text/toAsciiDigits';

const MAX_QUOTED_LENGTH = 40;
/** Longer text is no date, time, number, name or header, so no pattern needs to scan more of it. */
export const MAX_KEYWORD_LENGTH = 200;
const MAX_CACHE_SIZE = 10_000;

/** A cell's value, or the user-facing reason why it has none. */
export type CellResult<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

/** Returns `cell` in the form in which keywords, numbers and dates are matched. NFKC folds full-width characters. */
export function toKeyword(cell: string): string {
  return getNameKey(toAsciiDigits(cell.trim().slice(0, MAX_KEYWORD_LENGTH).normalize('NFKC').replaceAll('\0', '')));
}

/** Returns whether `cell` is empty or holds a placeholder for no value. */
export function isBlankCell(cell: string): boolean {
  return cell === '' || /^(?:[-–—]*|#?n\/?a|null)$/i.test(cell.trim());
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

export function splitList(cell: string, maxItemCount: number): string[] {
  return cell
    .split(/[;,|\n]+/, maxItemCount)
    .map(cleanText)
    .filter(Boolean);
}

/** Returns `cell` shortened and in quotation marks, for a message. */
export function quoteCell(cell: string): string {
  const text = cleanText(cell.trim().slice(0, MAX_KEYWORD_LENGTH));
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Caches `parseCell` by cell text, within a fixed size. A diary repeats a few thousand dates, names and ratings. */
export function memoizeParser<Result>(parseCell: (cell: string) => Result): (cell: string) => Result {
  const results = new Map<string, Result>();
  return cell => {
    if (cell.length > MAX_KEYWORD_LENGTH) return parseCell(cell);
    let result = results.get(cell);
    if (result === undefined) {
      // Evicting would turn a column of distinct cells into long-lived garbage.
      if (results.size === MAX_CACHE_SIZE) return parseCell(cell);
      // An engine can store a substring as a reference to its parent. A copy does not retain the file's chunk.
      const copy = ` ${cell}`.slice(1);
      results.set(copy, (result = parseCell(copy)));
    }
    return result;
  };
}
