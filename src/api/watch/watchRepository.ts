import type { Instant } from '../../utils/date/types';
import type { SqlExecutor } from '../database/Database';
import { insertRows } from '../database/insertRows';

interface RejectedMessage {
  /** The message as JSON. */
  payload: string;
  receivedAt: Instant;
}

/** Stores a receipt for each of `ids`, and returns those that the journal has never held. */
export async function insertReceipts(transaction: SqlExecutor, ids: readonly string[]): Promise<Set<string>> {
  const parameters = [JSON.stringify(ids)];
  // A record or its tombstone can arrive without a receipt, through restore or import.
  const newRows = await transaction.queryRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM watch_receipt WHERE uuid = value)
       AND NOT EXISTS (SELECT 1 FROM tombstone WHERE tombstone.id = value)
       AND NOT EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_entry.id = value)
       AND NOT EXISTS (SELECT 1 FROM fatigue_rating WHERE fatigue_rating.id = value)`,
    parameters,
  );
  await transaction.execute('INSERT OR IGNORE INTO watch_receipt (uuid) SELECT value FROM json_each(?)', parameters);
  return new Set(newRows.map(row => row.value));
}

/** Sorts keys, because a native dictionary has no order and a repeat must produce the same text. */
function serializeMessage(message: unknown): string {
  return JSON.stringify(message ?? null, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
      : value,
  );
}

export async function insertRejectedMessages(
  transaction: SqlExecutor,
  messages: readonly unknown[],
  now: Instant,
): Promise<void> {
  const rows = messages.map(message => ({ payload: serializeMessage(message), received_at: now }));
  await insertRows(transaction, 'rejected_watch_message', rows, 'ON CONFLICT DO NOTHING');
}

export function listRejectedMessages(executor: SqlExecutor): Promise<RejectedMessage[]> {
  return executor.queryRows('SELECT payload, received_at AS receivedAt FROM rejected_watch_message');
}

export async function countRejectedMessages(executor: SqlExecutor): Promise<number> {
  const row = await executor.queryRow<{ row_count: number }>(
    'SELECT count(*) AS row_count FROM rejected_watch_message',
  );
  return row?.row_count ?? 0;
}

export async function deleteRejectedMessage(transaction: SqlExecutor, payload: string): Promise<void> {
  await transaction.execute('DELETE FROM rejected_watch_message WHERE payload = ?', [payload]);
}
