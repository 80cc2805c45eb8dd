import { addDays } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import { RECENT_SYMPTOM_COUNT } from '../../utils/logging/entry/symptomChoices';
import type { Symptom } from '../../utils/logging/entry/types';
import type { SqlExecutor } from '../database/Database';
import { excludeFutureDated } from '../database/timeColumns';
import { listRecentSymptoms, symptomRepository } from '../logging/catalog/symptomRepository';
import { getSymptomOrder } from '../logging/entry/symptomOrder';

const SINGLE_ENTRY_PRIORITY_DAYS = 14;

/**
 * Returns the symptoms of "Log again", in an order that logging one of them does not change. Those with a recent single
 * entry are selected first, so that a day log of many symptoms displaces none of them.
 */
export async function listRepeatSymptoms(executor: SqlExecutor, today: LocalDate): Promise<Symptom[]> {
  const singlyLogged = await executor.queryRows<{ id: string }>(
    `SELECT symptom.id FROM symptom CROSS JOIN symptom_entry ON symptom_id = symptom.id
     WHERE NOT is_hidden AND local_date >= ? AND day_log_id IS NULL AND ${excludeFutureDated(executor)}
     GROUP BY symptom.id ORDER BY max(occurred_at) DESC, max(symptom_entry.id) DESC`,
    [addDays(today, -SINGLE_ENTRY_PRIORITY_DAYS)],
  );
  const candidates = [...singlyLogged, ...(await listRecentSymptoms(executor, RECENT_SYMPTOM_COUNT))];
  const ids = [...new Set(candidates.map(({ id }) => id))].slice(0, RECENT_SYMPTOM_COUNT);
  return symptomRepository.selectRecords(
    executor,
    `WHERE id IN (SELECT value FROM json_each(?)) ORDER BY ${getSymptomOrder('symptom.id')}`,
    [JSON.stringify(ids)],
  );
}
