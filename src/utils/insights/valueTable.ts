import { fromDayNumber } from '../date/localDate';
import type { DateRange } from '../date/types';
import { describeDay, isStepChart } from './chartValues';
import { splitSegments } from './points';
import type { ChartDefinition } from './types';

const MAX_ROWS_PER_PAGE = 31;

/** Day numbers, both included. */
export interface DaySpan {
  firstDay: number;
  lastDay: number;
}

export function toDateRange({ firstDay, lastDay }: DaySpan): DateRange {
  return { startDate: fromDayNumber(firstDay), endDate: fromDayNumber(lastDay) };
}

/** Returns the table rows of `chart`, newest first: one per day, or for a step chart one per run of equal days. */
export function listValueRows(chart: ChartDefinition): DaySpan[] {
  const dayNumbers = new Set(chart.series.flatMap(series => series.points.map(point => point.dayNumber)));
  const shouldMergeRuns = isStepChart(chart);
  const days = [...dayNumbers]
    .sort((left, right) => right - left)
    .map(dayNumber => ({ dayNumber, runKey: shouldMergeRuns ? describeDay(chart, dayNumber) : dayNumber }));
  return splitSegments(
    days,
    (later, earlier) => later.runKey !== earlier.runKey || later.dayNumber !== earlier.dayNumber + 1,
  ).map(run => ({ firstDay: run[0].dayNumber - run.length + 1, lastDay: run[0].dayNumber }));
}

/** Divides the days of `rows` into adjacent pages, newest first, on each of which at most 31 rows start per table. */
export function listValuePages(rows: readonly DaySpan[]): DaySpan[] {
  const startDays = [...new Set(rows.map(row => row.firstDay))].sort((left, right) => right - left);
  const pageStartDays = startDays.filter(
    (_day, index) => (index + 1) % MAX_ROWS_PER_PAGE === 0 || index === startDays.length - 1,
  );
  const endDay = rows.reduce((latestDay, row) => Math.max(latestDay, row.lastDay), -Infinity) + 1;
  return pageStartDays.map((firstDay, index) => ({ firstDay, lastDay: (pageStartDays[index - 1] ?? endDay) - 1 }));
}
