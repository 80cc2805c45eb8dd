import { combineDayLogs } from '../../../utils/backup/combineDayLogs';
import type { Instant, LocalDate } from '../../../utils/date/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import { getDayLogEntryId } from '../../../utils/logging/dayLog/dayLogIds';
import type { SqlExecutor } from '../../database/Database';
import { TABLES_BY_KIND } from '../../database/tableRegistry';
import { dayLogRepository } from '../../logging/dayLog/dayLogRepository';
import { selectLocalId } from './copyArchiveRows';
import { describeRecords } from './describeRecords';
import { type Merge, selectChangedIds, setStatus } from './Merge';

/** The ratings that each side created by itself, for the same date and symptom. */
const SEPARATE_RATINGS = `archive.symptom_entry AS incoming_entry JOIN main.symptom_entry AS local_entry USING (id)
  WHERE incoming_entry.day_log_id IS NOT NULL AND incoming_entry.source = 'phone' AND incoming_entry.created_at <> local_entry.created_at`;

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

/** Combines the logs that each side made of one day. Of two versions of one log, it names a note that is replaced. */
export async function mergeDayLogs({
  transaction,
  archiveReader,
  dateFormatter,
  now,
  omissions,
}: Merge): Promise<void> {
  const rows = await transaction.queryRows<{ id: string; version: number; is_updated: number; is_separate: number }>(
    `SELECT id, incoming.updated_at AS version, id IN ${selectChangedIds('day_log', 'updated')} AS is_updated, incoming.occurred_at <> local.occurred_at
       OR EXISTS (SELECT 1 FROM ${SEPARATE_RATINGS} AND incoming_entry.day_log_id = incoming.id) AS is_separate
     FROM archive.day_log AS incoming JOIN main.day_log AS local USING (id)
     WHERE (incoming.notes, incoming.activity_level, incoming.sleep_quality) IS NOT (local.notes, local.activity_level, local.sleep_quality)
     ORDER BY id DESC`,
  );
  for (const { id, version, is_updated: isUpdated, is_separate: isSeparate } of rows) {
    const local = await dayLogRepository.getById(transaction, id);
    const incoming = await dayLogRepository.getById(archiveReader, id);
    if (!local || !incoming) throw new Error(`id must name a day log on both sides, received ${id}`);
    const [newer, older] = isUpdated ? [incoming, local] : [local, incoming];
    const dateText = dateFormatter.formatMediumDate(local.time.localDate);
    if (isSeparate) {
      omissions.push(
        `${dateText} was logged twice and becomes one day log. Every note is kept. Where answers differ, the later one stays.`,
      );
      const dayLog = combineDayLogs(newer, older);
      if (isSameJson(dayLog, newer)) continue;
      const isChanged = !isSameJson(dayLog, local);
      if (isChanged) await dayLogRepository.saveRecord(transaction, dayLog, Math.max(now, version + 1));
      await setStatus(transaction, 'day_log', id, isChanged ? 'combined' : null);
    } else if (!newer.notes.includes(older.notes)) {
      omissions.push(`Day log, ${dateText}: a later version replaces the note “${older.notes}”.`);
    }
  }
}

/** Names each rating that gives way to the other side's rating of the same symptom and day. */
export async function listReplacedRatings(merge: Merge): Promise<void> {
  const rows = await merge.transaction.queryRows<{ id: string; side: string }>(
    `SELECT id, iif(id IN ${selectChangedIds('symptom_entry', 'updated')}, 'phone', 'backup') AS side FROM ${SEPARATE_RATINGS}
       AND (incoming_entry.severity, incoming_entry.mmrc, incoming_entry.notes) IS NOT (local_entry.severity, local_entry.mmrc, local_entry.notes)`,
  );
  for (const side of ['phone', 'backup'] as const) {
    const ids = rows.filter(row => row.side === side).map(row => row.id);
    for (const { title, date, details } of await describeRecords(merge, side, 'entry', ids)) {
      merge.omissions.push(
        `${title}, ${merge.dateFormatter.formatMediumDate(date)}: that day’s later rating replaces “${details}”.`,
      );
    }
  }
}

/**
 * Leaves each log its highest rating of a symptom, since two symptoms can have merged; any other becomes a standalone entry.
 * Then gives each rating the sleep quality of its log, which can come from the other side. Call it after both are copied.
 */
export async function normalizeRatings({ transaction }: Merge): Promise<void> {
  await transaction.execute(
    `UPDATE main.symptom_entry SET day_log_id = NULL WHERE id IN (SELECT id FROM (
       SELECT id, row_number() OVER (PARTITION BY day_log_id, symptom_id ORDER BY severity DESC, id) AS position
       FROM main.symptom_entry WHERE day_log_id IS NOT NULL) WHERE position > 1)`,
  );
  await transaction.execute(
    `UPDATE main.symptom_entry AS entry SET sleep_quality = day_log.sleep_quality FROM main.day_log
     WHERE day_log.id = entry.day_log_id AND day_log.sleep_quality IS NOT entry.sleep_quality`,
  );
}
