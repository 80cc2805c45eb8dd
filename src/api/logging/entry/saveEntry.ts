import type { SymptomEntry } from '../../../utils/logging/entry/types';
import type { JournalContext } from '../../JournalContext';
import { markOrgansUsed } from '../catalog/organRepository';
import { upsertEntry } from './entryRepository';
import { runEntryTransaction } from './runEntryTransaction';

export function saveEntry(context: JournalContext, entry: SymptomEntry): Promise<void> {
  const now = context.clock.getNow();
  return runEntryTransaction(context, entry.id, async transaction => {
    await upsertEntry(transaction, entry, now);
    await markOrgansUsed(transaction, entry.organIds, now);
  });
}
