import { toDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
import type { ValueTicks } from './types';

/** Charts with equal values here and an equal range share one time axis. */
export interface HorizontalLayout {
  width: number;
  fontSize: number;
}

export interface ChartLayout extends HorizontalLayout {
  /** Includes the time axis. */
  height: number;
  hasTimeAxis: boolean;
}

/** Each day is a band of `dayWidth`. A point lies at its centre and a step covers all of it. */
export interface TimeScale {
  firstDay: number;
  lastDay: number;
  dayWidth: number;
  getX(dayNumber: number): number;
  /** Returns the day at `x`, clamped to the range. */
  getDayNumber(x: number): number;
}

const RIGHT_PADDING = 4;

function getLeftPadding(fontSize: number): number {
  return Math.round(fontSize * 2.5);
}

export function estimateTextWidth(characterCount: number, fontSize: number): number {
  return characterCount * fontSize * 0.56;
}

export function getTimeAxisHeight(fontSize: number): number {
  return Math.round(fontSize * 1.4);
}

export function getPlotPadding({
  fontSize,
  hasTimeAxis,
}: Pick<ChartLayout, 'fontSize' | 'hasTimeAxis'>): Record<'top' | 'right' | 'bottom' | 'left', number> {
  const top = Math.round(fontSize * 0.6);
  const bottom = top + (hasTimeAxis ? getTimeAxisHeight(fontSize) : 0);
  return { top, right: RIGHT_PADDING, bottom, left: getLeftPadding(fontSize) };
}

export function createTimeScale(range: DateRange, { width, fontSize }: HorizontalLayout): TimeScale {
  const firstDay = toDayNumber(range.startDate);
  const lastDay = toDayNumber(range.endDate);
  const left = getLeftPadding(fontSize);
  const dayWidth = (width - left - RIGHT_PADDING) / (lastDay - firstDay + 1);
  return {
    firstDay,
    lastDay,
    dayWidth,
    getX: dayNumber => left + (dayNumber - firstDay + 0.5) * dayWidth,
    getDayNumber: x => Math.min(Math.max(firstDay + Math.floor((x - left) / dayWidth), firstDay), lastDay),
  };
}

/** Returns the function that maps a value to its y coordinate. */
export function createValueScale([minValue, , maxValue]: ValueTicks, layout: ChartLayout): (value: number) => number {
  const { top, bottom } = getPlotPadding(layout);
  const unitHeight = (layout.height - top - bottom) / (maxValue - minValue);
  return value => top + (maxValue - value) * unitHeight;
}
