import { toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';

/** Charts with equal values here and an equal range share one time axis. */
export interface HorizontalLayout {
  width: number;
  fontSize: number;
}

/** Each day is a band of `dayWidth` between `left` and `right`. A point lies at its centre and a bar covers all of it. */
export interface TimeScale {
  firstDay: number;
  lastDay: number;
  left: number;
  right: number;
  dayWidth: number;
  getX(dayNumber: number): number;
  /** Returns the day at `x`, clamped to the range. */
  getDayNumber(x: number): number;
}

const RIGHT_PADDING = 4;

export function createTimeScale(range: DateRange, { width, fontSize }: HorizontalLayout): TimeScale {
  const firstDay = toDayNumber(range.startDate);
  const lastDay = toDayNumber(range.endDate);
  const left = Math.round(fontSize * 2);
  const right = width - RIGHT_PADDING;
  const dayWidth = (right - left) / (lastDay - firstDay + 1);
  return {
    firstDay,
    lastDay,
    left,
    right,
    dayWidth,
    getX: dayNumber => left + (dayNumber - firstDay + 0.5) * dayWidth,
    getDayNumber: x => Math.min(Math.max(firstDay + Math.floor((x - left) / dayWidth), firstDay), lastDay),
  };
}
