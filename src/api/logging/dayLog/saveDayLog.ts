import type { Instant } from '../../../utils/date/types';
import { isSameJson } from '../../../utils/form/isSameJson';
import type { DayLogSubmission } from '../../../utils/logging/dayLog/dayLogSubmission';
import type { DayLog } from '../../../utils/logging/dayLog/types';
import type { SymptomEntry } from '../../../utils/logging/entry/types';
import { createId } from '../../../utils/record/createId';
import type { SqlExecutor } from '../../database/Database';
import type { JournalContext } from '../../JournalContext';
import { saveRepeatOrder } from '../../today/listRepeatSymptoms';
import { markOrgansUsed } from '../catalog/organRepository';
import { deleteEntries } from '../entry/deleteEntry';
import { getEntryById, upsertEntry } from '../entry/entryRepository';
import { removeUnreferencedPhotos } from '../photo/removeUnreferencedPhotos';
import { dayLogDraftStore } from './dayLogDraftStore';
import { dayLogRepository, listDayLogEntries } from './dayLogRepository';

/** A day's log and ratings as they were before a save. */
export interface DayLogSnapshot {
  dayLogId: string;
  dayLog: DayLog | null;
  entries: SymptomEntry[];
}

async function loadSnapshot(executor: SqlExecutor, dayLogId: string): Promise<DayLogSnapshot> {
  const dayLog = await dayLogRepository.getById(executor, dayLogId);
  return { dayLogId, dayLog, entries: dayLog ? await listDayLogEntries(executor, [dayLogId]) : [] };
}

/** Writes only what differs from `current`, so that an unchanged record cannot win over an edit on another phone. */
async function writeChanges(
  transaction: SqlExecutor,
  current: DayLogSnapshot,
  { dayLog, entries }: Pick<DayLogSnapshot, 'dayLog' | 'entries'>,
  now: Instant,
): Promise<void> {
  if (dayLog && !isSameJson(dayLog, current.dayLog)) await dayLogRepository.saveRecord(transaction, dayLog, now);
  for (const entry of entries) {
    const currentEntry = current.entries.find(({ id }) => id === entry.id);
    if (isSameJson(entry, currentEntry)) continue;
    // A rating that was moved to another date or symptom keeps the id that this one derives.
    const isIdTaken = !currentEntry && (await getEntryById(transaction, entry.id)) !== null;
    await upsertEntry(transaction, isIdTaken ? { ...entry, id: createId() } : entry, now);
  }
}

/** Stores `submission` and deletes its draft in one transaction. Returns the argument of `revertDayLog`. */
export async function saveDayLog(context: JournalContext, submission: DayLogSubmission): Promise<DayLogSnapshot> {
  const { dayLog, entries, removedEntries } = submission;
  const now = context.clock.getNow();
  const { snapshot, photoPaths } = await context.database.runTransaction(async transaction => {
    const current = await loadSnapshot(transaction, dayLog.id);
    await saveRepeatOrder(transaction);
    await writeChanges(transaction, current, submission, now);
    await markOrgansUsed(
      transaction,
      entries.flatMap(entry => entry.organIds),
      now,
    );
    await dayLogDraftStore.setDraft(transaction, dayLog.time.localDate, null);
    return { snapshot: current, photoPaths: await deleteEntries(transaction, removedEntries, now) };
  });
  await removeUnreferencedPhotos(context, photoPaths);
  return snapshot;
}

/**
 * Returns the day to `snapshot`. What the save added leaves no tombstone, which would keep another phone's log of the
 * same day out of a restore. It cannot bring back the file of a removed photo.
 */
export async function revertDayLog(transaction: SqlExecutor, snapshot: DayLogSnapshot, now: Instant): Promise<void> {
  const { dayLogId, dayLog, entries } = snapshot;
  await transaction.execute(
    'DELETE FROM symptom_entry WHERE day_log_id = ? AND id NOT IN (SELECT value FROM json_each(?))',
    [dayLogId, JSON.stringify(entries.map(entry => entry.id))],
  );
  await writeChanges(transaction, await loadSnapshot(transaction, dayLogId), snapshot, now);
  if (!dayLog) await transaction.execute('DELETE FROM day_log WHERE id = ?', [dayLogId]);
}
