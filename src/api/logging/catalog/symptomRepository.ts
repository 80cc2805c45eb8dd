import { DEPRECATED_SYMPTOM_IDS } from '../../../utils/logging/catalog/builtInSymptoms';
import type { Symptom } from '../../../utils/logging/entry/types';
import {
  type CatalogRow,
  createCatalogRepository,
  fromCatalogRow,
  toCatalogRow,
} from '../../database/catalogRepository';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, NEWEST_FIRST } from '../../database/timeColumns';
import { getSymptomOrder } from '../entry/symptomOrder';

type SymptomRow = CatalogRow & { is_respiratory: number };

const catalogRepository = createCatalogRepository<Symptom, SymptomRow>({
  table: 'symptom',
  toRow: symptom => ({ ...toCatalogRow(symptom), is_respiratory: Number(symptom.isRespiratory) }),
  fromRow: row => ({ ...fromCatalogRow(row), isRespiratory: row.is_respiratory === 1 }),
});

/** A deprecated symptom is hidden while it has no entry. That is derived, so it holds after a restore or an import. */
async function listSymptoms(executor: SqlExecutor): Promise<Symptom[]> {
  const rows = await executor.queryRows<SymptomRow & { is_unused: number }>(
    `SELECT *, id IN (SELECT value FROM json_each(?))
       AND NOT EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_id = symptom.id) AS is_unused
     FROM symptom ORDER BY name_key`,
    [JSON.stringify(DEPRECATED_SYMPTOM_IDS)],
  );
  return rows.map(row => catalogRepository.fromRow(row.is_unused ? { ...row, is_hidden: 1 } : row));
}

export const symptomRepository: typeof catalogRepository = { ...catalogRepository, listItems: listSymptoms };

/** Returns the clauses that follow `SELECT symptom.*` in `listRecentSymptoms`. They cost one index seek per symptom. */
export function getRecentSymptomClauses(executor: SqlExecutor, limit: number): string {
  return `FROM symptom
    CROSS JOIN symptom_entry AS latest ON latest.rowid =
      (SELECT rowid FROM symptom_entry WHERE symptom_id = symptom.id AND severity > 0 AND ${excludeFutureDated(executor)}
       ORDER BY ${NEWEST_FIRST} LIMIT 1)
    WHERE NOT is_hidden
    ORDER BY latest.local_date DESC, latest.occurred_at DESC, ${getSymptomOrder('symptom.id')} LIMIT ${limit}`;
}

/** Returns up to `limit` visible symptoms, most recently present first. */
export async function listRecentSymptoms(executor: SqlExecutor, limit: number): Promise<Symptom[]> {
  const rows = await executor.queryRows<SymptomRow>(`SELECT symptom.* ${getRecentSymptomClauses(executor, limit)}`);
  return rows.map(symptomRepository.fromRow);
}

/** Returns the symptoms that have an entry, hidden ones included, in alphabetical order. */
export function listLoggedSymptoms(executor: SqlExecutor): Promise<Symptom[]> {
  return symptomRepository.selectRecords(
    executor,
    'WHERE EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_id = symptom.id) ORDER BY name_key',
  );
}
