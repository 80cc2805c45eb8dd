import { combineDayLogs } from '../../../utils/backup/combineDayLogs';
import { isSameJson } from '../../../utils/form/isSameJson';
import { TABLES_BY_KIND } from '../../database/tableRegistry';
import { dayLogRepository } from '../../logging/dayLog/dayLogRepository';
import { selectLocalId } from './copyArchiveRows';
import { describeRecords } from './describeRecords';
import { type Merge, selectChangedIds, setStatus } from './Merge';

/** The ratings that each side created by itself, for the same date and symptom. */
const SEPARATE_RATINGS = `archive.symptom_entry AS incoming_entry JOIN main.symptom_entry AS local_entry USING (id)
  WHERE incoming_entry.day_log_id IS NOT NULL AND incoming_entry.source = 'phone' AND incoming_entry.created_at <> local_entry.created_at`;

/**
 * Gives each local rating the id that the archive has for its date and symptom, so that the two merge as one record.
 * The former id gets a tombstone, for the backups that still have it. Call it after the catalogs are merged.
 */
export async function alignRatingIds({ transaction, now }: Merge): Promise<void> {
  const pairs = await transaction.queryRows<{ id: string; local_id: string }>(
    `SELECT min(incoming.id) AS id, min(local.id) AS local_id
     FROM main.symptom_entry AS local CROSS JOIN archive.symptom_entry AS incoming USING (day_log_id)
     WHERE local.day_log_id IS NOT NULL AND local.id NOT IN (SELECT id FROM archive.symptom_entry)
       AND incoming.id NOT IN (SELECT id FROM main.symptom_entry)
       AND local.symptom_id = ${selectLocalId('symptom', 'incoming.symptom_id')}
     GROUP BY day_log_id, local.symptom_id`,
  );
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  for (const { id, local_id: localId } of pairs) {
    await transaction.execute('UPDATE main.symptom_entry SET id = ? WHERE id = ?', [id, localId]);
    for (const { name, parentColumn } of TABLES_BY_KIND.entry.children ?? []) {
      await transaction.execute(`UPDATE main.${name} SET ${parentColumn} = ? WHERE ${parentColumn} = ?`, [id, localId]);
    }
    await transaction.execute(
      'UPDATE main.entry_draft SET entry_id = ?, content = replace(content, json_quote(entry_id), json_quote(?)) WHERE entry_id = ?',
      [id, id, localId],
    );
    await transaction.execute('INSERT OR REPLACE INTO main.tombstone (id, deleted_at) VALUES (?, ?)', [localId, now]);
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

/** Gives each rating the sleep quality of its log, which can come from the other side. Call it after both are copied. */
export async function alignRatingSleep({ transaction }: Merge): Promise<void> {
  await transaction.execute(
    `UPDATE main.symptom_entry AS entry SET sleep_quality = day_log.sleep_quality FROM main.day_log
     WHERE day_log.id = entry.day_log_id AND day_log.sleep_quality IS NOT entry.sleep_quality`,
  );
}
