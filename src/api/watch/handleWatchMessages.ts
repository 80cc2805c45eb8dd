import { getCurrentRecordTime, isBeyondFutureLimit, toRecordTime } from '../../utils/date/recordTime';
import type { Instant } from '../../utils/date/types';
import * as v from '../../utils/libraries/valibot';
import { parseJson } from '../../utils/text/parseJson';
import { readMessageField, type WatchQuickEntry, watchQuickEntrySchema } from '../../utils/watch/watchQuickEntry';
import type { SqlExecutor } from '../database/Database';
import { getProperty, setProperty } from '../database/propertyRepository';
import type { JournalContext } from '../JournalContext';
import { insertQuickEntries } from './insertQuickEntries';
import { deleteRejectedMessage, insertRejectedMessages, listRejectedMessages } from './watchRepository';

/** Returns `messages` without the taps that were made before the latest "Delete all data". */
async function excludeErasedMessages(
  executor: SqlExecutor,
  messages: readonly unknown[],
  now: Instant,
): Promise<readonly unknown[]> {
  const deletedAt = await getProperty(executor, 'all-data-deleted-at');
  // A deletion dated in the future came from a wrong clock, and would discard every new tap until that date.
  if (deletedAt === null || isBeyondFutureLimit(Number(deletedAt), now)) return messages;
  const isErased = (message: unknown): boolean => Date.parse(readMessageField(message, 'at') ?? '') < Number(deletedAt);
  return messages.filter(message => !isErased(message));
}

/**
 * Stores `messages` in one transaction, then acknowledges them, duplicates and malformed ones included.
 * Resolves to the number of new records. If the write fails, it rejects and acknowledges nothing.
 */
export async function handleWatchMessages(
  { database, clock, watchTransport }: JournalContext,
  messages: readonly unknown[],
): Promise<number> {
  const storedCount = await database.runTransaction(async transaction => {
    const receiptTime = getCurrentRecordTime(clock);
    const quickEntries: WatchQuickEntry[] = [];
    const malformedMessages: unknown[] = [];
    for (const message of await excludeErasedMessages(transaction, messages, receiptTime.instant)) {
      const result = v.safeParse(watchQuickEntrySchema, message);
      if (result.success) quickEntries.push(result.output);
      else malformedMessages.push(message);
    }
    await insertRejectedMessages(transaction, malformedMessages, receiptTime.instant);
    await setProperty(transaction, 'watch-last-sync-at', String(receiptTime.instant));
    return insertQuickEntries(transaction, quickEntries, receiptTime);
  });

  const ackedUuids = [...new Set(messages.flatMap(message => readMessageField(message, 'uuid') ?? []))];
  if (ackedUuids.length > 0) watchTransport.sendAcknowledgement({ ackedUuids });
  return storedCount;
}

/** Stores the messages that an earlier version rejected and this one can read. Resolves to the number of new records. */
export async function recoverRejectedMessages({ database, clock }: JournalContext): Promise<number> {
  let storedCount = 0;
  for (const { payload, receivedAt } of await listRejectedMessages(database)) {
    const quickEntry = parseJson(payload, watchQuickEntrySchema);
    if (!quickEntry) continue;
    const receiptTime = toRecordTime(receivedAt, clock);
    storedCount += await database.runTransaction(async transaction => {
      await deleteRejectedMessage(transaction, payload);
      return insertQuickEntries(transaction, [quickEntry], receiptTime);
    });
  }
  return storedCount;
}
