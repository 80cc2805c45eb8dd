import moment from 'moment';

import { groupBy } from '../../collection/groupBy';
import { addDays, MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { foldText } from '../../text/foldText';
import { toAsciiDigits } from '../../text/toAsciiDigits';
import { MAX_KEYWORD_LENGTH, toKeyword } from '../cellText';
import { DATE_FORMATS, type DateFormat, type DateOrder } from './dateFormats';
import { MONTHS_BY_WORD, WEEKDAY_WORDS } from './dateNames';

const TRAILING_TIME = /(?:T|,?\s(?:(?:at|um|om|à|alle|a las)\s|klo?\.?\s)?)(\d{1,2}[:h]\d{2}.*)$/i;
const SHORT_TIME_AFTER_YEAR = /^(.*\d{4}),?\s(?:klo?\.?\s)?(\d{1,2}(?:\.\d{2}){1,2}|\d{1,2}\s?[ap]m)$/i;
const SERIAL_DATE = /^([2-7]\d{4})([.,]\d+)?$/;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = '1899-12-30';

/** Keyed by the layout of their digits and separators, so that a cell costs one call of moment, not one per format. */
const FORMATS_BY_SHAPE = groupBy(
  // Strict parsing accepts a leading zero only for the two-letter tokens.
  DATE_FORMATS.map(({ pattern, order }) => ({ pattern: pattern.replace(/\b[DM]\b/g, '$&$&'), order })),
  ({ pattern }) => pattern.replace('MMM', '@').replace(/[YMD]/g, '0'),
);

/** Splits `2026-03-01 08:30` into its date and its time, which is empty if `cell` has none. */
export function splitDateCell(cell: string): [dateText: string, timeText: string] {
  const text = cell.trim().slice(0, MAX_KEYWORD_LENGTH);
  const match = TRAILING_TIME.exec(text);
  if (match) return [text.slice(0, match.index), match[1] ?? ''];
  const parts = SHORT_TIME_AFTER_YEAR.exec(text) ?? SERIAL_DATE.exec(text);
  return [parts?.[1] ?? text, parts?.[2] ?? ''];
}

export function isSerialDate(dateText: string): boolean {
  return SERIAL_DATE.test(dateText);
}

/** Returns `1 Mar 2026` for `1st of March, 2026`, `1. März 2026` and `1 de marzo de 2026`. Other words remain. */
function normalizeDateText(foldedText: string): string {
  const text = foldedText
    .replace(/(\d)(?:st|nd|rd|th|er|ste|de|e|\.?[o°]|:[ae])(?![a-z])/, '$1')
    .replace(/\b(?:the|of|de[ln]?|d|le)\b\.?|[,()年月日]/g, ' ')
    .replace(/[a-z]+/g, word => ` ${MONTHS_BY_WORD.get(word.replace(/kuuta$/, 'kuu')) ?? word} `)
    .replace(/[‐–−_]/g, '-')
    .replaceAll('\\', '/');
  // Beside a month name a full stop abbreviates, and with a four-digit year too no separator can change the meaning.
  const spacing = !/[A-Z]/.test(text) ? / +/g : /\d{4}/.test(text) ? /[-/. ]+/g : /[. ]+/g;
  return text
    .replace(spacing, ' ')
    .replace(/ ?([-/.]) ?/g, '$1')
    .replace(/^[-. ]+|[-. ]+$/g, '');
}

interface FormatMatch {
  /** Normalized, with two digits in each day and month. */
  text: string;
  formats: readonly DateFormat[];
}

function findFormats(normalizedText: string): FormatMatch | undefined {
  const text = normalizedText.replace(/\b\d\b/g, '0$&');
  // One digit is never a year, so `March 3, 5` is no date.
  const formats = FORMATS_BY_SHAPE.get(text.replace(/[A-Z][a-z]{2}/, '@').replace(/\d/g, '0'))?.filter(({ pattern }) =>
    (pattern.startsWith('Y') ? /^\d\d/ : /\d\d$/).test(normalizedText),
  );
  return formats?.length ? { text, formats } : undefined;
}

function matchFormats(dateText: string): FormatMatch {
  const numericMatch = /^[-/.\d]+$/.test(dateText) && findFormats(dateText);
  if (numericMatch) return numericMatch;
  const foldedText = foldText(toKeyword(dateText));
  // A weekday is removed only as a second attempt, because `mar` is both March and a Tuesday.
  const removeWeekday = (pattern: RegExp): string =>
    foldedText.replace(pattern, word => (WEEKDAY_WORDS.has(word) ? '' : word));
  return (
    findFormats(normalizeDateText(foldedText)) ??
    findFormats(normalizeDateText(removeWeekday(/^[a-zþð]+/))) ??
    findFormats(normalizeDateText(removeWeekday(/\b[a-z]+(?=\.?\)?$)/))) ?? { text: foldedText, formats: [] }
  );
}

/** Parses a serial date or one of DATE_FORMATS. `dateOrder` applies only where formats of several orders match. */
export function parseDateText(dateText: string, dateOrder: DateOrder): LocalDate | null {
  if (isSerialDate(dateText)) return addDays(SERIAL_EPOCH, parseInt(dateText, 10));
  const { text, formats } = matchFormats(dateText);
  const format = formats.find(({ order }) => order === null || order === dateOrder);
  const parsedDate = format && moment.utc(text, format.pattern, 'en', true);
  const date = parsedDate?.isValid() ? parsedDate.toISOString().slice(0, 10) : '';
  return date >= MIN_LOCAL_DATE && date <= MAX_LOCAL_DATE ? date : null;
}

export function isOrderDependent(dateText: string): boolean {
  return matchFormats(dateText).formats.some(({ order }) => order !== null);
}

/** Returns whether `cell` is laid out as a date, whether or not that day exists. */
export function hasDateFormat(cell: string): boolean {
  if (cell.length < 5 || cell.length > MAX_KEYWORD_LENGTH / 2 || !/\d\d/.test(toAsciiDigits(cell))) return false;
  const [dateText] = splitDateCell(cell);
  return isSerialDate(dateText) || matchFormats(dateText).formats.length > 0;
}
