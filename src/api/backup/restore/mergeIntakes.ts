import { formatCount } from '../../../utils/text/format';
import { deleteRows } from '../../database/recordRepository';
import { excludeFutureDated } from '../../database/timeColumns';
import { selectFromIntakePeriod } from '../../treatment/medication/intakeRepository';
import { selectArchiveValues } from './copyArchiveRows';
import { type Merge, selectChangedIds } from './Merge';

const TABLE = 'medication_intake';

/** Keeps one intake of each slot that the two sides answered under different ids: this phone's, unless only the backup's was taken. */
export async function removeDuplicateIntakes({ transaction, now, omissions }: Merge): Promise<void> {
  const [medicationId] = await selectArchiveValues(transaction, TABLE, ['medication_id'], 'incoming');
  // A re-entered medication can have another time of day. With one slot a day, the date identifies it.
  await transaction.execute(
    `CREATE TABLE work.duplicate_intake AS
     SELECT incoming.id, local.id AS local_id, local.medication_id, incoming.status = 'taken' AND local.status = 'skipped' AS is_replacement
     FROM archive.${TABLE} AS incoming CROSS JOIN main.${TABLE} AS local INDEXED BY medication_intake_by_slot
     WHERE incoming.id IN ${selectChangedIds(TABLE, 'added')} AND ${excludeFutureDated(transaction, 'local.occurred_at')}
       AND local.scheduled_date = incoming.scheduled_date AND local.medication_id = ${medicationId}
       AND (local.scheduled_time = incoming.scheduled_time OR (local.id NOT IN (SELECT id FROM archive.${TABLE})
         AND ifnull(json_array_length(${selectFromIntakePeriod('schedule', 'local')}, '$.times'), 1) = 1))`,
  );
  await transaction.execute(
    `DELETE FROM work.change WHERE table_name = '${TABLE}' AND id IN (SELECT id FROM work.duplicate_intake WHERE NOT is_replacement)`,
  );
  await deleteRows(
    transaction,
    TABLE,
    'id IN (SELECT local_id FROM work.duplicate_intake WHERE is_replacement)',
    [],
    now,
  );
  const counts = await transaction.queryRows<{ name: string; intake_count: number }>(
    `SELECT name, count(*) AS intake_count FROM work.duplicate_intake JOIN main.medication ON medication.id = medication_id GROUP BY medication_id`,
  );
  for (const { name, intake_count: intakeCount } of counts) {
    omissions.push(`${name}: ${formatCount(intakeCount, 'dose')} recorded on both sides will count once.`);
  }
}
