import type { SymptomEntry } from '../../../utils/logging/entry/types';
import type { JournalContext } from '../../JournalContext';
import { markOrgansUsed } from '../catalog/organRepository';
import { deleteDayLogIfEmpty, updateDayLogSleep } from '../dayLog/dayLogMembership';
import { getEntryById, upsertEntry } from './entryRepository';
import { runEntryTransaction } from './runEntryTransaction';

/** Saves `entry` from the entry form. An entry of a day log leaves it if its date or symptom changes. */
export function saveEntry(context: JournalContext, entry: SymptomEntry): Promise<void> {
  const now = context.clock.getNow();
  return runEntryTransaction(context, entry.id, async transaction => {
    const stored = await getEntryById(transaction, entry.id);
    const isSameRating = stored?.symptomId === entry.symptomId && stored.time.localDate === entry.time.localDate;
    await upsertEntry(transaction, { ...entry, dayLogId: isSameRating ? stored.dayLogId : null }, now);
    await markOrgansUsed(transaction, entry.organIds, now);
    if (!stored?.dayLogId) return;
    if (!isSameRating) await deleteDayLogIfEmpty(transaction, stored.dayLogId, now);
    else if (entry.sleepQuality !== stored.sleepQuality) {
      await updateDayLogSleep(transaction, stored.dayLogId, entry.sleepQuality, now);
    }
  });
}
