import type { JournalContext } from '../../JournalContext';
import { deleteEntries } from '../entry/deleteEntry';
import { removeUnreferencedPhotos } from '../photo/removeUnreferencedPhotos';
import { dayLogRepository, listDayLogEntries } from './dayLogRepository';

/** Deletes the log `dayLogId` together with its entries and their photos. */
export async function deleteDayLog(context: JournalContext, dayLogId: string): Promise<void> {
  const now = context.clock.getNow();
  const photoPaths = await context.database.runTransaction(async transaction => {
    const paths = await deleteEntries(transaction, await listDayLogEntries(transaction, [dayLogId]), now);
    await dayLogRepository.deleteById(transaction, dayLogId, now);
    return paths;
  });
  await removeUnreferencedPhotos(context, photoPaths);
}
