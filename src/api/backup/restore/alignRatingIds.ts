import type { Instant, LocalDate } from '../../../utils/date/types';
import { getDayLogEntryId } from '../../../utils/logging/dayLog/dayLogIds';
import type { SqlExecutor } from '../../database/Database';
import { TABLES_BY_KIND } from '../../database/tableRegistry';
import { selectLocalId } from './copyArchiveRows';
import type { Merge } from './Merge';

/** Returns each rating of `schema` that `otherSchema` deleted, under an id that another alias of its symptom derives. */
async function listDeletedRatings(
  executor: SqlExecutor,
  schema: string,
  otherSchema: string,
): Promise<{ ratingId: string; id: string; deletedAt: Instant }[]> {
  const symptomId = selectLocalId('symptom', 'rating.symptom_id');
  const aliases = `main.catalog_alias WHERE table_name = 'symptom'`;
  const ratings = await executor.queryRows<{ ratingId: string; date: LocalDate; symptomIds: string }>(
    `SELECT id AS ratingId, local_date AS date,
       (SELECT json_insert(json_group_array(id), '$[#]', item_id) FROM ${aliases} AND item_id = ${symptomId}) AS symptomIds
     FROM ${schema}.symptom_entry AS rating
     WHERE day_log_id IN (SELECT id FROM ${otherSchema}.day_log UNION SELECT id FROM ${otherSchema}.tombstone)
       AND ${symptomId} IN (SELECT item_id FROM ${aliases}) AND id NOT IN (SELECT id FROM ${otherSchema}.tombstone)
       AND NOT EXISTS (SELECT 1 FROM ${otherSchema}.symptom_entry AS other WHERE id = rating.id
         OR (day_log_id = rating.day_log_id AND ${symptomId} = ${selectLocalId('symptom', 'other.symptom_id')}))`,
  );
  const deletedRatings = [];
  for (const { ratingId, date, symptomIds } of ratings) {
    const ids = (JSON.parse(symptomIds) as string[]).map(id => getDayLogEntryId(date, id));
    const tombstone = await executor.queryRow<{ id: string; deletedAt: Instant }>(
      `SELECT id, deleted_at AS deletedAt FROM ${otherSchema}.tombstone WHERE id IN (SELECT value FROM json_each(?))
         AND id NOT IN (SELECT id FROM main.symptom_entry) AND id NOT IN (SELECT id FROM archive.symptom_entry)
       ORDER BY deleted_at DESC`,
      [JSON.stringify(ids)],
    );
    if (tombstone) deletedRatings.push({ ratingId, ...tombstone });
  }
  return deletedRatings;
}

/**
 * Gives each local rating the id that the archive has for its date and symptom, so that the two merge as one record,
 * also if one side deleted it. The former id gets a tombstone, for the backups that still have it.
 * Call it after the catalogs are merged.
 */
export async function alignRatingIds({ transaction, now }: Merge): Promise<void> {
  const pairs = await transaction.queryRows<{ id: string; ratingId: string }>(
    `SELECT min(incoming.id) AS id, min(local.id) AS ratingId
     FROM main.symptom_entry AS local CROSS JOIN archive.symptom_entry AS incoming USING (day_log_id)
     WHERE local.day_log_id IS NOT NULL AND local.id NOT IN (SELECT id FROM archive.symptom_entry)
       AND incoming.id NOT IN (SELECT id FROM main.symptom_entry)
       AND local.symptom_id = ${selectLocalId('symptom', 'incoming.symptom_id')}
     GROUP BY day_log_id, local.symptom_id`,
  );
  const addTombstone = (id: string, deletedAt: Instant): Promise<unknown> =>
    transaction.execute('INSERT OR REPLACE INTO main.tombstone (id, deleted_at) VALUES (?, ?)', [id, deletedAt]);
  for (const { ratingId, deletedAt } of await listDeletedRatings(transaction, 'archive', 'main'))
    await addTombstone(ratingId, deletedAt);
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  for (const { id, ratingId: localId } of [...pairs, ...(await listDeletedRatings(transaction, 'main', 'archive'))]) {
    await transaction.execute('UPDATE main.symptom_entry SET id = ? WHERE id = ?', [id, localId]);
    for (const { name, parentColumn } of TABLES_BY_KIND.entry.children ?? []) {
      await transaction.execute(`UPDATE main.${name} SET ${parentColumn} = ? WHERE ${parentColumn} = ?`, [id, localId]);
    }
    await transaction.execute(
      'UPDATE main.entry_draft SET entry_id = ?, content = replace(content, json_quote(entry_id), json_quote(?)) WHERE entry_id = ?',
      [id, id, localId],
    );
    await addTombstone(localId, now);
  }
  await transaction.execute('PRAGMA defer_foreign_keys = OFF');
}
