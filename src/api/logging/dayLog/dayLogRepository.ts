import type { DateRange } from '../../../utils/date/types';
import {
  ACTIVITY_LEVELS,
  type ActivityLevel,
  type DayLog,
  type MonthlyActivity,
} from '../../../utils/logging/dayLog/types';
import type { NamedSymptomEntry } from '../../../utils/logging/entry/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import {
  bindRange,
  fromTimeColumns,
  matchTimedRange,
  type TimeColumns,
  toTimeColumns,
} from '../../database/timeColumns';
import { selectEntries } from '../entry/entryRepository';
import { getSymptomOrder } from '../entry/symptomOrder';

type DayLogRow = TimeColumns & {
  id: string;
  activity_level: ActivityLevel | null;
  sleep_quality: number | null;
  notes: string;
};

export const dayLogRepository = createRecordRepository<DayLog, DayLogRow>({
  table: 'day_log',
  toRow: ({ id, time, activityLevel, sleepQuality, notes }) => ({
    id,
    ...toTimeColumns(time),
    activity_level: activityLevel,
    sleep_quality: sleepQuality,
    notes,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    activityLevel: row.activity_level,
    sleepQuality: row.sleep_quality,
    notes: row.notes,
  }),
});

/** Returns the entries of the logs `dayLogIds`, in the order of the form's rows. */
export function listDayLogEntries(executor: SqlExecutor, dayLogIds: readonly string[]): Promise<NamedSymptomEntry[]> {
  return selectEntries(
    executor,
    `WHERE day_log_id IN (SELECT value FROM json_each(?)) ORDER BY ${getSymptomOrder('entry.symptom_id')}, id`,
    [JSON.stringify(dayLogIds)],
  );
}

/** Counts the days of `range` at each activity level, oldest month first. A month without an answer is absent. */
export async function countActivityByMonth(executor: SqlExecutor, range: DateRange): Promise<MonthlyActivity[]> {
  const rows = await executor.queryRows<{ month: string } & MonthlyActivity['dayCounts']>(
    `SELECT substr(local_date, 1, 8) || '01' AS month,
       ${ACTIVITY_LEVELS.map(level => `sum(activity_level = '${level}') AS "${level}"`).join(', ')}
     FROM day_log WHERE ${matchTimedRange(executor)} AND activity_level IS NOT NULL
     GROUP BY month ORDER BY month`,
    bindRange(range),
  );
  return rows.map(({ month, ...dayCounts }) => ({ month, dayCounts }));
}
