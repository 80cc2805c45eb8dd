import type { Instant } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { deleteRows } from '../../database/recordRepository';

/** Call it after an entry left the log `dayLogId`. A log with no entry and no answer of its own records nothing. */
export function deleteDayLogIfEmpty(transaction: SqlExecutor, dayLogId: string, now: Instant): Promise<void> {
  return deleteRows(
    transaction,
    'day_log',
    `id = ? AND activity_level IS NULL AND sleep_quality IS NULL AND notes = ''
     AND NOT EXISTS (SELECT 1 FROM symptom_entry WHERE day_log_id = day_log.id)`,
    [dayLogId],
    now,
  );
}

/** Sets `sleepQuality` on the log `dayLogId` and on its entries, which all rate the same night. */
export async function updateDayLogSleep(
  transaction: SqlExecutor,
  dayLogId: string,
  sleepQuality: number | null,
  now: Instant,
): Promise<void> {
  for (const [table, column] of Object.entries({ day_log: 'id', symptom_entry: 'day_log_id' })) {
    await transaction.execute(
      `UPDATE ${table} SET sleep_quality = ?, updated_at = max(?, updated_at + 1)
       WHERE ${column} = ? AND sleep_quality IS NOT ?`,
      [sleepQuality, now, dayLogId, sleepQuality],
    );
  }
}
