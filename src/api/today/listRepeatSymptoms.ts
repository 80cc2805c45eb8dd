import { addDays } from '../../utils/date/localDate';
import { getToday } from '../../utils/date/recordTime';
import type { LocalDate } from '../../utils/date/types';
import { RECENT_SYMPTOM_COUNT } from '../../utils/logging/entry/symptomChoices';
import type { Symptom } from '../../utils/logging/entry/types';
import { preserveIndexes } from '../../utils/today/preserveIndexes';
import type { SqlExecutor } from '../database/Database';
import { getProperty, setProperty } from '../database/propertyRepository';
import { excludeFutureDated } from '../database/timeColumns';
import { getRecentSymptomClauses, symptomRepository } from '../logging/catalog/symptomRepository';
import { getSymptomOrder } from '../logging/entry/symptomOrder';

const SINGLE_ENTRY_PRIORITY_DAYS = 14;

/** Symptoms with a recent single entry are selected first, so that a day log of many symptoms displaces none of them. */
function selectRepeatSymptoms(executor: SqlExecutor, today: LocalDate): Promise<Symptom[]> {
  // SQLite stops at each limit, so it reads few entries, and runs the second part only if the first leaves room.
  return symptomRepository.selectRecords(
    executor,
    `WHERE id IN (
       SELECT DISTINCT id FROM (
         SELECT * FROM (
           SELECT DISTINCT symptom.id FROM symptom_entry AS entry INDEXED BY standalone_entry_by_time
           CROSS JOIN symptom ON symptom.id = symptom_id
           WHERE NOT is_hidden AND local_date >= ? AND day_log_id IS NULL AND ${excludeFutureDated(executor)}
           ORDER BY local_date DESC, occurred_at DESC, entry.id DESC LIMIT ${RECENT_SYMPTOM_COUNT})
         UNION ALL SELECT * FROM (SELECT symptom.id ${getRecentSymptomClauses(executor, RECENT_SYMPTOM_COUNT)})
       ) LIMIT ${RECENT_SYMPTOM_COUNT}
     ) ORDER BY ${getSymptomOrder('symptom.id')}`,
    [addDays(today, -SINGLE_ENTRY_PRIORITY_DAYS)],
  );
}

/** Returns the symptoms of "Log again". Each keeps the index that `saveRepeatOrder` last stored for it. */
export async function listRepeatSymptoms(executor: SqlExecutor, today: LocalDate): Promise<Symptom[]> {
  const symptoms = await selectRepeatSymptoms(executor, today);
  const previousIds = (await getProperty(executor, 'repeat-symptoms'))?.split(',') ?? [];
  const ids = preserveIndexes(
    symptoms.map(({ id }) => id),
    previousIds,
  );
  return symptoms.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

/** Call it before a write that can change the symptoms of "Log again". */
export async function saveRepeatOrder(transaction: SqlExecutor): Promise<void> {
  const symptoms = await listRepeatSymptoms(transaction, getToday(transaction.clock));
  await setProperty(transaction, 'repeat-symptoms', symptoms.map(({ id }) => id).join(','));
}
