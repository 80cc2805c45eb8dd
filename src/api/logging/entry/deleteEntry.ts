import { deleteRows } from '../../database/recordRepository';
import type { JournalContext } from '../../JournalContext';
import { runEntryTransaction } from './runEntryTransaction';

export function deleteEntry(context: JournalContext, entryId: string): Promise<void> {
  return runEntryTransaction(context, entryId, transaction =>
    deleteRows(transaction, 'symptom_entry', 'id = ?', [entryId], context.clock.getNow()),
  );
}
