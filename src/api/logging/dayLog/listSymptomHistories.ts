import { addDays } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import type { SymptomHistory } from '../../../utils/logging/dayLog/dayLogRows';
import type { OrganId } from '../../../utils/logging/entry/organs';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated } from '../../database/timeColumns';
import { symptomRepository } from '../catalog/symptomRepository';
import { selectLastCompleteEntryId } from '../entry/lastCompleteEntry';
import { getSymptomOrder } from '../entry/symptomOrder';
import { LOGGED_DAY_TABLES } from '../loggedDays';

const RECENT_LOGGED_DAY_COUNT = 14;
/** Someone who fills in a missed day expects the symptoms that they have logged since. */
const LATER_DAY_COUNT = 7;

interface SymptomHistoryRow {
  id: string;
  is_recent: number;
  last_date: LocalDate | null;
  last_severity: number;
  last_log_date: LocalDate | null;
  organ_ids: string | null;
}

/** Returns the first of the latest logged days before `date`, or `date` if there is none. */
async function getRecentStartDate(executor: SqlExecutor, date: LocalDate): Promise<LocalDate> {
  const latestDays = `ORDER BY local_date DESC LIMIT ${RECENT_LOGGED_DAY_COUNT}`;
  const selects = LOGGED_DAY_TABLES.map(
    ({ name }) => `SELECT * FROM (SELECT DISTINCT local_date FROM ${name} WHERE local_date < ? ${latestDays})`,
  );
  const row = await executor.queryRow<{ start_date: LocalDate | null }>(
    `SELECT min(local_date) AS start_date FROM (${selects.join(' UNION ')} ${latestDays})`,
    selects.map(() => date),
  );
  return row?.start_date ?? date;
}

/** Returns the history of every symptom as of `date`. Those that have an entry come first, in `getSymptomOrder`. */
export async function listSymptomHistories(executor: SqlExecutor, date: LocalDate): Promise<SymptomHistory[]> {
  const ownEntries = `FROM symptom_entry WHERE symptom_id = symptom.id AND ${excludeFutureDated(executor)}`;
  const lastDate = `(SELECT local_date ${ownEntries} AND local_date < log_date ORDER BY local_date DESC LIMIT 1)`;
  const selectLastEntry = (endDate: string): string =>
    selectLastCompleteEntryId(executor, `symptom_id = symptom.id AND local_date <= ${endDate}`);
  const rows = await executor.queryRows<SymptomHistoryRow>(
    `SELECT id,
       EXISTS (SELECT 1 ${ownEntries} AND local_date BETWEEN start_date AND end_date AND severity > 0) AS is_recent,
       ${lastDate} AS last_date,
       (SELECT max(severity) ${ownEntries} AND local_date = ${lastDate}) AS last_severity,
       (SELECT local_date ${ownEntries} AND local_date >= start_date AND local_date < log_date
         AND day_log_id IS NOT NULL ORDER BY local_date DESC LIMIT 1) AS last_log_date,
       (SELECT group_concat(organ_id) FROM entry_organ
         WHERE entry_id = ifnull(${selectLastEntry('log_date')}, ${selectLastEntry('end_date')})) AS organ_ids
     FROM symptom, (SELECT ? AS log_date, ? AS start_date, ? AS end_date)
     ORDER BY ${getSymptomOrder('symptom.id')}`,
    [date, await getRecentStartDate(executor, date), addDays(date, LATER_DAY_COUNT)],
  );
  const symptomsById = new Map((await symptomRepository.listItems(executor)).map(symptom => [symptom.id, symptom]));
  return rows.flatMap(row => {
    const symptom = symptomsById.get(row.id);
    if (!symptom) return [];
    return {
      symptom,
      isRecent: row.is_recent === 1,
      lastRating: row.last_date === null ? null : { date: row.last_date, severity: row.last_severity },
      lastLogDate: row.last_log_date,
      lastOrganIds: (row.organ_ids?.split(',') ?? []) as OrganId[],
    };
  });
}
