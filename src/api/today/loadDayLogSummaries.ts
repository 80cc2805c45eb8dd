import { groupBy } from '../../utils/collection/groupBy';
import { addDays } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import { getDayLogId } from '../../utils/logging/dayLog/dayLogIds';
import { summarizeDayLog } from '../../utils/logging/dayLog/summarizeDayLog';
import type { DayLog } from '../../utils/logging/dayLog/types';
import type { NamedSymptomEntry } from '../../utils/logging/entry/types';
import type { SqlExecutor } from '../database/Database';
import { getSymptomOrder } from '../logging/entry/symptomOrder';

type Rating = Pick<NamedSymptomEntry, 'symptomName' | 'severity' | 'mmrc'>;

/** A log without ratings has one row, whose `symptomName` is null. */
type RatingRow = Pick<DayLog, 'activityLevel' | 'sleepQuality'> & { date: LocalDate } & (
    Rating | { symptomName: null }
  );

/** Returns the values of the day logs of `today` and the day before, by date. */
export async function loadDayLogSummaries(executor: SqlExecutor, today: LocalDate): Promise<Record<LocalDate, string>> {
  const rows = await executor.queryRows<RatingRow>(
    `SELECT log.local_date AS date, activity_level AS activityLevel, log.sleep_quality AS sleepQuality,
       (SELECT name FROM symptom WHERE id = symptom_id) AS symptomName, severity, mmrc
     FROM day_log AS log LEFT JOIN symptom_entry AS entry ON day_log_id = log.id
     WHERE log.id IN (?, ?) ORDER BY ${getSymptomOrder('entry.symptom_id')}, entry.id`,
    [today, addDays(today, -1)].map(getDayLogId),
  );
  const summaries: Record<LocalDate, string> = {};
  groupBy(rows, row => row.date).forEach((logRows, date) => {
    summaries[date] = summarizeDayLog(
      logRows[0],
      logRows.filter(row => row.symptomName !== null),
    );
  });
  return summaries;
}
