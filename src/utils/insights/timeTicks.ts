import moment from 'moment';

import type { DateFormatter } from '../date/dateFormatter';
import { countDays } from '../date/dateRange';
import { fromDayNumber, MS_PER_DAY } from '../date/localDate';
import type { DateRange, LocalDate } from '../date/types';
import { createTimeScale, estimateTextWidth, type HorizontalLayout } from './chartLayout';

const DAYS_PER_UNIT = { day: 1, month: 30, year: 365 };

interface TickInterval {
  unit: keyof typeof DAYS_PER_UNIT;
  count: number;
}

const LONGEST_INTERVAL: TickInterval = { unit: 'year', count: 50 };

const TICK_INTERVALS = [
  ...[1, 2, 7, 14].map((count): TickInterval => ({ unit: 'day', count })),
  ...[1, 2, 3, 4, 6].map((count): TickInterval => ({ unit: 'month', count })),
  ...[1, 2, 3, 5, 10, 20].map((count): TickInterval => ({ unit: 'year', count })),
];

/** In a longer range the labels name the year. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 200;

export interface TimeTick {
  dayNumber: number;
  label: string;
}

/** Returns ticks at the shortest calendar interval whose labels neither overlap nor leave the chart. */
export function listTimeTicks(range: DateRange, layout: HorizontalLayout, formatter: DateFormatter): TimeTick[] {
  const scale = createTimeScale(range, layout);
  const formatDate = countDays(range) > MAX_DAY_COUNT_WITHOUT_YEAR ? formatter.formatMonth : formatter.formatShortDate;
  const formatLabel = (date: LocalDate, unit: TickInterval['unit']): string =>
    unit === 'year' ? date.slice(0, 4) : formatDate(date);

  const dateLabelLength = formatDate('2000-09-30').length;
  const { unit, count } =
    TICK_INTERVALS.find(
      interval =>
        interval.count * DAYS_PER_UNIT[interval.unit] * scale.dayWidth >=
        estimateTextWidth(interval.unit === 'year' ? 6 : dateLabelLength + 1, layout.fontSize),
    ) ?? LONGEST_INTERVAL;

  const date = moment.utc(range.startDate);
  if (unit !== 'day') date.startOf('year');
  if (unit === 'year') date.subtract(date.year() % count, 'year');
  const ticks: TimeTick[] = [];
  for (; date.valueOf() / MS_PER_DAY <= scale.lastDay; date.add(count, unit)) {
    const dayNumber = date.valueOf() / MS_PER_DAY;
    if (dayNumber < scale.firstDay) continue;
    const label = formatLabel(fromDayNumber(dayNumber), unit);
    const labelEnd = scale.getX(dayNumber) + estimateTextWidth(label.length, layout.fontSize) / 2;
    if (labelEnd <= layout.width) ticks.push({ dayNumber, label });
  }
  return ticks;
}
