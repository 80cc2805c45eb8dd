import type { SymptomEntry } from '../../../utils/logging/entry/types';
import { upsertEntry } from './entryRepository';
import { markOrgansUsed } from '../catalog/organRepository';
import type { JournalContext } from '../../JournalContext';
import { runEntryTransaction } from './runEntryTransaction';

export function saveEntry(context: JournalContext, entry: SymptomEntry): Promise<void> {
  const now = context.clock.getNow();
  return runEntryTransaction(context, entry.id, async transaction => {
    await upsertEntry(transaction, entry, now);
    await markOrgansUsed(transaction, entry.organIds, now);
  });
}
