import type { SqlExecutor } from '../../database/Database';

/** The rows that share their series and start date with a newer row. */
const SUPERSEDED_ROWS = `(SELECT * FROM (
  SELECT id AS row_id, first_value(id) OVER same_start AS newest_id, first_value(updated_at) OVER same_start AS replaced_at
  FROM main.medication WINDOW same_start AS (PARTITION BY series_id, start_date ORDER BY updated_at DESC, id DESC)
) WHERE row_id <> newest_id)`;

const STATEMENTS = [
  `UPDATE main.medication_intake SET medication_id = newest_id FROM ${SUPERSEDED_ROWS} WHERE medication_id = row_id`,
  `INSERT OR REPLACE INTO main.tombstone (id, deleted_at) SELECT row_id, replaced_at FROM ${SUPERSEDED_ROWS}`,
  `DELETE FROM main.medication WHERE id IN (SELECT row_id FROM ${SUPERSEDED_ROWS})`,
  `UPDATE main.medication SET stop_date = date(next_start_date, '-1 day')
   FROM (
     SELECT id AS row_id, lead(start_date) OVER (PARTITION BY series_id ORDER BY start_date) AS next_start_date
     FROM main.medication
   )
   WHERE row_id = id AND ifnull(stop_date, next_start_date) >= next_start_date`,
];

/** Rows of one medication that come from two journals can overlap. Afterwards, each day has at most one dose of it. */
export async function removeMedicationOverlaps(transaction: SqlExecutor): Promise<void> {
  for (const statement of STATEMENTS) await transaction.execute(statement);
}
