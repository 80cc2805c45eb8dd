import {
  ACTIVITY_LEVEL_NAMES,
  ACTIVITY_LEVELS,
  type ActivityLevel,
  type MonthlyActivity,
} from '../../logging/dayLog/types';
import { formatCount, joinDetails } from '../../text/format';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable, type TableColumn } from './table';

/** Returns `14 days of missed work or plans · 9 days mostly in bed`, without a count of 0. */
export function describeLimitedDays(months: readonly MonthlyActivity[]): string {
  const countLevel = (level: ActivityLevel): number =>
    months.reduce((total, month) => total + month.dayCounts[level], 0);
  const [missedCount, inBedCount] = [countLevel('missed-plans'), countLevel('in-bed')];
  return joinDetails([
    missedCount > 0 && `${formatCount(missedCount, 'day')} of missed work or plans`,
    inBedCount > 0 && `${formatCount(inBedCount, 'day')} mostly in bed`,
  ]);
}

export function buildActivityTable({ monthlyActivity, dateFormatter }: ReportContext): Markup | null {
  const table = buildTable<MonthlyActivity>(
    [
      { header: 'Month', width: 70, getCell: row => dateFormatter.formatMonth(row.month) },
      {
        header: 'Days answered',
        width: 92,
        isRightAligned: true,
        getCell: row => ACTIVITY_LEVELS.reduce((total, level) => total + row.dayCounts[level], 0),
      },
      ...ACTIVITY_LEVELS.map((level): TableColumn<MonthlyActivity> => ({
        header: ACTIVITY_LEVEL_NAMES[level],
        isRightAligned: true,
        getCell: row => row.dayCounts[level],
      })),
    ],
    monthlyActivity,
  );
  return table && markup`<p>Days with each answer to “What could you do?”</p>${table}`;
}
