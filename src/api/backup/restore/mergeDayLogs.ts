import { combineDayLogs } from '../../../utils/backup/combineDayLogs';
import { isSameJson } from '../../../utils/form/isSameJson';
import { dayLogRepository } from '../../logging/dayLog/dayLogRepository';
import { describeRecords } from './describeRecords';
import { type Merge, selectChangedIds, setStatus } from './Merge';

/** The ratings that each side created by itself, for the same date and symptom. */
const SEPARATE_RATINGS = `archive.symptom_entry AS incoming_entry JOIN main.symptom_entry AS local_entry USING (id)
  WHERE incoming_entry.day_log_id IS NOT NULL AND incoming_entry.source = 'phone' AND incoming_entry.created_at <> local_entry.created_at`;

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
