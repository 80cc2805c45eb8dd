import { describeDay, isContinuous } from './chartValues';
import type { ChartDefinition, DaySpan } from './types';

const MAX_ROWS_PER_PAGE = 31;

function listRuns(chart: ChartDefinition, firstDay: number, lastDay: number): DaySpan[] {
  const runs: DaySpan[] = [];
  let laterText = '';
  for (let dayNumber = lastDay; dayNumber >= firstDay; dayNumber--) {
    const text = describeDay(chart, dayNumber);
    if (text !== '' && text === laterText) (runs.at(-1) as DaySpan).firstDay = dayNumber;
    else if (text !== '') runs.push({ firstDay: dayNumber, lastDay: dayNumber });
    laterText = text;
  }
  return runs;
}

/** Returns the table rows of `chart`, newest first: one per day, or for a dose one per run of equal days. */
export function listValueRows(chart: ChartDefinition): DaySpan[] {
  const dayNumbers = [...new Set(chart.cursorStops.map(day => day.dayNumber))];
  if (isContinuous(chart)) return listRuns(chart, dayNumbers[0] ?? Infinity, dayNumbers.at(-1) ?? -Infinity);
  return dayNumbers.reverse().map(dayNumber => ({ firstDay: dayNumber, lastDay: dayNumber }));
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
