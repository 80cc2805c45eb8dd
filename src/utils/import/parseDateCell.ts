import moment from 'moment';

import { addDays, isLocalDate } from '../date/localDate';
import type { LocalDate } from '../date/types';
import { toKeyword } from './cellText';
import type { DateOrder } from './types';

const TRAILING_TIME = /(?:T|,?\s(?:at\s|klo?\.?\s)?)(\d{1,2}:\d{2}.*)$/i;
const DOTTED_TIME_AFTER_YEAR = /^(.*\d{4})\s(?:klo?\.?\s)?(\d{1,2}(?:\.\d{2}){1,2})$/;
const SERIAL_DATE = /^([2-7]\d{4})([.,]\d+)?$/;
const MONTH_NAMES = moment
  .localeData('en')
  .months()
  .map(name => name.toLowerCase());
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
/** Day 0 of spreadsheet serial dates. */
const SERIAL_EPOCH = '1899-12-30';

/** Splits `2026-03-01 08:30` into its date and its time, which is empty if `cell` has none. */
export function splitDateCell(cell: string): [dateText: string, timeText: string] {
  const match = TRAILING_TIME.exec(cell);
  if (match) return [cell.slice(0, match.index), match[1] ?? ''];
  const [, dateText = cell, timeText = ''] = DOTTED_TIME_AFTER_YEAR.exec(cell) ?? SERIAL_DATE.exec(cell) ?? [];
  return [dateText, timeText];
}

export function isSerialDate(dateText: string): boolean {
  return SERIAL_DATE.test(dateText.trim());
}

function getMomentFormat([first = '', second = '', third = '']: string[], dateOrder: DateOrder): string {
  const isMonthName = (part: string): boolean => part >= 'a';
  if (first.length === 4) return isMonthName(second) ? 'YYYY MMMM DD' : 'YYYY MM DD';
  const year = third.length === 2 ? 'YY' : 'YYYY';
  if (isMonthName(first)) return `MMMM DD ${year}`;
  if (isMonthName(second)) return `DD MMMM ${year}`;
  if (dateOrder === 'year-first') return 'YY MM DD';
  return dateOrder === 'day-first' ? `DD MM ${year}` : `MM DD ${year}`;
}

/** Parses an ISO, numeric, English or serial date. `dateOrder` applies only to a numeric date not led by a four-digit year. */
export function parseDateText(dateText: string, dateOrder: DateOrder): LocalDate | null {
  const keyword = toKeyword(dateText);
  if (isSerialDate(keyword)) return addDays(SERIAL_EPOCH, parseInt(keyword, 10));
  // Any other non-ASCII word, such as a marker of the afternoon, would be dropped without notice.
  if (/[^ -~–年月日]/.test(keyword)) return null;
  const parts = keyword
    .replace(WEEKDAY_PREFIX, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .match(/\d+|[a-z]+/g)
    ?.map(part => MONTH_NAMES.find(name => part.length >= 3 && name.startsWith(part)) ?? part.padStart(2, '0'));
  if (parts?.length !== 3) return null;
  const date = moment.utc(parts.join(' '), getMomentFormat(parts, dateOrder), 'en', true).format('YYYY-MM-DD');
  return isLocalDate(date) ? date : null;
}

export function isDateCell(cell: string): boolean {
  const [dateText] = splitDateCell(cell);
  return (parseDateText(dateText, 'day-first') ?? parseDateText(dateText, 'month-first')) !== null;
}
