import { toDayNumber } from '../../date/localDate';
import type { LocalDate } from '../../date/types';
import { cleanText, memoizeParser } from '../cellText';
import { DATE_ORDERS, type DateOrder } from './dateFormats';
import { isOrderDependent, parseDateText, splitDateCell } from './parseDateCell';

/** A date of the file, with the day that it is in each order in which it exists. */
export interface DateExample {
  text: string;
  lineNumber: number;
  readings: { order: DateOrder; date: LocalDate }[];
}

export interface DateOrderInference {
  /** Null if the file cannot tell. */
  order: DateOrder | null;
  example: DateExample;
}

interface DateOrderSurvey {
  addCell(cell: string, lineNumber: number): void;
  /** Returns null if no date depends on the order. */
  inferOrder(): DateOrderInference | null;
}

/** Of the distinct dates that exist in one order. */
interface OrderStatistics {
  dateCount: number;
  firstDay: number;
  lastDay: number;
}

function countDistinctDates({ readings }: DateExample): number {
  return new Set(readings.map(({ date }) => date)).size;
}

export function createDateOrderSurvey(today: LocalDate): DateOrderSurvey {
  const createStatistics = (): OrderStatistics => ({ dateCount: 0, firstDay: Infinity, lastDay: -Infinity });
  const statistics: Record<DateOrder, OrderStatistics> = {
    'day-first': createStatistics(),
    'month-first': createStatistics(),
    'year-first': createStatistics(),
  };
  const unambiguousOrders = new Set<DateOrder>();
  let hasSwappableDate = false;
  let example: DateExample | undefined;
  let currentLineNumber = 0;

  const addDateText = memoizeParser(text => {
    if (!isOrderDependent(text)) return null;
    const dates = DATE_ORDERS.map(order => parseDateText(text, order));
    const readings = DATE_ORDERS.flatMap((order, index) => (dates[index] ? { order, date: dates[index] } : []));
    for (const { order, date } of readings) {
      const { dateCount, firstDay, lastDay } = statistics[order];
      const day = toDayNumber(date);
      statistics[order] = {
        dateCount: dateCount + 1,
        firstDay: Math.min(firstDay, day),
        lastDay: Math.max(lastDay, day),
      };
    }
    const [dayFirstDate, monthFirstDate] = dates;
    if (!dayFirstDate !== !monthFirstDate) unambiguousOrders.add(dayFirstDate ? 'day-first' : 'month-first');
    else hasSwappableDate ||= dayFirstDate !== monthFirstDate;
    const candidate = { text: cleanText(text), lineNumber: currentLineNumber, readings };
    if (countDistinctDates(candidate) > (example ? countDistinctDates(example) : 0)) example = candidate;
    return null;
  });

  /** Almost every `26-01-05` also exists with the year last, so existence cannot decide this. */
  function mayBeYearFirst(other: OrderStatistics, exampleText: string): boolean {
    const { dateCount, firstDay, lastDay } = statistics['year-first'];
    if (dateCount * 2 <= other.dateCount) return false;
    if (dateCount > other.dateCount || lastDay - firstDay < other.lastDay - other.firstDay) return true;
    const isPossible = dateCount === other.dateCount && lastDay <= toDayNumber(today);
    return isPossible && (exampleText.includes('-') || lastDay > other.lastDay);
  }

  return {
    addCell(cell, lineNumber) {
      currentLineNumber = lineNumber;
      // A leading four-digit year settles the order of that cell.
      if (!/^\d{4}/.test(cell)) addDateText(splitDateCell(cell)[0]);
    },
    inferOrder() {
      if (!example) return null;
      const [order = 'day-first'] = unambiguousOrders;
      const isAmbiguous =
        (unambiguousOrders.size !== 1 && hasSwappableDate) || mayBeYearFirst(statistics[order], example.text);
      return { order: isAmbiguous ? null : order, example };
    },
  };
}
