import { addDays } from '../../utils/date/localDate';
import { getToday } from '../../utils/date/recordTime';
import type { LocalDate } from '../../utils/date/types';
import { RECENT_SYMPTOM_COUNT } from '../../utils/logging/entry/symptomChoices';
import type { Symptom } from '../../utils/logging/entry/types';
import { preserveIndexes } from '../../utils/today/preserveIndexes';
import type { SqlExecutor } from '../database/Database';
import { getProperty, setProperty } from '../database/propertyRepository';
import { excludeFutureDated } from '../database/timeColumns';
import { listRecentSymptoms, symptomRepository } from '../logging/catalog/symptomRepository';
import { getSymptomOrder } from '../logging/entry/symptomOrder';

const SINGLE_ENTRY_PRIORITY_DAYS = 14;

/** Symptoms with a recent single entry are selected first, so that a day log of many symptoms displaces none of them. */
async function selectRepeatSymptoms(executor: SqlExecutor, today: LocalDate): Promise<Symptom[]> {
  const singleEntrySymptoms = await executor.queryRows<{ id: string }>(
    `SELECT symptom.id FROM symptom CROSS JOIN symptom_entry ON symptom_id = symptom.id
     WHERE NOT is_hidden AND local_date >= ? AND day_log_id IS NULL AND ${excludeFutureDated(executor)}
     GROUP BY symptom.id ORDER BY max(occurred_at) DESC, max(symptom_entry.id) DESC`,
    [addDays(today, -SINGLE_ENTRY_PRIORITY_DAYS)],
  );
  const candidates = [...singleEntrySymptoms, ...(await listRecentSymptoms(executor, RECENT_SYMPTOM_COUNT))];
  const ids = [...new Set(candidates.map(({ id }) => id))].slice(0, RECENT_SYMPTOM_COUNT);
  return symptomRepository.selectRecords(
    executor,
    `WHERE id IN (SELECT value FROM json_each(?)) ORDER BY ${getSymptomOrder('symptom.id')}`,
    [JSON.stringify(ids)],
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
