import type { JournalContext } from '../../JournalContext';
import { deleteEntries } from '../entry/deleteEntry';
import { removeUnreferencedPhotos } from '../photo/removeUnreferencedPhotos';
import { dayLogDraftStore } from './dayLogDraftStore';
import { dayLogRepository, listDayLogEntries } from './dayLogRepository';

/** Deletes the log `dayLogId` together with its draft, its entries and their photos. */
export async function deleteDayLog(context: JournalContext, dayLogId: string): Promise<void> {
  const now = context.clock.getNow();
  const photoPaths = await context.database.runTransaction(async transaction => {
    const paths = await deleteEntries(transaction, await listDayLogEntries(transaction, [dayLogId]), now);
    const dayLog = await dayLogRepository.getById(transaction, dayLogId);
    if (dayLog) await dayLogDraftStore.setDraft(transaction, dayLog.time.localDate, null);
    await dayLogRepository.deleteById(transaction, dayLogId, now);
    return paths;
  });
  await removeUnreferencedPhotos(context, photoPaths);
}
