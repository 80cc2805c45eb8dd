import type { SymptomEntry } from '../../../utils/logging/entry/types';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, NEWEST_FIRST } from '../../database/timeColumns';
import { selectEntries } from './entryRepository';

/** Bounds the search in an imported journal, where no entry may have an organ. */
const MAX_SEARCHED_ENTRY_COUNT = 200;

/** Selects the id of the latest entry that matches `condition` and has an organ, which a watch entry can lack. */
export function selectLastCompleteEntryId(executor: SqlExecutor, condition: string): string {
  return `(SELECT id FROM (
      SELECT local_date, occurred_at, id FROM symptom_entry WHERE ${condition} AND ${excludeFutureDated(executor)}
      ORDER BY ${NEWEST_FIRST} LIMIT ${MAX_SEARCHED_ENTRY_COUNT}
    ) AS candidate
    WHERE EXISTS (SELECT 1 FROM entry_organ WHERE entry_id = candidate.id AND organ_id IS NOT NULL)
    ORDER BY ${NEWEST_FIRST} LIMIT 1)`;
}

/** Returns the latest entry in which `symptomId` was present and has an organ. */
export async function getLastCompleteEntry(executor: SqlExecutor, symptomId: string): Promise<SymptomEntry | null> {
  const entryId = selectLastCompleteEntryId(executor, 'symptom_id = ? AND severity > 0');
  return (await selectEntries(executor, `WHERE id = ${entryId}`, [symptomId]))[0] ?? null;
}
