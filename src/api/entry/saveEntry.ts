import type { SymptomEntry } from '../../utils/entry/types';
import { upsertEntry } from '../database/repositories/entryRepository';
import { markOrgansUsed } from '../database/repositories/organRepository';
import type { JournalContext } from '../JournalContext';
import { runEntryTransaction } from './runEntryTransaction';

export function saveEntry(context: JournalContext, entry: SymptomEntry): Promise<void> {
  const now = context.clock.getNow();
  return runEntryTransaction(context, entry.id, async transaction => {
    await upsertEntry(transaction, entry, now);
    await markOrgansUsed(transaction, entry.organIds, now);
  });
}
